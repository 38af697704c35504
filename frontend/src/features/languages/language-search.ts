import { type Language, LANGUAGES } from '@keyloom/engine/languages';
import { foldForSearch } from '@keyloom/engine/text';

// Older and macrolanguage codes that phones still report.
const LOCALE_ALIASES: Record<string, string> = { in: 'id', iw: 'he', no: 'nb', nn: 'nb', tl: 'fil' };

const ALTERNATIVE_NAMES: Record<string, string> = {
  es: 'Castellano',
  fa: 'Farsi',
  fil: 'Tagalog',
  ps: 'Pushto Pakhto',
  'sr-Latn': 'Српски',
};

/**
 * The languages whose translated, native or English name contains each word of `query`, ignoring case and accents.
 * Names that start with the query come first, and each group is in the alphabetical order of `locale`.
 */
export function searchLanguages(
  query: string,
  getLanguageName: (code: string) => string,
  locale: string,
): Language[] {
  const queryWords = foldForSearch(query).trim().split(/\s+/);
  const collator = new Intl.Collator(locale);
  return LANGUAGES.map((language) => {
    const { code, nativeName, englishName } = language;
    const name = getLanguageName(code);
    const searchText = foldForSearch(
      ` ${name} ${nativeName} ${englishName} ${ALTERNATIVE_NAMES[code] ?? ''}`,
    );
    return { language, name, searchText, rank: searchText.includes(` ${queryWords[0]}`) ? 0 : 1 };
  })
    .filter(({ searchText }) => queryWords.every((word) => searchText.includes(word)))
    .sort((first, second) => first.rank - second.rank || collator.compare(first.name, second.name))
    .map(({ language }) => language);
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
