import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getEditDistance } from '../correction/edit-distance';
import { createTestPack, createWords } from '../pack/test-support/create-test-pack';
import { LearnedVocabulary } from '../vocabulary';
import { createPredictor } from '.';
import { ENGLISH_PACK, GERMAN_PACK, PASHTO_PACK, TURKISH_PACK } from './test-support/small-packs';
import { TestTypist } from './test-support/test-typist';

const typist = new TestTypist(ENGLISH_PACK);

describe('auto-correction', () => {
  test.each([
    ['a neighbouring key', 'witj', 'with'],
    ['a transposition', 'teh', 'the'],
    ['an omitted letter', 'mornng', 'morning'],
    ['an extra letter', 'morninbg', 'morning'],
    ['a doubled and an undoubled letter', 'tommorow', 'tomorrow'],
    ['a wrong vowel', 'seperate', 'separate'],
    ["one of the pack's confusion rules", 'fotograph', 'photograph'],
    ['a missing apostrophe', 'im', "I'm"],
    ['a missing accent', 'cafe', 'café'],
    ['a tripled letter that should be double', 'willl', 'will'],
    ['a missing capital', 'london', 'London'],
    ['a missed space', 'thankyou', 'thank you'],
    ['a missed space and apostrophe', 'idont', "I don't"],
    ['a letter instead of the space bar', 'seebyou', 'see you'],
  ])('repairs %s', (_error, typed, expected) => {
    expect(typist.predictWord(typed).correction).toBe(expected);
  });

  test.each([
    ['a rare word near a frequent one', 'stew'],
    ['an unknown word with no near word', 'zorblax'],
    ['a word that a contraction also matches', 'were'],
    ['a compound of words', 'left-over'],
    ['an accent that was typed on purpose', 'thé'],
    ['a word with digits', 'w8ll'],
    ['a word with inner capitals', 'teH'],
    ['a valid lower-case variant', 'may'],
    ['a letter that is repeated for emphasis', 'neeew'],
    ['a doubled last vowel', 'youu'],
    ['an abbreviation of messages', 'ty'],
    ['a single letter', 'q'],
    ['an offensive word', 'fuck'],
    ['a near miss of an offensive word', 'fuxk'],
    ['a near miss of a completion-only word', 'quokks'],
    ['two words that are not an attested pair', 'houseboat'],
    ['a word at edit distance 3', 'onfotmatiom'],
  ])('leaves %s', (_kind, typed) => {
    expect(typist.predictWord(typed).correction).toBeNull();
  });

  test.each([
    ['corrects', 'few', 1e-6, 'talossa'],
    ['leaves', 'many', 0.05, null],
  ])(
    '%s a new form of a listed stem in a language with %s unlisted words',
    (_action, _count, probability, expected) => {
      const rareWords = createWords({ sana: probability, vesi: probability, kuusi: probability });
      const pack = createTestPack({
        language: 'fi',
        words: [...createWords({ talossa: 0.001 }), ...rareWords],
      });

      expect(new TestTypist(pack).predictWord('talossan').correction).toBe(expected);
    },
  );

  test('corrects an abbreviation of messages only after a touch near the other key', () => {
    const pack = createTestPack({ words: createWords({ no: 0.01 }) });
    const corrections = [0, -0.4].map(
      (x) => new TestTypist(pack).predictWord('np', { 1: { x, y: 0 } }).correction,
    );

    expect(corrections).toEqual([null, 'no']);
  });

  test.each([
    [
      'restores the accent of a far rarer valid word',
      'pt',
      { amanhã: 0.001, amanha: 4e-6 },
      'amanha',
      'amanhã',
    ],
    ['leaves a valid syllable where accents are composed', 'vi', { tại: 0.01, tai: 0.0001 }, 'tai', null],
    [
      'does not take a valid word for a misspelling with sparse n-grams',
      'hu',
      { a: 0.1, s: 1e-5 },
      's',
      null,
    ],
  ])('%s', (_behaviour, language, probabilities, typed, expected) => {
    const pack = createTestPack({ language, words: createWords(probabilities) });

    expect(new TestTypist(pack).predictWord(typed).correction).toBe(expected);
  });

  test('only offers a word that lacks more accents than the edit distance allows', () => {
    const pack = createTestPack({ language: 'cs', words: createWords({ příliš: 0.0001 }) });

    const prediction = new TestTypist(pack).predictWord('prilis');

    expect(prediction).toMatchObject({ candidates: ['příliš'], correction: null });
  });

  test('follows the side of the key that was touched', () => {
    const corrections = [-0.45, 0.45].map(
      (x) => typist.predictWord('czt', { 1: { x: -0.4, y: -0.4 }, 2: { x, y: 0 } }).correction,
    );

    expect(corrections).toEqual(['car', 'cat']);
  });

  test('leaves a word of a secondary pack', () => {
    const bilingualTypist = new TestTypist(ENGLISH_PACK, { secondaryPacks: [GERMAN_PACK] });

    expect([typist, bilingualTypist].map((each) => each.predictWord('im').correction)).toEqual(["I'm", null]);
  });

  test.each([
    ['see you im', "I'm"],
    ['see you london', 'London'],
    ['wir im', null],
  ])('with a secondary pack that lists the word, the previous words decide: %s', (typed, expected) => {
    const secondaryPack = createTestPack({
      language: 'de',
      words: createWords({ im: 0.01, wir: 0.01, london: 1e-4 }),
    });

    expect(
      new TestTypist(ENGLISH_PACK, { secondaryPacks: [secondaryPack] }).predictWord(typed).correction,
    ).toBe(expected);
  });

  test('never exceeds edit distance 2', () => {
    const typedText = fc.string({ unit: fc.constantFrom(...'etaoinshrwm'), minLength: 1, maxLength: 9 });

    fc.assert(
      fc.property(typedText, (typed) => {
        const { correction } = typist.predictWord(typed);
        fc.pre(correction !== null);

        expect(getEditDistance(typed, correction.toLowerCase())).toBeLessThanOrEqual(2);
      }),
      { seed: 11, numRuns: 200 },
    );
  });
});

