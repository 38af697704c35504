import { getLanguage, LANGUAGES } from '@keyloom/engine/languages';
import { createLayout, getLetterGeometry } from '@keyloom/engine/layout';
import { openPack, type LanguagePack } from '@keyloom/engine/pack';
import { createPredictor, type Predictor, type WordPrediction } from '@keyloom/engine/prediction';
import { LearnedVocabulary } from '@keyloom/engine/vocabulary';
import { createHash } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { PACK_EXAMPLES } from '../test-support/pack-examples';
import { getPackPath, readCompressedPack, readPackBytes, readPackManifest } from '.';

const MANIFEST = readPackManifest();
const STRIP_WORD_COUNT = 3;

function createFreshPredictor(pack: LanguagePack): Predictor {
  return createPredictor({ pack, vocabulary: new LearnedVocabulary(pack.language) });
}

function predictWord(pack: LanguagePack, text: string): WordPrediction {
  return createFreshPredictor(pack).predictWord({
    context: { previousWords: [], startsSentence: false },
    characters: [...text].map((character) => ({ character })),
    geometry: getLetterGeometry(createLayout({ language: getLanguage(pack.language) })),
  });
}

test('every language has a pack and an example', () => {
  const codes = LANGUAGES.map(({ code }) => code).sort();

  expect(MANIFEST.map(({ code }) => code)).toEqual(codes);
  expect(PACK_EXAMPLES.map(({ code }) => code).sort()).toEqual(codes);
});

test('the packs take less than 60 MB together', () => {
  expect(MANIFEST.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)).toBeLessThan(60_000_000);
});

test('a path that is not a language code is refused', () => {
  expect(() => getPackPath('../package')).toThrow('../package');
});

describe.each(PACK_EXAMPLES)('the $code pack', ({ code, word, phrase }) => {
  let pack: LanguagePack;
  beforeAll(() => {
    pack = openPack(readPackBytes(code));
  });

  test('matches its manifest entry', () => {
    const sha256 = createHash('sha256').update(readCompressedPack(code)).digest('hex');
    const { version, wordCount, attribution: sources } = pack;

    expect(MANIFEST.find((entry) => entry.code === code)).toMatchObject({
      sha256,
      version,
      wordCount,
      sources,
    });
  });

  test('completes a word', () => {
    expect(predictWord(pack, word.slice(0, -2)).candidates.slice(0, STRIP_WORD_COUNT)).toContain(word);
  });

  test('predicts the next word', () => {
    const [previousWord, nextWord] = phrase.split(' ');

    const words = createFreshPredictor(pack).predictNextWords({
      previousWords: [previousWord],
      startsSentence: false,
    });

    expect(words.slice(0, STRIP_WORD_COUNT)).toContain(nextWord);
  });

  test('corrects a transposition', () => {
    const [first, second, third, ...rest] = word;

    expect(predictWord(pack, [first, third, second, ...rest].join('')).correction).toBe(word);
  });

  test('has emoji keywords', () => {
    expect(pack.listEmojiKeywords().length).toBeGreaterThanOrEqual(50);
  });
});

describe('the bundled English pack', () => {
  const pack = openPack(readPackBytes('en'));

  test('is at most 5 MB', () => {
    expect(readCompressedPack('en').length).toBeLessThanOrEqual(5_000_000);
  });

  test('has at least 70,000 words', () => {
    expect(pack.wordCount).toBeGreaterThanOrEqual(70_000);
  });

  test.each(['wifi', 'emoji', 'selfie', 'colour', "shouldn't"])('has "%s"', (word) => {
    expect(pack.hasWord(word)).toBe(true);
  });

  test.each(['teh', 'dont', 'thier', 'recieve', 'definately'])('lacks the typo "%s"', (word) => {
    expect(pack.hasWord(word)).toBe(false);
  });

  test.each(['London', 'iPhone', 'Monday'])('offers "%s" in its casing', (word) => {
    expect(predictWord(pack, word.toLowerCase().slice(0, -1)).candidates).toContain(word);
  });

  test.each([
    ['pizza', '🍕'],
    ['love', '❤️'],
    ['birthday', '🎂'],
  ])('has the obvious emoji first for "%s"', (keyword, emoji) => {
    expect(pack.getEmoji(keyword)[0]).toBe(emoji);
  });

  test('does not complete a profanity', () => {
    expect(predictWord(pack, 'fuc').candidates).not.toContain('fuck');
  });
});

test.each([
  ['fr', 'cest', "c'est"],
  ['es', 'tambien', 'también'],
  ['de', 'fur', 'für'],
  ['it', 'perche', 'perché'],
  ['pt', 'amanha', 'amanhã'],
])('the %s pack restores the marks of "%s"', (code, typed, expected) => {
  expect(predictWord(openPack(readPackBytes(code)), typed).correction).toBe(expected);
});

test.each(['ماں', 'آنکھ', 'پائیں'])(
  "the Urdu pack has %s, although CLDR's main letters lack one of its own",
  (word) => {
    expect(openPack(readPackBytes('ur')).hasWord(word)).toBe(true);
  },
);
