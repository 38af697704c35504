import type { Editor } from './editor';
import { unlearnWord } from './learning';
import { predictCurrentWord } from './word-prediction';

export type ReplacedText = {
  readonly styledText: string;
  /** The plain text before `styledText`. */
  readonly textBefore: string;
};

/**
 * What `candidate` replaces before the cursor: the typed word, or for a joined word the previous word and its
 * space too. The previous word is then unlearned.
 */
export function takeReplacedText(editor: Editor, candidate: string | null): ReplacedText {
  const { word, styledWord, textBeforeWord } = editor.getCursor();
  const { previousWord } = editor;
  if (
    !previousWord ||
    word === '' ||
    candidate === null ||
    candidate !== predictCurrentWord(editor).joinedWord
  ) {
    return { styledText: styledWord, textBefore: textBeforeWord };
  }
  unlearnWord(editor, previousWord.learnedWord);
  return { styledText: previousWord.styledText + styledWord, textBefore: previousWord.textBefore };
}
