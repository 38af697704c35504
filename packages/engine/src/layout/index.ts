export { createLayout, type LayoutOptions } from './create-layout';
export {
  getArrangements,
  getLetterRows,
  STANDARD_LAYOUT,
  swapKeys,
  type CustomLayout,
  type KeySwap,
} from './custom-layout';
export { createFifthRowPages, type FifthRowOptions } from './fifth-row';
export type * from './key';
export {
  computeKeyFrames,
  findNearestFrame,
  getDistanceToRectangle,
  type KeyFrame,
  type LayoutSize,
  type Rectangle,
} from './key-frames';
export { computeLetterFrames, getLetterGeometry, isLetterKey, toLetterPoint } from './letter-geometry';
export { ARRANGEMENTS, type Arrangement } from './letter-layouts/arrangements';
