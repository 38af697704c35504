import { addWeight, type Distribution } from './distribution';
import type { Tokenizer } from './tokenizer';

/** Unicode case folding differs from lower case in these letters. */
function foldSpelling(key: string): string {
  return key.replaceAll('ß', 'ss').replaceAll('ς', 'σ');
}

/**
 * Undoes case folding: "strasse" becomes "straße", and "τησ" becomes "της". A folded word's frequency is divided
 * among its spellings in proportion to `reference`, which comes from sources that are not folded.
 */
export function restoreFoldedSpellings(frequencies: Distribution, reference: Distribution): Distribution {
  const spellingsByFold = new Map<string, string[]>();
  const weightsByFold: Distribution = new Map();
  for (const [key, weight] of reference) {
    const fold = foldSpelling(key);
    if (key.endsWith('σ') || !/ss|σ/.test(fold)) continue;
    spellingsByFold.set(fold, [...(spellingsByFold.get(fold) ?? []), key]);
    addWeight(weightsByFold, fold, weight);
  }

  const restored: Distribution = new Map();
  for (const [fold, frequency] of frequencies) {
    const spellings = spellingsByFold.get(fold);
    if (!spellings) addWeight(restored, fold.replace(/σ$/, 'ς'), frequency);
    for (const spelling of spellings ?? []) {
      addWeight(
        restored,
        spelling,
        (frequency * Number(reference.get(spelling))) / Number(weightsByFold.get(fold)),
      );
    }
  }
  return restored;
}

/** Frequency lists count the elision "l'" as "l", and do not split longer ones such as "dell'anno". */
export function restoreElisions(frequencies: Distribution, tokenizer: Tokenizer): Distribution {
  const restored: Distribution = new Map();
  for (const [key, frequency] of frequencies) {
    // Italian "un" is an article as well as the elided "un'".
    const isBareElision = tokenizer.isElision(`${key}'`) && key !== 'un';
    for (const part of tokenizer.splitElision(isBareElision ? `${key}'` : key))
      addWeight(restored, part, frequency);
  }
  return restored;
}
