import type { Editor } from './editor';
import { isElision } from './elision';
import { isWordStart } from './punctuation';

/** Marks that join the next word to the text before them. */
const JOINING_MARK_PATTERN = /[-/@#_]$/;

/** The space that a whole word needs before it when it is inserted at the cursor, or an empty string. */
export function getLeadingSpace(editor: Editor): string {
  const { textBefore, word } = editor.getCursor();
  const isJoined = JOINING_MARK_PATTERN.test(textBefore) || isElision(word, editor.options.language);
  return editor.policy.isProse && !isJoined && !isWordStart(textBefore) ? ' ' : '';
}
