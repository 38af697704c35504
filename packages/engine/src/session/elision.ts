import type { Language } from '../languages';

export function isElision(word: string, { rules }: Language): boolean {
  return rules.elisions.includes(word.toLowerCase());
}

/** Splits "l'hiver" into "l'" and "hiver". The prefix is empty when the word has no elision. */
export function splitElision(word: string, language: Language): [prefix: string, stem: string] {
  const prefix = word.slice(0, word.indexOf("'") + 1);
  return isElision(prefix, language) ? [prefix, word.slice(prefix.length)] : ['', word];
}

/** The words that the predictor knows `word` as. */
export function toPredictorWords(word: string, language: Language): string[] {
  return splitElision(word, language).filter(Boolean);
}

/** Removes the space after each elision in a predictor's phrase. */
export function joinElisions(phrase: string, language: Language): string {
  return phrase.replace(/(\S+') /g, (match, prefix: string) =>
    isElision(prefix, language) ? prefix : match,
  );
}
