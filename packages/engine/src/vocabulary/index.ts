export type * from './vocabulary-rows';
