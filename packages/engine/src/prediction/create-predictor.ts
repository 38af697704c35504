import { Lexicon } from '../model';
import type { LanguagePack } from '../pack';
import type { LearnedVocabulary } from '../vocabulary';
import { NO_PREDICTION, PackPredictor } from './pack-predictor';
import type { Predictor } from './predictor-types';

export type PredictorOptions = {
  /** The current language's pack, or null if none is ready. */
  readonly pack: LanguagePack | null;
  /** The packs of the other enabled languages. Their words are never corrected. */
  readonly secondaryPacks?: readonly LanguagePack[];
  /** The current language's learned vocabulary, which the predictor updates. */
  readonly vocabulary: LearnedVocabulary;
};

const EMPTY_PREDICTOR: Predictor = {
  resolveTouch: ({ characters }) => characters[characters.length - 1].character,
  predictWord: () => NO_PREDICTION,
  predictNextWords: () => [],
  decodeSwipe: () => [],
  getEmoji: () => [],
  learnWord: () => undefined,
  unlearnWord: () => undefined,
  acceptWord: () => undefined,
  forgetWord: () => undefined,
};

export function createPredictor({ pack, secondaryPacks, vocabulary }: PredictorOptions): Predictor {
  return pack ? new PackPredictor(new Lexicon(pack, vocabulary, secondaryPacks)) : EMPTY_PREDICTOR;
}
