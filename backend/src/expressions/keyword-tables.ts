import { removeDiacritics, type EmojiKeywordTable } from '@keyloom/contracts/keyword-search';
import { openPack } from '@keyloom/engine/pack';
import { readPackBytes, readPackManifest } from '@keyloom/language-packs/catalog';

/** The catalogue's own index covers English. */
const PACK_LANGUAGES = new Set(readPackManifest().flatMap(({ code }) => (code === 'en' ? [] : [code])));

const tablesByLanguage = new Map<string, EmojiKeywordTable>();

/** Copies the few thousand keywords out of the pack, so that its megabytes of words are not retained. */
function readKeywordTable(language: string): EmojiKeywordTable {
  const entries = openPack(readPackBytes(language))
    .findEmojiKeywords('', Infinity)
    .map(({ keyword, emoji }) => ({ keyword: removeDiacritics(keyword), emoji }));
  return {
    findEmojiKeywords(prefix, limit) {
      const foldedPrefix = removeDiacritics(prefix);
      return entries.filter(({ keyword }) => keyword.startsWith(foldedPrefix)).slice(0, limit);
    },
  };
}

/** Returns the CLDR emoji keywords of `language`, or undefined when it has no pack. */
export function findKeywordTable(language: string): EmojiKeywordTable | undefined {
  if (PACK_LANGUAGES.has(language) && !tablesByLanguage.has(language)) {
    tablesByLanguage.set(language, readKeywordTable(language));
  }
  return tablesByLanguage.get(language);
}
