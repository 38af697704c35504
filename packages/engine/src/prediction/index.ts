export type { WordContext } from '../model';
export { createPredictor, type PredictorOptions } from './create-predictor';
export type * from './predictor-types';
