export { SwipeDecoder, type SwipeCandidate } from './swipe-decoder';
export { FEATURE_NAMES, type SwipeFeatures } from './swipe-weights';
