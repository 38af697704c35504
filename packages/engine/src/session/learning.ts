import { isLearnableWord, type CommittedWord } from '../prediction';
import { foldCase } from '../text';
import { getWordContext } from './cursor-context';
import type { Editor } from './editor';
import { splitElision, toPredictorWords } from './elision';

type FinishedWord = Pick<CommittedWord, 'word' | 'timeMs' | 'taps'> & { readonly textBefore: string };

function notifyVocabularyChanged(editor: Editor): void {
  editor.cachedPrediction = null;
  editor.options.onVocabularyChanged?.();
}

function isLearnable(editor: Editor, word: string): boolean {
  return editor.policy.allowsLearning && isLearnableWord(word);
}

export function announceWord(editor: Editor, word: string): void {
  if (editor.policy.allowsNarration) editor.options.onWordCommitted?.(word);
}

/** Returns what `unlearnWord` needs, or undefined when nothing was learned. */
export function learnWord(
  editor: Editor,
  { word, textBefore, timeMs, taps }: FinishedWord,
): CommittedWord | undefined {
  if (!isLearnable(editor, word)) return undefined;
  const { predictor, language } = editor.options;
  const context = getWordContext(textBefore, language);
  const committedWord = { context, word: toPredictorWords(word, language).join(' '), timeMs, taps };
  predictor.learnWord(committedWord);
  notifyVocabularyChanged(editor);
  return committedWord;
}

export function unlearnWord(editor: Editor, committedWord: CommittedWord | undefined): void {
  if (!committedWord) return;
  editor.options.predictor.unlearnWord(committedWord);
  notifyVocabularyChanged(editor);
}

/** Records that the user wants `word` as typed. */
export function acceptWord(editor: Editor, word: string, timeMs: number): void {
  editor.acceptedWords.add(foldCase(word));
  if (!isLearnable(editor, word)) return;
  const [, stem] = splitElision(word, editor.options.language);
  editor.options.predictor.acceptWord(stem || word, timeMs);
  notifyVocabularyChanged(editor);
}

export function forgetWord(editor: Editor, word: string): void {
  const [, stem] = splitElision(word, editor.options.language);
  editor.acceptedWords.delete(foldCase(word));
  editor.options.predictor.forgetWord(stem || word);
  const { lastAction } = editor;
  if (lastAction.type === 'swipe') {
    const [insertedWord, ...alternatives] = lastAction.candidates;
    const candidates = [insertedWord, ...alternatives.filter((alternative) => alternative !== word)];
    editor.lastAction = { ...lastAction, candidates };
  }
  notifyVocabularyChanged(editor);
}
