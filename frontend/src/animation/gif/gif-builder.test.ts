import { GifReader } from 'omggif';

import { extractFirstFrame } from './first-frame';
import { GifBuilder } from './gif-builder';

const SIZE = 32;
const BACKDROP = [34, 191, 238, 255];
const STRIPE = [255, 92, 147, 255];

/** A stripe, 8 rows high, that starts at row `top`. */
function drawStripe(top: number): number[] {
  return Array.from({ length: SIZE * SIZE }, (_, offset) => {
    const y = Math.floor(offset / SIZE);
    return y >= top && y < top + 8 ? STRIPE : BACKDROP;
  }).flat();
}

function buildGif(frames: number[][]): Uint8Array {
  const builder = new GifBuilder(70);
  for (const rgba of frames) {
    builder.addFrame({ width: SIZE, height: SIZE, pixels: new Int32Array(Uint8Array.from(rgba).buffer) });
  }
  const steps = builder.encode();
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

test('an independent decoder reproduces every frame', () => {
  const frames = [0, 4, 20, 20, 0].map(drawStripe);

  const reader = new GifReader(buildGif(frames));

  const canvas = new Uint8Array(SIZE * SIZE * 4);
  const decodedFrames = frames.map((_, frameIndex) => {
    reader.decodeAndBlitFrameRGBA(frameIndex, canvas);
    return [...canvas];
  });
  expect(decodedFrames).toEqual(frames);
});

test('the GIF loops forever at the given delay', () => {
  const reader = new GifReader(buildGif([0, 4].map(drawStripe)));

  expect(reader.loopCount()).toBe(0);
  expect(reader.frameInfo(1).delay).toBe(7);
});

test('an unchanged frame stores no pixels', () => {
  const reader = new GifReader(buildGif([4, 4].map(drawStripe)));
  const pixels = new Uint8Array(SIZE * SIZE * 4);

  reader.decodeAndBlitFrameRGBA(1, pixels);

  expect(new Set(pixels)).toEqual(new Set([0]));
});

test('a frame of another size is refused', () => {
  const builder = new GifBuilder(70);
  builder.addFrame({ width: 2, height: 2, pixels: new Int32Array(4) });

  expect(() => builder.addFrame({ width: 1, height: 1, pixels: new Int32Array(1) })).toThrow(
    'frame size must be 2x2, received 1x1',
  );
});

test('the first frame of a built GIF is a complete GIF of its own', () => {
  const reader = new GifReader(extractFirstFrame(buildGif([0, 4].map(drawStripe))));
  const pixels = new Uint8Array(SIZE * SIZE * 4);

  reader.decodeAndBlitFrameRGBA(0, pixels);

  expect([reader.numFrames(), [...pixels]]).toEqual([1, drawStripe(0)]);
});
