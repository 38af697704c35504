import type { LanguagePack } from '../../pack';
import { createTestPack, createWords } from '../../pack/test-support/create-test-pack';

// prettier-ignore
const ENGLISH_PROBABILITIES = {
  the: 0.05, to: 0.03, and: 0.03, I: 0.02, you: 0.02, with: 0.006, will: 0.003, were: 0.002, "we're": 0.001,
  "I'm": 0.003, "they're": 0.0005, then: 0.002, new: 0.002, see: 0.002, saw: 0.0005, over: 0.001, left: 0.0004,
  good: 0.002, day: 0.001, morning: 0.0003, cat: 0.0001, car: 0.0002, stew: 0.000002, done: 0.0005, own: 0.001,
  example: 0.0002, first: 0.001, last: 0.001, site: 0.0002, my: 0.005, or: 0.004, pens: 0.00001, etc: 0.0001,
  pizza: 0.0001, train: 0.0002, rain: 0.0001, duck: 0.00002,
};

export const SCENARIO_PACKS: Readonly<Record<string, LanguagePack>> = {
  en: createTestPack({
    words: [...createWords(ENGLISH_PROBABILITIES), { text: 'fuck', probability: 0.0002, isOffensive: true }],
    ngrams: [
      { history: ['good'], successors: [['morning', 0.4]] },
      { history: ['see'], successors: [['you', 0.4]] },
    ],
    emojiByKeyword: new Map([
      ['pizza', ['🍕', '😋', '🇮🇹']],
      ['with you', ['🫂']],
    ]),
  }),
  fr: createTestPack({
    language: 'fr',
    words: createWords({ "l'": 0.02, de: 0.01, hiver: 0.0005, quoi: 0.001, bien: 0.002 }),
    ngrams: [{ history: ["l'"], successors: [['hiver', 0.3]] }],
  }),
};
