import type { LanguagePack } from '@keyloom/engine/pack';
import { splitWords, toLowerCase } from '@keyloom/engine/text';

/** A digit of any script, an email address or handle, a link, or a bare domain name. */
const PRIVATE_DETAIL_PATTERN = /\p{N}|@|:\/\/|[a-z-]\.[a-z]{2}/iu;
const SENTENCE_END_PATTERN = /[.!?…\n؟۔।]/;
/** A capital after the first letter, as in a code made of letters. */
const CODE_PATTERN = /.\p{Lu}/u;
/** A longer run of letters is more likely a token than a word. */
const MAX_IMPORTED_WORD_LENGTH = 30;

export type Phrase = { language: string; words: string[] };
export type KnownWords = Pick<LanguagePack, 'language' | 'hasWord'>;

function splitNormalizedWords(text: string): string[] {
  return splitWords(text.normalize().replaceAll('’', "'"));
}

/** The words of a contact's name, without the numbers and addresses that stand in for a missing name. */
export function extractNameWords(name: string): string[] {
  const tokens = name.split(/\s+/).filter((token) => !PRIVATE_DETAIL_PATTERN.test(token));
  return splitNormalizedWords(tokens.join(' ')).filter(
    (word) => word.length > 1 && word.length <= MAX_IMPORTED_WORD_LENGTH,
  );
}

/** The pack that knows the most of `words`, or undefined when none knows at least half of them. */
function findPack(words: readonly string[], packs: readonly KnownWords[]): KnownWords | undefined {
  const knownCounts = packs.map((pack) => words.filter((word) => pack.hasWord(word)).length);
  const bestCount = Math.max(...knownCounts);
  return 2 * bestCount >= words.length ? packs[knownCounts.indexOf(bestCount)] : undefined;
}

/**
 * The sentences of an SMS that are safe to learn. A message with a number or an address is skipped whole,
 * because the words around a number can be a street or an account's name.
 */
export function extractMessagePhrases(message: string, packs: readonly KnownWords[]): Phrase[] {
  if (PRIVATE_DETAIL_PATTERN.test(message)) return [];
  const sentences = message.split(SENTENCE_END_PATTERN).map(splitNormalizedWords);
  const pack = findPack(sentences.flat(), packs);
  if (!pack) return [];

  const isSafeWord = (word: string): boolean =>
    word.length <= MAX_IMPORTED_WORD_LENGTH && (!CODE_PATTERN.test(word) || pack.hasWord(word));
  // A known word's capitals come from the pack, not from the start of a sentence or from shouting.
  const normalizeCase = (word: string): string =>
    pack.hasWord(word) ? toLowerCase(word, pack.language) : word;
  return sentences
    .filter((words) => words.length > 0 && words.every(isSafeWord))
    .map((words) => ({ language: pack.language, words: words.map(normalizeCase) }));
}
