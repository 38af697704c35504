import { createPng } from './test-png';

type Callback = (base64?: string) => void;

const FRAME_BASE64 = Buffer.from(createPng([[0, 255, 0, 0, 255]])).toString('base64');

/** Stands in for the native side of `toDataURL`. */
export const toDataURL = jest.fn<void, [Callback, object?]>();

/** Makes every capture answer with one red pixel. */
export function resetCapture() {
  toDataURL.mockReset().mockImplementation((callback) => callback(FRAME_BASE64));
}

/** The factory for `jest.mock('react-native-svg')`. */
export function createSvgModule() {
  const actual = jest.requireActual('react-native-svg');
  class Svg extends actual.default {
    toDataURL = toDataURL;
  }
  return { ...actual, __esModule: true, default: Svg, Svg };
}
