import sharp from 'sharp';
import { expect, test } from 'vitest';

import { BUILT_IN_ENTRIES } from '../catalogue/built-in-entries';
import { getIconSet } from './artwork';
import type { GifDesign } from './design';
import { getPose, MOTION_NAMES } from './motions';
import { renderMedia } from './render-media';

const GIF_DESIGN: GifDesign = {
  type: 'gif',
  caption: 'Yay!',
  artworks: ['grinning-face', 'star-struck'],
  motion: 'bounce',
  effect: 'confetti',
};

test('every artwork of the catalogue exists', () => {
  const artworkNames = BUILT_IN_ENTRIES.flatMap(({ design }) => design?.artworks ?? []);

  expect(artworkNames.filter((name) => !(name in getIconSet().icons))).toEqual([]);
});

test('the catalogue uses at least 12 motions', () => {
  const motions = BUILT_IN_ENTRIES.flatMap(({ design }) => (design?.type === 'gif' ? [design.motion] : []));

  expect(new Set(motions).size).toBeGreaterThanOrEqual(12);
});

test.each(MOTION_NAMES)('the motion %s ends in the pose that it starts in', (motion) => {
  const getPoseValues = (progress: number) => {
    const { rotation, ...pose } = getPose(motion, progress);
    return [Math.sin(rotation), Math.cos(rotation), ...Object.values(pose)];
  };

  expect(getPoseValues(1)).toEqual(getPoseValues(0).map((value) => expect.closeTo(value, 5)));
});

test('a GIF loops forever over distinct frames', async () => {
  const gif = await renderMedia({ design: GIF_DESIGN, variant: 'preview' });

  const { loop, pages = 0 } = await sharp(gif).metadata();
  const frames = await Promise.all(
    Array.from({ length: pages }, (_, page) => sharp(gif, { page }).raw().toBuffer()),
  );
  expect(loop).toBe(0);
  expect(new Set(frames.map((frame) => frame.toString('base64'))).size).toBe(20);
});

test('a sticker has a white border between its artwork and the transparent margin', async () => {
  const sticker = await renderMedia({
    design: { type: 'sticker', artworks: ['red-circle'] },
    variant: 'full',
  });

  const row = await sharp(sticker).extract({ left: 0, top: 256, width: 256, height: 1 }).raw().toBuffer();
  const pixels = Array.from({ length: 256 }, (_, index) => row.readUInt32BE(index * 4));
  expect(pixels[0]).toBe(0);
  expect(pixels.find((pixel) => (pixel & 0xff) === 0xff)).toBe(0xffffffff);
});
