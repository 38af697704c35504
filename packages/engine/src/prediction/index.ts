export type { WordContext } from '../model';
export type { PreviousInput } from '../correction';
export { createPredictor, type PredictorOptions } from './create-predictor';
export { isLearnableWord, MAX_WORD_LENGTH } from './learning';
export type * from './predictor-types';
