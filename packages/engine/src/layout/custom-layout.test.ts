import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getLanguage, LANGUAGES } from '../languages';
import { createLayout, getLetterGeometry, getLetterRows, STANDARD_LAYOUT, swapKeys } from '.';

const english = getLanguage('en');

test.each([
  ['dvorak', 'aoeuidhtns'],
  ['colemak', 'arstdhneio'],
  ['azerty', 'qsdfghjklm'],
] as const)('the home row of %s is %s', (arrangement, expectedRow) => {
  expect(getLetterRows(english, { arrangement, swaps: [] })[1].join('')).toBe(expectedRow);
});

test("an arrangement keeps the language's added keys", () => {
  expect(getLetterRows(getLanguage('de'), { arrangement: 'qwerty', swaps: [] })[0].join('')).toBe(
    'qwertyuiopü',
  );
});

test('a Latin arrangement does not apply to another script', () => {
  const russian = getLanguage('ru');
  expect(getLetterRows(russian, { arrangement: 'dvorak', swaps: [] })).toEqual(getLetterRows(russian));
});

test('the geometry follows a swap', () => {
  const customLayout = swapKeys(english, STANDARD_LAYOUT, ['q', 'e']);
  expect(getLetterGeometry(createLayout({ customLayout })).keys[0]).toMatchObject({
    letter: 'e',
    alternates: expect.arrayContaining(['é']),
  });
});

test('swapping two keys back restores the standard layout', () => {
  expect(swapKeys(english, swapKeys(english, STANDARD_LAYOUT, ['q', 'm']), ['q', 'm'])).toEqual(
    STANDARD_LAYOUT,
  );
});

test('a stored swap that names an absent key is ignored', () => {
  expect(getLetterRows(english, { arrangement: null, swaps: [['q', 'ж']] })).toEqual(getLetterRows(english));
});

test('no sequence of swaps loses or repeats a letter', () => {
  const indexPairs = fc.array(fc.tuple(fc.nat(25), fc.nat(25)), { maxLength: 20 });
  const property = fc.property(fc.constantFrom(...LANGUAGES), indexPairs, (language, pairs) => {
    const keyIds = getLetterRows(language).flat();
    const customLayout = pairs.reduce(
      (layout, [first, second]) => swapKeys(language, layout, [keyIds[first], keyIds[second]]),
      STANDARD_LAYOUT,
    );
    expect(getLetterRows(language, customLayout).flat().sort()).toEqual(keyIds.sort());
  });
  fc.assert(property, { seed: 1 });
});
