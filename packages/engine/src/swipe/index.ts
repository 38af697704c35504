export { SwipeDecoder } from './swipe-decoder';
