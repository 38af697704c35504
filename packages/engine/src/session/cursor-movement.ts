import { getFirstGrapheme, getLastGrapheme } from '../text';
import type { Editor } from './editor';

export function moveCursorOver(editor: Editor, text: string): void {
  if (text) editor.mirror.sendEdit({ type: 'moveCursor', offset: text.length, expectedText: text });
}

/** Moves by whole graphemes. Where the text is unknown or selected, each step is the platform's arrow key. */
export function moveCursor(editor: Editor, characterCount: number): void {
  const direction = Math.sign(characterCount);
  for (let step = 0; step < Math.abs(characterCount); step += 1) {
    const { textBefore, selectedText, textAfter } = editor.mirror.text;
    const grapheme = direction > 0 ? getFirstGrapheme(textAfter) : getLastGrapheme(textBefore);
    const expectedText = selectedText ? '' : grapheme;
    editor.mirror.sendEdit({
      type: 'moveCursor',
      offset: direction * (expectedText.length || 1),
      expectedText,
    });
  }
  editor.resetInput();
}
