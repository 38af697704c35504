import { getCasing, type LetterMap } from '../correction';
import { appendWord, getPreviousKey, isFirstWord, type Lexicon, type WordContext } from '../model';
import { NO_NODE } from '../trie';
import type { CommittedWord, TypedCharacter } from './predictor-types';

/** Longer input is not a word: it is neither decoded nor learned. */
export const MAX_WORD_LENGTH = 48;
/** In key sizes. A touch farther from the committed letter's key was a spelling error, not an offset. */
const MAX_SAMPLE_DISTANCE = 0.9;

const LETTER_PATTERN = /\p{L}/u;

export function isLearnableWord(text: string): boolean {
  return text.length <= MAX_WORD_LENGTH && LETTER_PATTERN.test(text);
}

/** The casing under which a word is stored. Capitals that come from its position or from caps lock are dropped. */
export function getStoredText(lexicon: Lexicon, text: string, hasAutomaticCapital: boolean): string {
  const entry = lexicon.getEntry(lexicon.toKey(text));
  const casing = getCasing(text, lexicon.pack.language);
  const isCasingIncidental =
    (casing === 'capitalized' && hasAutomaticCapital) ||
    (casing === 'upper' && entry.learnedWord !== undefined);
  return entry.node !== NO_NODE || isCasingIncidental ? lexicon.getText(entry) : text.normalize('NFC');
}

function countWord(
  lexicon: Lexicon,
  context: WordContext,
  text: string,
  timeMs: number,
  increment: 1 | -1,
): void {
  const { vocabulary } = lexicon;
  const storedText = getStoredText(lexicon, text, isFirstWord(context));
  if (increment > 0) vocabulary.addUse(storedText, timeMs);
  else vocabulary.removeUse(storedText);
  const previousKey = getPreviousKey(lexicon, context, 1);
  if (previousKey !== undefined && isLearnableWord(previousKey)) {
    vocabulary.addBigramCount(previousKey, lexicon.toKey(text), increment);
  }
}

/** Adds one use of each word and pair of `committedWord`, or with an `increment` of -1 removes it. */
export function countWords(lexicon: Lexicon, committedWord: CommittedWord, increment: 1 | -1): void {
  let { context } = committedWord;
  for (const text of committedWord.word.split(' ')) {
    if (isLearnableWord(text)) countWord(lexicon, context, text, committedWord.timeMs, increment);
    context = appendWord(context, text);
  }
}

/** Records how far each touch was from the key of the letter that it became. */
export function countTouches(
  lexicon: Lexicon,
  letterMap: LetterMap,
  word: string,
  characters: readonly TypedCharacter[],
  increment: 1 | -1,
): void {
  const wordKey = lexicon.toKey(word);
  if (wordKey.length !== characters.length) return;
  characters.forEach(({ point }, index) => {
    const { key, position } = letterMap.getInfo(wordKey[index]);
    if (!point || !key || !position) return;
    const touch = letterMap.toKeyUnits(point);
    const deltaX = touch.x - position.x;
    const deltaY = touch.y - position.y;
    if (!(Math.hypot(deltaX, deltaY) <= MAX_SAMPLE_DISTANCE)) return;
    lexicon.vocabulary.addTouchSamples({
      letter: key.letter,
      sampleCount: increment,
      sumX: increment * deltaX,
      sumY: increment * deltaY,
    });
  });
}
