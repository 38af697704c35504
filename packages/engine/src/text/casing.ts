type LetterPair = readonly [lowerCase: string, upperCase: string];

/** Letters whose case mapping differs from Unicode's default, by language code. */
const CASE_EXCEPTIONS: Readonly<Record<string, readonly LetterPair[]>> = {
  tr: [
    ['i', 'İ'],
    ['ı', 'I'],
  ],
};

/** Two letters that take the initial capital together, as in Dutch "IJs". */
const INITIAL_DIGRAPHS: Readonly<Record<string, string>> = { nl: 'ij' };
/** Greek words in capitals have no accent. */
const ALL_CAPITALS_DROPPED_MARKS: Readonly<Record<string, string>> = { el: '\u0301' };

/** Converts by the language's rules, whatever the device's locale. */
export function toUpperCase(text: string, languageCode: string): string {
  let result = text;
  for (const [lower, upper] of CASE_EXCEPTIONS[languageCode] ?? []) result = result.replaceAll(lower, upper);
  return result.toUpperCase();
}

/** Converts by the language's rules, whatever the device's locale. */
export function toLowerCase(text: string, languageCode: string): string {
  let result = text;
  for (const [lower, upper] of CASE_EXCEPTIONS[languageCode] ?? []) result = result.replaceAll(upper, lower);
  return result.toLowerCase();
}

/** A whole word in capitals. */
export function toAllCapitals(word: string, languageCode: string): string {
  const capitals = toUpperCase(word, languageCode);
  const mark = ALL_CAPITALS_DROPPED_MARKS[languageCode];
  return mark ? capitals.normalize('NFD').replaceAll(mark, '').normalize('NFC') : capitals;
}

export function capitalize(word: string, languageCode: string): string {
  const digraph = INITIAL_DIGRAPHS[languageCode];
  const [firstLetter = ''] = digraph && word.startsWith(digraph) ? [digraph] : word;
  return toUpperCase(firstLetter, languageCode) + word.slice(firstLetter.length);
}
