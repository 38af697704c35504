import { SENTENCE_START } from '../../pack';
import { createTestPack, createWords } from '../../pack/test-support/create-test-pack';

// prettier-ignore
const ENGLISH_PROBABILITIES = {
  the: 0.05, to: 0.03, a: 0.02, I: 0.02, you: 0.02, with: 0.006, will: 0.003, were: 0.002, "we're": 0.001,
  "I'm": 0.003, "they're": 0.0005, then: 0.002, new: 0.002, see: 0.002, thank: 0.0005, over: 0.001, left: 0.0004,
  good: 0.002, morning: 0.0003, more: 0.002, night: 0.0004, cat: 0.0001, car: 0.0002, stew: 0.000002,
  beef: 0.00002, phone: 0.0002, photograph: 0.00002, "don't": 0.002, tomorrow: 0.0002, separate: 0.00005, café: 0.00001, London: 0.0001,
  iPhone: 0.00002, duck: 0.00002, house: 0.0004, boat: 0.00005, information: 0.0002, fog: 0.00001, dog: 0.00001,
};

export const ENGLISH_PACK = createTestPack({
  words: [
    ...createWords(ENGLISH_PROBABILITIES),
    { text: 'May', probability: 0.001, caseVariants: ['may'] },
    { text: 'fuck', probability: 0.0002, isOffensive: true },
    { text: 'quokka', probability: 0.00001, isCompletionOnly: true },
  ],
  ngrams: [
    { history: [SENTENCE_START], successors: [['I', 0.2]] },
    {
      history: ['good'],
      successors: [
        ['morning', 0.2],
        ['night', 0.1],
      ],
    },
    { history: ['a', 'good'], successors: [['night', 0.6]] },
    { history: ['I'], successors: [["don't", 0.1]] },
    { history: ['see'], successors: [['you', 0.3]] },
    { history: ['thank'], successors: [['you', 0.9]] },
  ],
  emojiByKeyword: new Map([['cat', ['🐈']]]),
  spelling: {
    letterEquivalences: [],
    optionalCharacters: "'-",
    vowels: 'aeiou',
    confusionRules: [{ typed: 'f', intended: 'ph' }],
  },
});

export const GERMAN_PACK = createTestPack({
  language: 'de',
  words: createWords({ im: 0.01, wir: 0.01, wich: 0.0001 }),
});

export const TURKISH_PACK = createTestPack({
  language: 'tr',
  words: createWords({ için: 0.01, ılık: 0.001 }),
});

export const PASHTO_PACK = createTestPack({
  language: 'ps',
  words: createWords({ کوي: 0.01, کور: 0.005 }),
  spelling: { letterEquivalences: ['یيېۍئ', 'کك'], optionalCharacters: '', vowels: '', confusionRules: [] },
});
