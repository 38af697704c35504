import type { LanguagePack } from '@keyloom/engine/pack';
import { splitWords, toLowerCase } from '@keyloom/engine/text';

/** A digit of any script, an email address or handle, a link, or a bare domain name. */
const PRIVATE_DETAIL_PATTERN = /\p{N}|@|:\/\/|[a-z-]\.[a-z]{2}/iu;
const SENTENCE_END_PATTERN = /[.!?…\n؟۔।]/;
/** A capital after the first letter, as in a code made of letters. */
const CODE_PATTERN = /.\p{Lu}/u;
/** Matches "Baker", but not "I" or "I'm". */
const NAME_PATTERN = /^\p{Lu}\p{Ll}/u;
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
  const knownCounts = packs.map((pack) => words.filter(pack.hasWord).length);
  const bestCount = Math.max(...knownCounts);
  return 2 * bestCount >= words.length ? packs[knownCounts.indexOf(bestCount)] : undefined;
}

function isCode(word: string, pack: KnownWords): boolean {
  return !pack.hasWord(word) && (word.length > MAX_IMPORTED_WORD_LENGTH || CODE_PATTERN.test(word));
}

/** The words of a sentence before its first name or unknown word. */
function takeOrdinaryWords(words: string[], pack: KnownWords): string[] {
  const endIndex = words.findIndex(
    (word, index) => !pack.hasWord(word) || (index > 0 && NAME_PATTERN.test(word)),
  );
  return endIndex === -1 ? words : words.slice(0, endIndex);
}

function memoize<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}

/**
 * Returns a function that gives the sentences of an SMS that are safe to learn. The words around a number or an
 * address can be a street or an account's name, so such a message gives only its ordinary words up to the token
 * before that detail.
 */
export function createMessageParser(activePacks: readonly KnownWords[]): (message: string) => Phrase[] {
  // Messages repeat their tokens, and on Hermes a Unicode pattern or a pack lookup costs far more than a map's.
  const isPrivateDetail = memoize((token) => PRIVATE_DETAIL_PATTERN.test(token));
  const splitToken = memoize(splitNormalizedWords);
  const packs = activePacks.map((pack) => ({
    language: pack.language,
    hasWord: memoize((word) => pack.hasWord(word)),
  }));

  return (message) => {
    const tokens = message.split(' ');
    const detailIndex = tokens.findIndex(isPrivateDetail);
    const hasDetail = detailIndex !== -1;
    const text = hasDetail ? tokens.slice(0, Math.max(0, detailIndex - 1)).join(' ') : message;
    const sentences = text.split(SENTENCE_END_PATTERN).map((part) => part.split(' ').flatMap(splitToken));
    const pack = findPack(sentences.flat(), packs);
    if (!pack) return [];

    // A known word's capitals come from the pack, not from the start of a sentence or from shouting.
    const normalizeCase = (word: string): string =>
      pack.hasWord(word) ? toLowerCase(word, pack.language) : word;
    return sentences
      .map((words) => (hasDetail ? takeOrdinaryWords(words, pack) : words))
      .filter((words) => words.length > 0 && !words.some((word) => isCode(word, pack)))
      .map((words) => ({ language: pack.language, words: words.map(normalizeCase) }));
  };
}
