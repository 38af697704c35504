import { parseHexColor } from './parse-hex-color';

test.each(['#3F5CF0', '3f5cf0', ' #3f5cf0;\n', '0x3F5CF0', '"#3f5cf0"', '＃３Ｆ５ＣＦ０', '٣F۵CF٠'])(
  '%j is #3f5cf0',
  (text) => {
    expect(parseHexColor(text)).toBe('#3f5cf0');
  },
);

test.each(['fa0', ' #FA0 '])('the shorthand %j is #ffaa00', (text) => {
  expect(parseHexColor(text)).toBe('#ffaa00');
});

test.each(['', '#3f5c', 'red', '#3f5cf0ff', 'blue'])('%j is not a colour', (text) => {
  expect(parseHexColor(text)).toBeNull();
});
