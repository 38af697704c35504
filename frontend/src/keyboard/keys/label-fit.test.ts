import { getFittingFontSize } from './label-fit';

const KEY = { width: 28, height: 48 };

test('narrow and wide letters get the same size', () => {
  expect(getFittingFontSize('W', KEY, 23)).toBe(getFittingFontSize('i', KEY, 23));
});

test.each([
  ['WWWW', 4 * 0.94],
  ['🎉🎉🎉🎉', 4 * 1.24],
])('the label %s stays inside its key', (label, widthEm) => {
  expect(getFittingFontSize(label, KEY, 15) * widthEm).toBeLessThan(KEY.width);
});
