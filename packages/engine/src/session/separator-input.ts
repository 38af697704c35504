import { containsEmoji, getLastGrapheme, isWordJoiner, startsWithWordCharacter } from '../text';
import type { Editor, Replacement } from './editor';
import { announceWord, learnWord } from './learning';
import { trimClosingMarks } from './punctuation';
import { takeReplacedText } from './replaced-text';
import { getShortcutExpansion } from './shortcuts';
import { getLeadingSpace } from './word-insertion';
import { getCorrection, getTypedCharacters } from './word-prediction';

export const DOUBLE_SPACE_TIMEOUT_MS = 1100;

/** Inserts `separator` after the typed word, which is replaced by `correction` if there is one, and learned. */
export function finishWord(
  editor: Editor,
  separator: string,
  correction: string | null,
  timeMs: number,
): void {
  const { word, styledWordAfter, isAttached } = editor.getCursor();
  const touchPoints = word === '' ? undefined : (editor.touchPoints ?? undefined);
  const taps = { characters: getTypedCharacters(editor, word), geometry: editor.options.geometry };
  const { styledText: original, textBefore } = takeReplacedText(editor, correction);
  const result = correction === null ? original : editor.applyStyle(correction);
  // In a font style with one case, a correction of the case alone changes nothing.
  const replacement = result === original ? undefined : { original, result, correctedWord: word };

  if (replacement) editor.replaceText(original, result + separator, separator);
  else if (separator) editor.insertText(separator);

  const endsWithJoiner = isWordJoiner(word.slice(-1));
  const finalWord = correction ?? (endsWithJoiner ? word.slice(0, -1) : word);
  const isWholeWord = touchPoints !== undefined && !isAttached && styledWordAfter === '';
  const learnedWord = isWholeWord
    ? learnWord(editor, { word: finalWord, textBefore, timeMs, taps })
    : undefined;
  if (touchPoints) announceWord(editor, finalWord);

  editor.lastAction = { type: 'separator', separator, timeMs, replacement, learnedWord, touchPoints };
  editor.previousWord =
    isWholeWord && separator === ' ' && !endsWithJoiner
      ? { typedWord: word, styledText: `${result} `, textBefore, learnedWord }
      : null;
  editor.touchPoints = null;
}

export function expandShortcut(editor: Editor, replacement: Replacement, timeMs: number): void {
  editor.replaceText(replacement.original, `${replacement.result} `, ' ');
  announceWord(editor, replacement.result);
  editor.lastAction = { type: 'separator', separator: ' ', timeMs, replacement };
  editor.touchPoints = null;
}

function isDoubleSpace(editor: Editor, timeMs: number): boolean {
  const { lastAction, options, policy } = editor;
  if (!options.settings.doubleSpacePeriod || !policy.isProse) return false;
  if (lastAction.type !== 'separator' || lastAction.separator !== ' ') return false;
  const lastCharacter = getLastGrapheme(trimClosingMarks(editor.getCursor().textBefore.slice(0, -1)));
  const followsWord = startsWithWordCharacter(lastCharacter) || containsEmoji(lastCharacter);
  return followsWord && timeMs - lastAction.timeMs <= DOUBLE_SPACE_TIMEOUT_MS;
}

export function typeSpace(editor: Editor, timeMs: number): void {
  if (editor.lastAction.type === 'automaticSpace') {
    // The user's space confirms the one that is already there.
    editor.lastAction = { type: 'separator', separator: ' ', timeMs };
    return;
  }
  if (isDoubleSpace(editor, timeMs)) {
    editor.replaceText(' ', `${editor.options.language.rules.period} `, ' ');
    editor.lastAction = { type: 'doubleSpacePeriod' };
    return;
  }
  const expansion = getShortcutExpansion(editor);
  if (expansion) expandShortcut(editor, expansion, timeMs);
  else finishWord(editor, ' ', getCorrection(editor), timeMs);
}

export function pressEnter(editor: Editor, timeMs: number): void {
  const action = editor.traits.enterAction;
  finishWord(editor, action === 'newline' ? '\n' : '', getCorrection(editor), timeMs);
  if (action === 'newline') return;
  editor.resetInput();
  editor.mirror.sendEdit({ type: 'performAction', action });
}

/** Inserts an emoji, a snippet or a custom key's output exactly as given. */
export function insertLiteralText(editor: Editor, text: string, timeMs: number): void {
  if (text === '') return;
  const leadingSpace = editor.lastAction.type === 'swipe' ? getLeadingSpace(editor) : '';
  if (startsWithWordCharacter(text)) editor.insertText(leadingSpace + text);
  else finishWord(editor, text, null, timeMs);
  editor.resetInput();
}
