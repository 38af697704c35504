import { createTrailStrokes, TRAIL_DURATION_MS } from './trail-strokes';

const PATH = Array.from({ length: 41 }, (_, index) => ({ x: index * 5, y: 20, timeMs: index * 10 }));

test('every stroke ends at the finger', () => {
  const endPoints = createTrailStrokes(PATH, 400).map(({ path }) => path.slice(-10));

  expect(new Set(endPoints)).toEqual(new Set(['200.0 20.0']));
});

test('the widest stroke is the shortest', () => {
  const [widestStroke, ...otherStrokes] = createTrailStrokes(PATH, 400).sort((a, b) => b.width - a.width);

  expect(widestStroke.path.length).toBeLessThan(Math.min(...otherStrokes.map(({ path }) => path.length)));
});

test('the trail is gone once its newest point has aged', () => {
  expect(createTrailStrokes(PATH, 400 + TRAIL_DURATION_MS)).toEqual([]);
});
