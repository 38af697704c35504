import { SENTENCE_START, type PackContent } from '@keyloom/engine/pack';
import { encodePack } from '@keyloom/engine/pack-encoder';

function encodeTestPack(language: string, words: string, content: Partial<PackContent> = {}): Uint8Array {
  return encodePack({
    language,
    version: 1,
    attribution: [],
    words: words.split(' ').map((text, index) => ({ text, probability: 0.02 / (index + 1) })),
    ngrams: [],
    emojiByKeyword: new Map(),
    spelling: { letterEquivalences: [], optionalCharacters: "'", vowels: 'aeiou', confusionRules: [] },
    ...content,
  });
}

export const TEST_PACKS: Record<string, Uint8Array> = {
  en: encodeTestPack('en', 'the I you to then they good day see cat pizza stew', {
    ngrams: [{ history: [SENTENCE_START], successors: [['I', 0.2]] }],
    emojiByKeyword: new Map([
      ['pizza', ['🍕']],
      ['good', ['👍']],
    ]),
  }),
  // "teh" is Indonesian for tea.
  id: encodeTestPack('id', 'yang dan teh'),
  ru: encodeTestPack('ru', 'и в привет'),
  ar: encodeTestPack('ar', 'في من على'),
};
