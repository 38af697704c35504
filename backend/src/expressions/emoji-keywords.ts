import { indexEmojiKeywords, type EmojiKeywordIndex } from '@keyloom/contracts/keyword-search';
import { openPack } from '@keyloom/engine/pack';
import { readPackBytes, readPackManifest } from '@keyloom/language-packs/catalog';

/** The catalogue's own index covers English. */
const PACK_LANGUAGES = new Set(readPackManifest().flatMap(({ code }) => (code === 'en' ? [] : [code])));

const indexesByLanguage = new Map<string, EmojiKeywordIndex>();

/** Copies the few thousand keywords out of the pack, so that its megabytes of words are not retained. */
function readEmojiKeywords(language: string): EmojiKeywordIndex {
  const pack = openPack(readPackBytes(language));
  const emojiByKeyword = new Map<string, readonly string[]>();
  for (const keyword of pack.listEmojiKeywords()) emojiByKeyword.set(keyword, pack.getEmoji(keyword));
  return indexEmojiKeywords({
    listEmojiKeywords: () => [...emojiByKeyword.keys()],
    getEmoji: (keyword) => emojiByKeyword.get(keyword) ?? [],
  });
}

/** Returns the CLDR emoji keywords of `language`, or undefined when it has no pack. */
export function findEmojiKeywords(language: string): EmojiKeywordIndex | undefined {
  if (PACK_LANGUAGES.has(language) && !indexesByLanguage.has(language)) {
    indexesByLanguage.set(language, readEmojiKeywords(language));
  }
  return indexesByLanguage.get(language);
}
