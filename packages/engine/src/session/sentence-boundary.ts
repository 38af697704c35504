import type { Language } from '../languages';
import { splitWords, toLowerCase } from '../text';
import {
  getLastToken,
  isSentenceTerminator,
  isWordStart,
  trimClosingMarks,
  trimOpeningMarks,
} from './punctuation';

/** Initials such as "e.g." and "p.m.", and an ellipsis. */
const NON_FINAL_PERIOD_PATTERN = /(?:^|[.(])[^\d.]\.[^\d.]\.$|\.\.$/;

function endsSentence(token: string, language: Language): boolean {
  const text = trimClosingMarks(token);
  if (!text.endsWith('.')) return isSentenceTerminator(text.slice(-1), language);
  const lastWord = toLowerCase(splitWords(text).pop() ?? '', language.code);
  return !NON_FINAL_PERIOD_PATTERN.test(text) && !language.rules.abbreviations.includes(lastWord);
}

/** Whether a word that follows `textBefore` starts a sentence. */
export function isSentenceStart(textBefore: string, language: Language): boolean {
  if (!isWordStart(textBefore)) return false;
  const line = trimOpeningMarks(textBefore.slice(textBefore.lastIndexOf('\n') + 1)).trimEnd();
  return line === '' || endsSentence(getLastToken(line), language);
}
