import { toPlainText } from '../fonts';
import {
  containsEmoji,
  getLastGrapheme,
  isWordJoiner,
  splitGraphemes,
  startsWithWordCharacter,
} from '../text';
import { OTHER_ACTION, type Editor, type Replacement, type SeparatorAction } from './editor';
import { acceptWord, unlearnWord } from './learning';
import { deleteSwipedWord } from './swipe-input';

/** In UTF-16 code units. It bounds the work in a long field; a longer word takes several deletions. */
const WINDOW_LENGTH_PER_WORD = 256;

type GraphemeKind = 'space' | 'word' | 'emoji' | 'symbol';

/** An emoji, a styled letter or a decomposed "é" goes whole. Any other mark, such as a Hindi vowel sign, goes alone. */
function getBackspaceText(textBefore: string): string {
  const grapheme = getLastGrapheme(textBefore);
  const isIndivisible =
    grapheme === '\r\n' ||
    grapheme.normalize('NFC').length === 1 ||
    containsEmoji(grapheme) ||
    toPlainText(grapheme) !== grapheme;
  return isIndivisible ? grapheme : ([...grapheme].pop() ?? '');
}

function deleteCharacter(editor: Editor): void {
  const { textBefore, selectedText } = editor.mirror.text;
  const wasInWord = editor.getCursor().word !== '';
  const text = selectedText ? '' : getBackspaceText(textBefore);
  // The start of the known text may be the middle of an emoji, which only the platform can delete whole.
  editor.mirror.sendEdit({ type: 'delete', expectedText: text === textBefore ? '' : text });
  editor.touchPoints = wasInWord ? (editor.touchPoints ?? []) : null;
  editor.lastAction = OTHER_ACTION;
}

/** Restores the typed text. Punctuation stays, and whitespace goes so that the word can be continued. */
function undoReplacement(
  editor: Editor,
  { separator }: SeparatorAction,
  replacement: Replacement,
  timeMs: number,
): void {
  const { original, result, correctedWord } = replacement;
  editor.replaceText(result + separator, original + separator.trim());
  if (correctedWord !== null) acceptWord(editor, correctedWord, timeMs);
  editor.lastAction = correctedWord === null ? { type: 'shortcutUndo' } : OTHER_ACTION;
}

function deleteSeparator(editor: Editor, action: SeparatorAction, timeMs: number): void {
  unlearnWord(editor, action.learnedWord);
  if (action.replacement) undoReplacement(editor, action, action.replacement, timeMs);
  else deleteCharacter(editor);
  editor.touchPoints = action.touchPoints ?? null;
}

export function pressBackspace(editor: Editor, timeMs: number): void {
  const { lastAction } = editor;
  if (editor.getCursor().word === '') editor.previousWord = null;
  switch (lastAction.type) {
    case 'separator':
      return deleteSeparator(editor, lastAction, timeMs);
    case 'swipe':
      return deleteSwipedWord(editor, lastAction);
    case 'doubleSpacePeriod':
      editor.replaceText(`${editor.options.language.rules.period} `, ' ');
      return editor.resetInput();
    default:
      return deleteCharacter(editor);
  }
}

function getGraphemeKind(grapheme: string): GraphemeKind {
  if (grapheme.trim() === '') return 'space';
  if (startsWithWordCharacter(toPlainText(grapheme)) || isWordJoiner(grapheme)) return 'word';
  return containsEmoji(grapheme) ? 'emoji' : 'symbol';
}

/** The end of `text` that holds `wordCount` words, each with the punctuation and spaces after it. An emoji is a word. */
export function getTrailingWords(text: string, wordCount: number): string {
  const windowLength = wordCount * WINDOW_LENGTH_PER_WORD;
  // The window may start inside a grapheme.
  const graphemes = splitGraphemes(text.slice(-windowLength)).slice(text.length > windowLength ? 1 : 0);
  let start = graphemes.length;
  const skipKind = (kind: GraphemeKind, maxCount = Infinity): number => {
    const end = start;
    while (start > 0 && end - start < maxCount && getGraphemeKind(graphemes[start - 1]) === kind) start -= 1;
    return end - start;
  };
  for (let count = 0; count < wordCount && start > 0; count += 1) {
    skipKind('space');
    skipKind('symbol');
    if (skipKind('word') === 0) skipKind('emoji', 1);
  }
  return graphemes.slice(start).join('');
}

export function deleteWords(editor: Editor, wordCount: number): void {
  if (wordCount < 1) return;
  const { textBefore, selectedText } = editor.mirror.text;
  editor.mirror.sendEdit({
    type: 'delete',
    expectedText: selectedText ? '' : getTrailingWords(textBefore, wordCount),
  });
  editor.resetInput();
}
