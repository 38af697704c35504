import { buildNgrams } from '../ngrams/build-ngrams';
import { getSpellingRules } from '../recipes/spelling-rules';
import { buildVocabulary } from '../vocabulary/build-vocabulary';
import { collectEvidence } from '../vocabulary/evidence';
import { buildEmojiTable } from './emoji-table';
import type { LanguageInputs } from './language-inputs';
import type { UnversionedPackContent } from './write-pack';

export function buildPackContent(inputs: LanguageInputs): UnversionedPackContent {
  const evidence = collectEvidence(inputs);
  const vocabulary = buildVocabulary(inputs, evidence);
  return {
    language: inputs.language.code,
    attribution: inputs.attribution,
    words: [...vocabulary.values()],
    ngrams: buildNgrams(inputs, evidence, vocabulary),
    emojiByKeyword: buildEmojiTable(inputs, evidence.tokenizer, vocabulary),
    spelling: getSpellingRules(inputs.language, inputs.alphabet),
  };
}
