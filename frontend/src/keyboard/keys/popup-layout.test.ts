import { createLayout, getDistanceToRectangle, type Rectangle } from '@keyloom/engine/layout';
import { LANGUAGES } from '@keyloom/engine/languages';

import { computeKeyGrid } from './key-grid';
import { computePopupLayout, computePreviewFrame, findNearestCellIndex } from './popup-layout';

const STRIP_HEIGHT = 40;
const BOUNDS = { x: 0, y: -STRIP_HEIGHT, width: 390, height: 280 };
const MIDDLE_KEY = { x: 180, y: 130, width: 34, height: 48 };

function isInside(frame: Rectangle, bounds: Rectangle): boolean {
  const farCorner = { x: frame.x + frame.width, y: frame.y + frame.height };
  return getDistanceToRectangle(bounds, frame) + getDistanceToRectangle(bounds, farCorner) < 1e-6;
}

test.each([
  [320, 135],
  [390, 236],
  [844, 107],
])('every popup and preview of every language stays inside a keyboard of %d by %d', (width, height) => {
  const bounds = { ...BOUNDS, width, height: height + STRIP_HEIGHT };
  const keys = LANGUAGES.flatMap(
    (language) => computeKeyGrid(createLayout({ language }), { width, height, scale: 1 }).frames,
  );

  const frames = keys.flatMap((frame) => {
    const labels = frame.key.alternates.map(({ label }) => label);
    const popupFrames = labels.length > 0 ? [computePopupLayout(frame, labels, bounds, 1).frame] : [];
    return [computePreviewFrame(frame, bounds, 1), ...popupFrames];
  });

  expect(frames.filter((frame) => !isInside(frame, bounds))).toEqual([]);
});

test('a popup has at most 5 columns', () => {
  const { cells } = computePopupLayout(MIDDLE_KEY, [...'abcdefghijklmn'], BOUNDS, 1);

  expect(new Set(cells.map(({ x }) => x)).size).toBe(5);
});

test('the first option is the one nearest to the finger', () => {
  const layout = computePopupLayout(MIDDLE_KEY, [...'abcdefgh'], BOUNDS, 1);

  expect(findNearestCellIndex(layout, { x: 197, y: 154 })).toBe(0);
});
