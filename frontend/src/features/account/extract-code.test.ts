import { extractCode } from './extract-code';

test.each([
  ['a partial code', '04', '04'],
  ['a code with spaces', ' 048 213\n', '048213'],
  ['a sentence with other numbers', 'For 10 minutes, 048213 is your Keyloom code', '048213'],
  ['a sentence with a spaced code', 'For 10 minutes, use 048 213.', '048213'],
  ['Arabic-Indic digits', '٠٤٨٢١٣', '048213'],
  ['Pashto digits', '۰۴۸۲۱۳', '048213'],
  ['a seventh digit', '0482139', '048213'],
  ['text without digits', 'code', ''],
])('extracts the code from %s', (_description, text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});
