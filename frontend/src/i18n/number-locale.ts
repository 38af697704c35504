/**
 * The locale for numbers and dates in `language`. Phones default to Arabic-Indic digits for Arabic and Pashto, which
 * would mix with the Latin digits of the translations, the counters and the sign-in code.
 */
export function getNumberLocale(language: string): string {
  return `${language}-u-nu-latn`;
}
