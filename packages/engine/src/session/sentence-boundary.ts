import type { Language } from '../languages';
import { containsEmoji, getLastGrapheme, splitWords, startsWithWordCharacter, toLowerCase } from '../text';
import {
  getLastToken,
  isSentenceTerminator,
  isWordStart,
  trimClosingMarks,
  trimOpeningMarks,
} from './punctuation';

/** Initials such as "e.g." and "p.m.", and an ellipsis. */
const NON_FINAL_PERIOD_PATTERN = /(?:^|[.(])[^\d.]\.[^\d.]\.$|\.\.$/;
/** A day or a date, such as "3." or "24.12.". */
const ORDINAL_PATTERN = /^(?:\d\d?\.)+$/;

function endsWithTerminator(token: string, language: Language): boolean {
  return isSentenceTerminator(token.slice(-1), language);
}

/** The end of `text` that leaves a sentence as it is: whitespace, an emoji, an emoticon or closing marks. */
function getDecorationLength(text: string, language: Language): number {
  const trimmedText = trimClosingMarks(text.trimEnd());
  if (trimmedText !== text) return text.length - trimmedText.length;
  if (startsWithWordCharacter(text.slice(-1)) || endsWithTerminator(text, language)) return 0;
  const lastGrapheme = getLastGrapheme(text);
  if (containsEmoji(lastGrapheme)) return lastGrapheme.length;
  const token = getLastToken(text);
  return splitWords(token).length === 0 ? token.length : 0;
}

function trimDecorations(text: string, language: Language): string {
  const length = getDecorationLength(text, language);
  return length === 0 ? text : trimDecorations(text.slice(0, -length), language);
}

function endsSentence(line: string, language: Language): boolean {
  const token = getLastToken(line);
  if (!token.endsWith('.')) return endsWithTerminator(token, language);
  const { abbreviations, hasOrdinalPeriod } = language.rules;
  // At the start of a line, the number belongs to a list.
  if (hasOrdinalPeriod && token !== line && ORDINAL_PATTERN.test(token)) return false;
  const lastWord = toLowerCase(splitWords(token).pop() ?? '', language.code);
  return !NON_FINAL_PERIOD_PATTERN.test(token) && !abbreviations.includes(lastWord);
}

/** Whether a word that follows `textBefore` starts a sentence. */
export function isSentenceStart(textBefore: string, language: Language): boolean {
  if (!isWordStart(textBefore)) return false;
  const line = trimDecorations(
    trimOpeningMarks(textBefore.slice(textBefore.lastIndexOf('\n') + 1)),
    language,
  );
  return line === '' || endsSentence(line, language);
}
