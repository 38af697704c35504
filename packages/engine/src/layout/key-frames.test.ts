import { expect, test } from 'vitest';
import { getLanguage } from '../languages';
import {
  computeKeyFrames,
  createFifthRowPages,
  createLayout,
  findNearestFrame,
  getLetterGeometry,
  isLetterKey,
  toLetterPoint,
  type LayoutOptions,
  type LayoutSize,
} from '.';

const SIZE: LayoutSize = { width: 400, height: 240, horizontalGap: 6, verticalGap: 10 };
const SPLIT_SIZE: LayoutSize = { ...SIZE, width: 1000, splitGap: 250 };
const [fifthRow] = createFifthRowPages({ language: getLanguage('en'), recentEmoji: [], customKeys: [] });

test('a frame is the key without the gaps around it', () => {
  expect(computeKeyFrames(createLayout(), SIZE)[0]).toMatchObject({
    x: expect.closeTo(3),
    y: 5,
    width: expect.closeTo(34),
    height: 50,
  });
});

test.each<LayoutOptions>([{}, { fifthRow }, { layer: 'symbols' }, { layer: 'phone' }])(
  'layout %# fills the given height',
  (options) => {
    const bottoms = computeKeyFrames(createLayout(options), SIZE).map(({ y, height }) => y + height);
    expect(Math.max(...bottoms)).toBeCloseTo(235);
  },
);

test.each([
  ['a gap', { x: 39, y: 30 }, 'q'],
  ['the margin of an indented row', { x: 2, y: 90 }, 'a'],
  ['the area above the keys', { x: 390, y: -20 }, 'p'],
])('a touch in %s hits the nearest key', (_, point, expectedId) => {
  expect(findNearestFrame(computeKeyFrames(createLayout(), SIZE), point).key.id).toBe(expectedId);
});

test('a split layout leaves its middle empty', () => {
  const frames = computeKeyFrames(createLayout(), SPLIT_SIZE);
  expect(frames.filter(({ x, width }) => x < 580 && x + width > 420)).toEqual([]);
});

test('a split layout has a space key in each half', () => {
  const spaceFrames = computeKeyFrames(createLayout(), SPLIT_SIZE).filter(({ key }) => key.role === 'space');
  expect(spaceFrames.map(({ x }) => x > 500)).toEqual([false, true]);
});

test.each([
  ['q', 0.05, 0.167],
  ['a', 0.1, 0.5],
  ['z', 0.2, 0.833],
  ['m', 0.8, 0.833],
])('the English geometry has %s at %f, %f', (letter, x, y) => {
  const key = getLetterGeometry(createLayout()).keys.find((candidate) => candidate.letter === letter);
  expect(key).toMatchObject({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
});

test.each<[string, LayoutOptions, LayoutSize]>([
  ['a phone', {}, SIZE],
  ['a fifth row', { fifthRow }, SIZE],
  ['a split layout', {}, SPLIT_SIZE],
  ['four letter rows', { language: getLanguage('kk') }, SPLIT_SIZE],
])("with %s, a key's centre converts to its centre in the geometry", (_, options, size) => {
  const layout = createLayout(options);
  const points = computeKeyFrames(layout, size)
    .filter(({ key }) => isLetterKey(key))
    .map(({ x, y, width, height }) => toLetterPoint(layout, size, { x: x + width / 2, y: y + height / 2 }));

  const { keys } = getLetterGeometry(layout);
  expect(points).toEqual(keys.map(({ x, y }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) })));
});

test('a layout without letters has no geometry', () => {
  expect(() => getLetterGeometry(createLayout({ layer: 'number' }))).toThrow(
    'layout.layer must be "letters"',
  );
});
