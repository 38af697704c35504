import { getStyledSuffix, toPlainText } from '../fonts';
import type { Language } from '../languages';
import type { WordContext } from '../prediction';
import { findWordSpans, isWordJoiner, splitGraphemes, startsWithWordCharacter } from '../text';
import { isElision, toPredictorWords } from './elision';
import type { FieldText } from './host-port';
import { getLastToken } from './punctuation';
import { isSentenceStart } from './sentence-boundary';

/** What the text around the cursor means for typing. Text is plain unless its name says that it is styled. */
export type CursorContext = {
  /** The end of the text before the cursor. */
  readonly textBefore: string;
  /** The word, or the part of one, directly before the cursor. */
  readonly word: string;
  readonly styledWord: string;
  /** The rest of that word, when the cursor is inside it. */
  readonly styledWordAfter: string;
  /** The text before `word`. */
  readonly textBeforeWord: string;
  /** Whether `word` is part of an address, a hashtag, a file name or a hyphenated compound. */
  readonly isAttached: boolean;
};

/** In UTF-16 code units: enough for a word and the two before it, in a font style. */
const WINDOW_LENGTH = 160;
const PREVIOUS_WORD_COUNT = 2;
/** A quotation mark inside a token stands for the gershayim of a Hebrew acronym. */
const ATTACHMENT_PATTERN = /[@#/\\_=]|[^.-][-.:+&]$|[^([{]"$/;

export function normalizeText(styledText: string): string {
  return toPlainText(styledText).replaceAll('’', "'");
}

/** A trailing joiner, as in "don'", counts as part of an unfinished word. */
function getTrailingWord(text: string): string {
  const span = findWordSpans(text).pop();
  if (!span) return '';
  const rest = text.slice(span.end);
  return rest === '' || isWordJoiner(rest) ? span.word + rest : '';
}

function getLeadingWord(styledText: string): string {
  const graphemes = splitGraphemes(styledText.slice(0, WINDOW_LENGTH));
  const end = graphemes.findIndex((grapheme, index) => {
    const letter = isWordJoiner(grapheme) ? (graphemes[index + 1] ?? '') : grapheme;
    return !startsWithWordCharacter(toPlainText(letter));
  });
  return (end < 0 ? graphemes : graphemes.slice(0, end)).join('');
}

export function getCursorContext(field: FieldText): CursorContext {
  const styledTextBefore = field.textBefore.slice(-WINDOW_LENGTH);
  const textBefore = normalizeText(styledTextBefore);
  const word = field.selectedText ? '' : getTrailingWord(getLastToken(textBefore));
  const textBeforeWord = textBefore.slice(0, textBefore.length - word.length);
  return {
    textBefore,
    word,
    styledWord: word && getStyledSuffix(styledTextBefore, word.length),
    styledWordAfter: word && getLeadingWord(field.textAfter),
    textBeforeWord,
    isAttached: ATTACHMENT_PATTERN.test(getLastToken(textBeforeWord)),
  };
}

/** The predictor's context for a word that follows `textBefore`. */
export function getWordContext(textBefore: string, language: Language): WordContext {
  const spans = findWordSpans(textBefore).slice(-PREVIOUS_WORD_COUNT);
  const previousWords: string[] = [];
  let startsSentence = isSentenceStart(textBefore, language);
  for (const { word, start, end } of spans.reverse()) {
    if (startsSentence) break;
    const isBareElision = textBefore[end] === "'" && isElision(`${word}'`, language);
    previousWords.unshift(...(isBareElision ? [`${word}'`] : toPredictorWords(word, language)));
    startsSentence = isSentenceStart(textBefore.slice(0, start), language);
  }
  return { previousWords, startsSentence };
}

export function appendToContext(context: WordContext, word: string): WordContext {
  return word ? { ...context, previousWords: [...context.previousWords, word] } : context;
}