describe('casing', () => {
  test.each([
    ['Theyre', "They're"],
    ['TEH', 'THE'],
    ['Iphone', 'iPhone'],
    ['i', 'I'],
  ])('%s becomes %s', (typed, expected) => {
    expect(typist.predictWord(typed).correction).toBe(expected);
  });

  test.each([
    ['el', 'καλημέρα', 'ΚΑΛΗ', 'ΚΑΛΗΜΕΡΑ'],
    ['nl', 'ijskoud', 'Ijs', 'IJskoud'],
  ])('in %s, %s after %s is %s', (language, word, typed, expected) => {
    const pack = createTestPack({ language, words: createWords({ [word]: 0.01 }) });

    expect(new TestTypist(pack).predictWord(typed).candidates[0]).toBe(expected);
  });

  test("follows the pack's language", () => {
    expect(new TestTypist(TURKISH_PACK).predictWord('İç').candidates[0]).toBe('İçin');
  });
});

describe('candidates', () => {
  test.each([
    ['a completion', 'tomo', 'tomorrow'],
    ['a completion after a touch error', 'tpmo', 'tomorrow'],
    ['a completion-only word', 'quo', 'quokka'],
    ['the contraction of a valid word', 'were', "we're"],
    ['the letter under a digit', 'w8ll', 'will'],
    ['two words that are not an attested pair', 'houseboat', 'house boat'],
  ])('include %s', (_kind, typed, expected) => {
    expect(typist.predictWord(typed).candidates.slice(0, 3)).toContain(expected);
  });

  test('follow the previous word', () => {
    expect(['m', 'good m'].map((text) => typist.predictWord(text).candidates[0])).toEqual([
      'more',
      'morning',
    ]);
  });

  test('rank a completion lower after it was offered and not taken', () => {
    const typedWord = { ...typist.createTypedWord('m'), skippedWords: ['More'] };

    expect(typist.predictor.predictWord(typedWord).candidates[0]).not.toBe('more');
  });

  test('exclude offensive words', () => {
    expect(typist.predictWord('fuc').candidates).not.toContain('fuck');
  });

  test('match equivalent letters', () => {
    expect(new TestTypist(PASHTO_PACK).predictWord('كوی').candidates[0]).toBe('کوي');
  });

  test('do not depend on what was typed and deleted before', () => {
    const typedText = fc.string({ unit: fc.constantFrom(..."tehmor'É1"), minLength: 1, maxLength: 6 });

    fc.assert(
      fc.property(typedText, (typed) => {
        expect(typist.predictWord(typed)).toEqual(new TestTypist(ENGLISH_PACK).predictWord(typed));
      }),
      { seed: 3, numRuns: 100 },
    );
  });

  test('are empty for input that is too long to be a word', () => {
    expect(typist.predictWord('a'.repeat(5000))).toEqual({ candidates: [], correction: null });
  });

  test('are empty without a pack', () => {
    const predictor = createPredictor({ pack: null, vocabulary: new LearnedVocabulary('en') });

    expect(predictor.predictWord(typist.createTypedWord('teh'))).toEqual({
      candidates: [],
      correction: null,
    });
  });
});

describe('next words', () => {
  test('follow the bigrams', () => {
    expect(typist.predictNextWords('Good').slice(0, 2)).toEqual(['morning', 'night']);
  });

  test('prefer a trigram', () => {
    expect(typist.predictNextWords('a good')[0]).toBe('night');
  });

  test('follow the start of a sentence', () => {
    expect(typist.predictor.predictNextWords({ previousWords: [], startsSentence: true })[0]).toBe('I');
  });

  test('are the most frequent words after an unknown word', () => {
    expect(typist.predictNextWords('zorblax').slice(0, 2)).toEqual(['the', 'to']);
  });
});

describe('resolveTouch', () => {
  const RIGHT_EDGE = { x: 0.45, y: 0 };
  const LEFT_EDGE = { x: -0.45, y: 0 };

  test('moves a touch at the edge to the neighbour that continues the word', () => {
    expect(typist.predictor.resolveTouch(typist.createTypedWord('witj', { 3: LEFT_EDGE }))).toBe('h');
  });

  test.each([
    ['in the middle of a key', 'witj', {}],
    ['at the edge when its own letter continues a word', 'car', { 2: RIGHT_EDGE }],
    ['on a capital', 'WITJ', { 3: LEFT_EDGE }],
    ['in an unknown word', 'zorblaj', { 6: LEFT_EDGE }],
  ])('keeps a touch %s', (_situation, typed, offsets) => {
    expect(typist.predictor.resolveTouch(typist.createTypedWord(typed, offsets))).toBe(typed.slice(-1));
  });

  test('keeps a touch that continues a word of a secondary pack', () => {
    const typedWord = typist.createTypedWord('wir', { 2: RIGHT_EDGE });
    const bilingualTypist = new TestTypist(ENGLISH_PACK, { secondaryPacks: [GERMAN_PACK] });

    expect([typist, bilingualTypist].map(({ predictor }) => predictor.resolveTouch(typedWord))).toEqual([
      't',
      'r',
    ]);
  });
});
