import type { Language } from '../languages';

const SENTENCE_TERMINATORS = '.!?؟۔।';
const PAUSE_MARKS = ',;:…،؛';
const CLOSING_MARKS = ')]}”’»';
const OPENING_MARKS = '([{“‘„«¿¡';
const STRAIGHT_QUOTES = `"'`;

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

/** Whether `character` is separated by a space from the word before it. */
export function isSpacedPunctuation(character: string, { rules }: Language): boolean {
  return isOneOf(OPENING_MARKS + rules.spacedPunctuation, character);
}

/** Whether an automatic space before `character` is removed. */
export function removesAutomaticSpace(character: string, language: Language): boolean {
  return isTrailingPunctuation(character) && !isSpacedPunctuation(character, language);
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
  return trimMarks(text, CLOSING_MARKS + STRAIGHT_QUOTES);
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
