import { describe, expect, test } from 'vitest';
import { buildWords, createDistribution, createSpellChecker } from '../test-support/create-inputs';

describe('cleaning', () => {
  test('a rare misspelling of a frequent word is dropped', () => {
    const words = buildWords({
      frequencies: createDistribution({ receive: 1, recieve: 2e-6 }),
      lexicon: ['recieve'],
      spellChecker: createSpellChecker('receive'),
    });

    expect(Object.keys(words)).toEqual(['receive']);
  });

  test('a word without its apostrophe is dropped however frequent it is', () => {
    const words = buildWords({
      frequencies: createDistribution({ "don't": 0.9, dont: 0.1 }),
      spellChecker: createSpellChecker("don't"),
    });

    expect(Object.keys(words)).toEqual(["don't"]);
  });

  test('a word without its accent is dropped in a language that has no spell checker', () => {
    const words = buildWords({ frequencies: createDistribution({ perché: 0.99, perche: 0.01 }) }, 'it');

    expect(Object.keys(words)).not.toContain('perche');
  });

  test('two words run together are dropped', () => {
    const words = buildWords({
      frequencies: createDistribution({ of: 0.9, these: 0.1, ofthese: 2e-6 }),
      spellChecker: createSpellChecker('of these'),
    });

    expect(Object.keys(words)).toEqual(['of', 'these']);
  });

  test('a rare name that the spell checker lacks is kept for completion only', () => {
    const words = buildWords({
      frequencies: createDistribution({ the: 1, okafor: 1e-7 }),
      lexicon: ['Okafor'],
      spellChecker: createSpellChecker('the'),
    });

    expect(words.Okafor.isCompletionOnly).toBe(true);
  });

  test('words in another script and numbers are dropped', () => {
    const words = buildWords({ frequencies: createDistribution({ hello: 0.5, привет: 0.3, '2nd': 0.2 }) });

    expect(Object.keys(words)).toEqual(['hello']);
  });

  test('a word that is far more frequent in a foreign language is dropped', () => {
    const frequencies = createDistribution({ und: 1, the: 1e-4 });

    const words = buildWords({ frequencies, foreignFrequencies: [createDistribution({ the: 0.05 })] }, 'de');

    expect(Object.keys(words)).toEqual(['und']);
  });

  test('an excluded word is dropped although the spell checker accepts it', () => {
    const words = buildWords({
      frequencies: createDistribution({ can: 0.9, cant: 0.1 }),
      spellChecker: createSpellChecker('can cant'),
      excludedWords: ['cant'],
    });

    expect(Object.keys(words)).toEqual(['can']);
  });
});

describe('casing', () => {
  test('a name takes the only casing that the spell checker accepts', () => {
    const words = buildWords({
      frequencies: createDistribution({ london: 1 }),
      spellChecker: createSpellChecker('London'),
    });

    expect(Object.keys(words)).toEqual(['London']);
  });

  test('a word that is usually capitalised keeps its lower-case form as a variant', () => {
    const words = buildWords({ messageText: 'Ask Bob.', spellChecker: createSpellChecker('ask bob Bob') });

    expect(words.Bob.caseVariants).toEqual(['bob']);
  });

  test('the capital that starts a sentence is ignored', () => {
    expect(Object.keys(buildWords({ messageText: 'Thanks. Thanks.' }))).toEqual(['thanks']);
  });

  test('an added word keeps its casing', () => {
    const words = buildWords({ frequencies: createDistribution({ iphone: 1 }), addedWords: ['iPhone'] });

    expect(Object.keys(words)).toEqual(['iPhone']);
  });

  test('a German compound is capitalised like its last part', () => {
    const frequencies = createDistribution({ baumhaus: 1 });

    expect(buildWords({ frequencies, wordPairs: ['das Rathaus'] }, 'de')).toHaveProperty('Baumhaus');
  });
});

describe('spelling', () => {
  test('a folded ß is restored', () => {
    const words = buildWords({ frequencies: createDistribution({ gross: 1 }), lexicon: ['groß'] }, 'de');

    expect(Object.keys(words)).toEqual(['groß']);
  });

  test('a folded final sigma is restored', () => {
    const words = buildWords(
      { frequencies: createDistribution({ τησ: 1 }), alphabet: new Set('τησς') },
      'el',
    );

    expect(Object.keys(words)).toEqual(['της']);
  });

  test('Persian words lose Arabic yeh, Arabic kaf and direction marks', () => {
    const words = buildWords({ lexicon: ['\u200fيك'], alphabet: new Set('یک') }, 'fa');

    expect(Object.keys(words)).toEqual(['یک']);
  });

  test('a French elision is listed alone, and whole where it is frequent', () => {
    const words = buildWords(
      { frequencies: createDistribution({ c: 0.5, est: 0.5 }), messageText: "C'est" },
      'fr',
    );

    expect(Object.keys(words).sort()).toEqual(["c'", "c'est", 'est']);
  });

  test('a word with two elisions is split at both', () => {
    expect(Object.keys(buildWords({ lexicon: ["qu'j'aime"] }, 'fr'))).toEqual(
      expect.arrayContaining(["qu'", "j'", 'aime']),
    );
  });
});

describe('offensive words', () => {
  const frequencies = createDistribution({ darn: 0.4, darned: 0.3, darning: 0.3 });

  test('a pattern flags every inflection', () => {
    const words = buildWords({ frequencies, offensivePatterns: ['darn*'] });

    expect(Object.values(words).map(({ isOffensive }) => isOffensive)).toEqual([true, true, true]);
  });

  test('a word on the inoffensive list is not flagged', () => {
    const words = buildWords({ frequencies, offensivePatterns: ['darn*'], inoffensiveWords: ['darning'] });

    expect(words.darning.isOffensive).toBe(false);
  });
});

test('a German noun keeps a lower-case variant only if that is common too', () => {
  const countByPair = { 'das Haus': 8, 'das haus': 2, 'das Essen': 8, 'zu essen': 3 };
  const wordPairs = Object.entries(countByPair).flatMap(([pair, count]) => Array<string>(count).fill(pair));

  const words = buildWords({ frequencies: createDistribution({ haus: 1e-3, essen: 1e-3 }), wordPairs }, 'de');

  expect([words.Haus.caseVariants, words.Essen.caseVariants]).toEqual([[], ['essen']]);
});

test('a Vietnamese syllable stays although a far more frequent one has more marks', () => {
  const frequencies = createDistribution({ bé: 1e-2, be: 1e-5 });

  expect(buildWords({ frequencies, lexicon: ['be'] }, 'vi')).toHaveProperty('be');
});
