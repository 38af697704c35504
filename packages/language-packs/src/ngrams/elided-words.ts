import type { PackWord } from '@keyloom/engine/pack';
import type { Vocabulary } from '../vocabulary/build-vocabulary';
import type { Tokenizer } from '../vocabulary/tokenizer';
import type { BackoffModel } from './backoff-model';

const MINIMUM_PROBABILITY = 1e-5;
/** The parts already predict the word, so the whole form gets only enough probability to be a correction. */
const WHOLE_FORM_SHARE = 0.5;

/** Frequent elisions as whole words, such as "c'est", so that "cest" can be corrected. */
export function listElidedWords(
  model: BackoffModel,
  vocabulary: Vocabulary,
  tokenizer: Tokenizer,
): PackWord[] {
  const words: PackWord[] = [];
  for (const [elision, { successors }] of model.contexts) {
    if (!tokenizer.isElision(elision)) continue;
    for (const [stem, conditionalProbability] of successors) {
      const probability = model.getProbability('', elision) * conditionalProbability;
      const stemWord = vocabulary.get(stem);
      if (!stemWord || probability < MINIMUM_PROBABILITY || vocabulary.has(elision + stem)) continue;
      words.push({
        ...stemWord,
        text: elision + stemWord.text,
        caseVariants: [],
        probability: WHOLE_FORM_SHARE * probability,
      });
    }
  }
  return words;
}
