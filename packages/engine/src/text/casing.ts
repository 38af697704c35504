type LetterPair = readonly [lowerCase: string, upperCase: string];

/** Letters whose case mapping differs from Unicode's default, by language code. */
const CASE_EXCEPTIONS: Readonly<Record<string, readonly LetterPair[]>> = {
  tr: [
    ['i', 'İ'],
    ['ı', 'I'],
  ],
};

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

export function capitalize(word: string, languageCode: string): string {
  const [firstLetter = ''] = word;
  return toUpperCase(firstLetter, languageCode) + word.slice(firstLetter.length);
}
