import { containsEmoji } from '@keyloom/engine/text';
import type { EmojiAnnotation } from '../sources/cldr';
import type { Vocabulary } from '../vocabulary/build-vocabulary';
import { addWeight, sortByWeight, type Distribution } from '../vocabulary/distribution';
import type { Tokenizer } from '../vocabulary/tokenizer';
import type { LanguageInputs } from './language-inputs';
import { POPULAR_EMOJI } from './popular-emoji';

const MAXIMUM_EMOJI_COUNT = 24;
/** A word scores its share of the name or keyword that contains it, so "pizza" ranks 🍕 above all others. */
const NAME_SCORE = 3;
const KEYWORD_SCORE = 1;
const POPULARITY_SCORE = 2.2;
/** Breaks ties in favour of Unicode's display order. */
const ORDER_PENALTY = 1e-5;
/** Words this frequent ("with", "you") suggest an emoji only as its whole name or as a preferred keyword. */
const FUNCTION_WORD_PROBABILITY = 1e-3;
/** The strip suggests emoji for every word typed, so a common word needs a name or a popular emoji's keyword. */
const COMMON_WORD_PROBABILITY = 1e-4;
const COMMON_WORD_MINIMUM_SCORE = 2.4;
/** Ranks 🤷 before its gendered variants. */
const SEQUENCE_PENALTY = 1;
const PHRASE_SEPARATOR = '_';
const EXCLUDED_EMOJI = new Set(['🖕']);

function getPopularity(emoji: string): number {
  const index = POPULAR_EMOJI.indexOf(emoji);
  return index < 0 ? 0 : 1 - index / (4 * POPULAR_EMOJI.length);
}

function scoreKeywords(
  annotation: EmojiAnnotation,
  tokenizer: Tokenizer,
  vocabulary: Vocabulary,
): Distribution {
  const scores: Distribution = new Map();
  for (const keyword of annotation.keywords) {
    const keys = tokenizer.splitWords(tokenizer.getKey(keyword));
    for (const key of keys) scores.set(key, Math.max(scores.get(key) ?? 0, KEYWORD_SCORE / keys.length));
  }
  const nameKeys = tokenizer.splitWords(tokenizer.getKey(annotation.name));
  for (const key of new Set(nameKeys)) addWeight(scores, key, NAME_SCORE / nameKeys.length);

  for (const key of scores.keys()) {
    const word = vocabulary.get(key);
    const isWholeName = nameKeys.length === 1 && nameKeys[0] === key;
    const isFunctionWord = key.length === 1 || Number(word?.probability) >= FUNCTION_WORD_PROBABILITY;
    if (!word || word.isOffensive || (isFunctionWord && !isWholeName)) scores.delete(key);
  }
  return scores;
}

/** Emoji by lower-case keyword, best first. */
export function buildEmojiTable(
  inputs: LanguageInputs,
  tokenizer: Tokenizer,
  vocabulary: Vocabulary,
): Map<string, string[]> {
  const scoresByKey = new Map<string, Distribution>();
  inputs.emojiAnnotations.forEach((annotation, index) => {
    if (EXCLUDED_EMOJI.has(annotation.emoji)) return;
    const penalty = ORDER_PENALTY * index + (annotation.emoji.includes('\u200d') ? SEQUENCE_PENALTY : 0);
    const emojiScore = POPULARITY_SCORE * getPopularity(annotation.emoji) - penalty;
    for (const [key, score] of scoreKeywords(annotation, tokenizer, vocabulary)) {
      scoresByKey.set(key, (scoresByKey.get(key) ?? new Map()).set(annotation.emoji, score + emojiScore));
    }
  });

  const table = new Map<string, string[]>();
  for (const [key, scores] of scoresByKey) {
    const rankedEmoji = sortByWeight(scores);
    const isCommonWord = Number(vocabulary.get(key)?.probability) >= COMMON_WORD_PROBABILITY;
    if (isCommonWord && rankedEmoji[0][1] < COMMON_WORD_MINIMUM_SCORE) continue;
    table.set(
      key,
      rankedEmoji.map(([emoji]) => emoji),
    );
  }
  for (const line of inputs.preferredEmoji) {
    const tokens = tokenizer.getKey(line).split(' ');
    const preferredEmoji = tokens.filter(containsEmoji);
    for (const token of tokens.filter((other) => !preferredEmoji.includes(other))) {
      const words = tokenizer.splitWords(token.replace(PHRASE_SEPARATOR, ' '));
      const key = words.filter((word) => !tokenizer.isElision(word)).join(' ');
      table.set(key, [...new Set([...preferredEmoji, ...(table.get(key) ?? [])])]);
    }
  }
  return new Map([...table].map(([key, emoji]) => [key, emoji.slice(0, MAXIMUM_EMOJI_COUNT)]));
}
