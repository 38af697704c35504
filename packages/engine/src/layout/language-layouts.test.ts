import { createRequire } from 'node:module';
import { describe, expect, test } from 'vitest';
import { composeSyllable, getLanguage, LANGUAGES, type Language } from '../languages';
import {
  computeKeyFrames,
  createLayout,
  getArrangements,
  getLetterGeometry,
  type Key,
  type LayoutOptions,
} from '.';

const loadModule = createRequire(import.meta.url);

function getKeys(options: LayoutOptions): Key[] {
  return createLayout(options).rows.flatMap((row) => row.keys);
}

function findKey(languageCode: string, keyId: string, options: LayoutOptions = {}): Key | undefined {
  return getKeys({ language: getLanguage(languageCode), ...options }).find((key) => key.id === keyId);
}

/** Braces group the letters of a digraph, which are typed one by one. */
function readExemplarLetters({ code }: Language): string[] {
  const { exemplarCharacters } = loadModule(`cldr-misc-full/main/${code}/characters.json`).main[code]
    .characters;
  return [...exemplarCharacters.replace(/[[\]{} ]/g, '')];
}

function getReachableLetters(options: LayoutOptions & { language: Language }): Set<string> {
  const outputs = [...getKeys(options), ...getKeys({ ...options, layer: 'symbols' })]
    .flatMap((key) => [key, ...key.alternates])
    .flatMap(({ action }) => (action.type === 'character' ? [action.text, action.shiftedText] : []));
  const { syllables } = options.language.rules;
  const tonedOutputs = syllables
    ? outputs.flatMap((text) =>
        Object.keys(syllables.toneKeys).map((key) => composeSyllable(text, key, syllables)),
      )
    : [];
  return new Set([...outputs, ...tonedOutputs].join(''));
}

describe.each(LANGUAGES)('$englishName', (language) => {
  const layoutOptions = [null, ...getArrangements(language)].map((arrangement) => ({
    language,
    customLayout: { arrangement, swaps: [] },
  }));

  test('every CLDR exemplar letter is reachable in every arrangement', () => {
    for (const options of layoutOptions) {
      const reachableLetters = getReachableLetters(options);
      expect(readExemplarLetters(language).filter((letter) => !reachableLetters.has(letter))).toEqual([]);
    }
  });

  test('key ids are unique in every layer and arrangement', () => {
    const symbolOptions: LayoutOptions[] = [
      { language, layer: 'symbols' },
      { language, layer: 'moreSymbols' },
    ];
    for (const options of [...layoutOptions, ...symbolOptions]) {
      const keyIds = getKeys({ ...options, hasGlobeKey: false }).map((key) => key.id);
      expect(keyIds).toEqual([...new Set(keyIds)]);
    }
  });

  test('every key fits a 360 dp phone and is at least 30 dp wide', () => {
    for (const { x, width } of computeKeyFrames(createLayout({ language }), { width: 360, height: 240 })) {
      expect(x).toBeGreaterThan(-0.01);
      expect(x + width).toBeLessThan(360.01);
      expect(width).toBeGreaterThan(29.99);
    }
  });

  test('every key of the letter geometry is one code point', () => {
    const { keys } = getLetterGeometry(createLayout({ language }));
    expect(keys.filter(({ letter }) => [...letter].length !== 1)).toEqual([]);
  });
});

test('there are 55 languages', () => {
  expect(new Set(LANGUAGES.map(({ code }) => code)).size).toBe(55);
});

test.each([
  ['fr', 'azerty'],
  ['de', 'qwertz'],
  ['ru', 'йцукен'],
])('the top row of %s starts with %s', (code, expectedLetters) => {
  const keys = getKeys({ language: getLanguage(code) }).slice(0, 6);
  expect(keys.map((key) => key.label).join('')).toBe(expectedLetters);
});

test("the language's own accent is preselected ahead of the digit", () => {
  expect(
    findKey('fr', 'e')
      ?.alternates.slice(0, 3)
      .map(({ label }) => label),
  ).toEqual(['é', '3', 'è']);
});

test('Persian keys give the Persian kaf, yeh, question mark, semicolon and the zero-width non-joiner', () => {
  const language = getLanguage('fa');
  const keyIds = [...getKeys({ language }), ...getKeys({ language, layer: 'symbols' })].map((key) => key.id);
  expect(keyIds).toEqual(expect.arrayContaining(['\u06a9', '\u06cc', '؟', '؛', '\u200c']));
});

test('a native digit offers the Western digit by long-press', () => {
  expect(findKey('ar', '٣', { layer: 'symbols' })?.alternates.map(({ label }) => label)).toEqual(['3']);
});

test.each(['ar', 'he'])('in %s the bracket that opens right-to-left text stores U+0028', (code) => {
  expect(findKey(code, ')', { layer: 'symbols' })).toMatchObject({ label: ')', action: { text: '(' } });
});

test.each(['ar', 'he'])(
  'in %s the long-press bracket that opens right-to-left text stores U+0028',
  (code) => {
    const bracket = findKey(code, '.')?.alternates.find(({ label }) => label === ')');
    expect(bracket?.action).toMatchObject({ text: '(' });
  },
);

test('a Hindi vowel sign is labelled on a dotted circle, and shift gives the independent vowel', () => {
  expect(findKey('hi', 'ि')).toMatchObject({ label: '◌ि', action: { text: 'ि', shiftedText: 'इ' } });
});
