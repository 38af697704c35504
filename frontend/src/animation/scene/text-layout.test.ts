import { estimateTextWidth, layOutText, LINE_HEIGHT } from './text-layout';
import { limitText } from './text-limit';

const BOX = { width: 164, height: 132, maxFontSize: 84 };
const FAMILY = '👨‍👩‍👧‍👦';

test.each([
  'Hi',
  'Happy birthday Zarmina!',
  'W'.repeat(60),
  'صباح الخير يا صديقي',
  'お誕生日おめでとうございます',
  FAMILY.repeat(60),
])('text %# fits its box and loses no character', (text) => {
  const { lines, fontSize } = layOutText(text, BOX);

  expect(Math.max(...lines.map(estimateTextWidth)) * fontSize).toBeLessThanOrEqual(BOX.width);
  expect(lines.length * fontSize * LINE_HEIGHT).toBeLessThanOrEqual(BOX.height);
  expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
});

test.each(['Congratulations', 'Glückwunsch', 'Поздравляю'])('%s stays on one line', (word) => {
  expect(layOutText(word, BOX).lines).toEqual([word]);
});

test.each([
  ['🎉 مبروك Sara', true],
  ['Hi سارة', false],
  ['123', false],
])('%s takes the direction of its first letter', (text, isRightToLeft) => {
  expect(layOutText(text, BOX).isRightToLeft).toBe(isRightToLeft);
});

test('line breaks and repeated spaces become single spaces', () => {
  expect(limitText('  good\r\n\tnight\u0000 ', 60).text).toBe('good night');
});

test('an emoji sequence counts as one character', () => {
  expect(limitText(FAMILY.repeat(3), 2)).toEqual({ text: FAMILY.repeat(2), length: 3, isTooLong: true });
});

test('a very long paste is counted and cut', () => {
  expect(limitText('a'.repeat(100_000), 3)).toEqual({ text: 'aaa', length: 100_000, isTooLong: true });
});
