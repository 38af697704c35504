import { appendWord, ContextModel } from '../model';
import { ERROR_COSTS } from './error-costs';
import { getMisHitSpaceCost, type Keystroke } from './keystroke';
import type { LetterMap } from './letter-map';
import type { Reading } from './reading';

/** In nats: a keystroke farther from the space bar than this is not taken for it. */
const MAX_MIS_HIT_COST = 9;

/** The readings of `typedKey` as two words, with the space either omitted or typed as a letter. */
export function findSplits(
  model: ContextModel,
  typedKey: string,
  keystrokes: readonly Keystroke[],
  letterMap: LetterMap,
): Reading[] {
  const { lexicon } = model;
  const readings: Reading[] = [];
  for (let index = 1; index < typedKey.length; index += 1) {
    const first = lexicon.getEntry(typedKey.slice(0, index));
    if (!lexicon.isCorrectionTarget(first)) continue;

    const splits = [
      { secondKey: typedKey.slice(index), errorCost: ERROR_COSTS.missedSpace },
      { secondKey: typedKey.slice(index + 1), errorCost: getMisHitSpaceCost(keystrokes[index], letterMap) },
    ];
    for (const { secondKey, errorCost } of splits) {
      if (errorCost > MAX_MIS_HIT_COST) continue;
      const second = lexicon.getEntry(secondKey);
      if (!lexicon.isCorrectionTarget(second)) continue;
      const secondModel = new ContextModel(lexicon, appendWord(model.context, first.key));
      const languageCost = model.getCost(first) + secondModel.getCost(second);
      // Without an attested pair, the input is more often a compound or a name than two words.
      const isCorrectionTarget = secondModel.hasBigram(second);
      readings.push({
        entries: [first, second],
        languageCost,
        cost: languageCost + errorCost,
        isCorrectionTarget,
      });
    }
  }
  return readings;
}
