import { type Language, LANGUAGES } from '@keyloom/engine/languages';
import { foldForSearch } from '@keyloom/engine/text';

// Older and macrolanguage codes that phones still report.
const LOCALE_ALIASES: Record<string, string> = { in: 'id', iw: 'he', no: 'nb', nn: 'nb', tl: 'fil' };

/** Languages whose native or English name contains `query`, ignoring case and accents, by English name. */
export function searchLanguages(query: string): Language[] {
  const foldedQuery = foldForSearch(query.trim());
  return LANGUAGES.filter(({ nativeName, englishName }) =>
    [nativeName, englishName].some((name) => foldForSearch(name).includes(foldedQuery)),
  ).sort((first, second) => first.englishName.localeCompare(second.englishName));
}

/** The supported languages among the phone's BCP 47 `locales`, in the phone's order. */
export function findPhoneLanguages(locales: readonly string[]): Language[] {
  const subtags = locales
    .map((locale) => locale.split('-')[0])
    .map((subtag) => LOCALE_ALIASES[subtag] ?? subtag);
  return [...new Set(subtags)].flatMap((subtag) =>
    LANGUAGES.filter(({ code }) => code.split('-')[0] === subtag),
  );
}
