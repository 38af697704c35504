import { buildNgramModel, listPackNgrams } from '../ngrams/build-ngrams';
import { listElidedWords } from '../ngrams/elided-words';
import { getSpellingRules } from '../recipes/spelling-rules';
import { buildVocabulary } from '../vocabulary/build-vocabulary';
import { collectEvidence } from '../vocabulary/evidence';
import { buildEmojiTable } from './emoji-table';
import type { LanguageInputs } from './language-inputs';
import type { UnversionedPackContent } from './write-pack';

export function buildPackContent(inputs: LanguageInputs): UnversionedPackContent {
  const evidence = collectEvidence(inputs);
  const vocabulary = buildVocabulary(inputs, evidence);
  const model = buildNgramModel(inputs, evidence, vocabulary);
  return {
    language: inputs.language.code,
    attribution: inputs.attribution,
    words: [...vocabulary.values(), ...listElidedWords(model, vocabulary, evidence.tokenizer)],
    ngrams: listPackNgrams(model, vocabulary, inputs.recipe),
    emojiByKeyword: buildEmojiTable(inputs, evidence.tokenizer, vocabulary),
    spelling: getSpellingRules(inputs.language, inputs.alphabet),
  };
}
