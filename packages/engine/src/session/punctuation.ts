import type { Language } from '../languages';
import { isWordJoiner } from '../text';

const SENTENCE_TERMINATORS = '.!?؟۔।';
const PAUSE_MARKS = ',;:…،؛';
const CLOSING_MARKS = ')]}”’»';
const OPENING_MARKS = '([{“‘„«¿¡';
const STRAIGHT_QUOTES = `"'`;
/** They open a quotation in English and French, and close one in German. */
const REVERSIBLE_QUOTES = '“‘«';

function isOneOf(marks: string, character: string): boolean {
  return character.length === 1 && marks.includes(character);
}

export function isSentenceTerminator(character: string, { rules }: Language): boolean {
  return isOneOf(SENTENCE_TERMINATORS + rules.questionMark, character);
}

/** A mark that directly follows a word. */
export function isTrailingPunctuation(character: string): boolean {
  return isOneOf(SENTENCE_TERMINATORS + PAUSE_MARKS + CLOSING_MARKS, character);
}

/** Whether `character` is a quotation mark that can also open, and here closes: " after ", or German “ after „. */
export function closesQuotation(character: string, textBefore: string): boolean {
  if (character === '“') return textBefore.lastIndexOf('„') > textBefore.lastIndexOf('“');
  if (character !== '"') return false;
  const index = textBefore.lastIndexOf('"');
  return index >= 0 && isWordStart(textBefore.slice(0, index)) && textBefore[index + 1] !== ' ';
}

/** Whether `character` is separated by a space from the word that ends `textBefore`. */
export function isSpacedPunctuation(character: string, textBefore: string, { rules }: Language): boolean {
  return (
    isOneOf(OPENING_MARKS + rules.spacedPunctuation, character) && !closesQuotation(character, textBefore)
  );
}

/** Whether the automatic space that ends `textBefore` is removed before `character`. */
export function removesAutomaticSpace(character: string, textBefore: string, language: Language): boolean {
  if (isWordJoiner(character) || closesQuotation(character, textBefore)) return true;
  return isTrailingPunctuation(character) && !isSpacedPunctuation(character, textBefore, language);
}

function trimMarks(text: string, marks: string): string {
  let end = text.length;
  while (isOneOf(marks, text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

export function trimOpeningMarks(text: string): string {
  return trimMarks(text, OPENING_MARKS + STRAIGHT_QUOTES);
}

export function trimClosingMarks(text: string): string {
  return trimMarks(text, CLOSING_MARKS + STRAIGHT_QUOTES + REVERSIBLE_QUOTES);
}

/** The text after the last whitespace. */
export function getLastToken(text: string): string {
  let start = text.length;
  while (start > 0 && text[start - 1].trim() !== '') start -= 1;
  return text.slice(start);
}

/** Whether a word that is inserted after `text` needs no space before it. */
export function isWordStart(text: string): boolean {
  return getLastToken(trimOpeningMarks(text)) === '';
}
