import { toPlainText } from '../fonts';
import type { SwipePoint } from '../geometry';
import { foldCase, startsWithWordCharacter } from '../text';
import { getWordContext } from './cursor-context';
import type { Editor, SwipeAction } from './editor';
import { announceWord, learnWord, unlearnWord } from './learning';
import { finishWord } from './separator-input';
import { getLeadingSpace } from './word-insertion';
import { getCorrection } from './word-prediction';

function getRejectedWords({ lastAction }: Editor): readonly string[] {
  return lastAction.type === 'swipeDeletion' ? lastAction.rejectedWords : [];
}

/** The path's words in the casing that they would be inserted in. Words that were just deleted come last. */
export function decodeSwipe(editor: Editor, points: readonly SwipePoint[]): string[] {
  const { predictor, language, geometry, settings } = editor.options;
  if (!settings.swipe || !editor.policy.allowsSwipe || points.length === 0) return [];
  const textBefore = editor.getCursor().textBefore + getLeadingSpace(editor);
  const rejectedWords = getRejectedWords(editor);
  const getRejectionIndex = (word: string): number => rejectedWords.lastIndexOf(foldCase(word));
  return predictor
    .decodeSwipe({ context: getWordContext(textBefore, language), points, geometry })
    .map((word, rank) => ({ word: editor.applyShift(word, textBefore), rank }))
    .sort(
      (first, second) =>
        getRejectionIndex(first.word) - getRejectionIndex(second.word) || first.rank - second.rank,
    )
    .map(({ word }) => word);
}

/** Records `candidates[0]`, which the field now has before the cursor. */
function recordSwipedWord(
  editor: Editor,
  candidates: readonly string[],
  rejectedWords: readonly string[],
  timeMs: number,
): void {
  const [word] = candidates;
  const textBefore = editor.getCursor().textBefore.slice(0, -word.length);
  const learnedWord = learnWord(editor, { word, textBefore, timeMs });
  announceWord(editor, word);
  editor.lastAction = {
    type: 'swipe',
    styledWord: editor.applyStyle(word),
    candidates,
    rejectedWords,
    learnedWord,
  };
  editor.touchPoints = null;
}

export function commitSwipe(editor: Editor, points: readonly SwipePoint[], timeMs: number): void {
  const candidates = decodeSwipe(editor, points);
  if (candidates.length === 0) return;
  const rejectedWords = getRejectedWords(editor);

  if (getLeadingSpace(editor)) finishWord(editor, ' ', getCorrection(editor), timeMs);
  if (editor.policy.isProse && startsWithWordCharacter(toPlainText(editor.mirror.text.textAfter))) {
    editor.insertText(' ');
    editor.mirror.sendEdit({ type: 'moveCursor', offset: -1, expectedText: ' ' });
  }
  editor.insertText(editor.applyStyle(candidates[0]));
  recordSwipedWord(editor, candidates, rejectedWords, timeMs);
}

export function replaceSwipedWord(editor: Editor, swipe: SwipeAction, word: string, timeMs: number): void {
  unlearnWord(editor, swipe.learnedWord);
  editor.replaceText(swipe.styledWord, editor.applyStyle(word));
  const candidates = [word, ...swipe.candidates.filter((candidate) => candidate !== word)];
  recordSwipedWord(editor, candidates, swipe.rejectedWords, timeMs);
}

export function deleteSwipedWord(editor: Editor, swipe: SwipeAction): void {
  editor.mirror.sendEdit({ type: 'delete', expectedText: swipe.styledWord });
  unlearnWord(editor, swipe.learnedWord);
  editor.lastAction = {
    type: 'swipeDeletion',
    rejectedWords: [...swipe.rejectedWords, foldCase(swipe.candidates[0])],
  };
}
