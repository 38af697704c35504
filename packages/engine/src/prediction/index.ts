export type * from './predictor-types';
