import { typeCharacter } from './character-input';
import { moveCursor } from './cursor-movement';
import { deleteWords, pressBackspace } from './deletion';
import type { Editor } from './editor';
import { forgetWord } from './learning';
import { trimOpeningMarks } from './punctuation';
import { insertLiteralText, pressEnter, typeSpace } from './separator-input';
import type { InputEvent } from './session-types';
import { selectSuggestion } from './suggestion-selection';
import { commitSwipe } from './swipe-input';

type CharacterEvent = Extract<InputEvent, { type: 'character' }>;

function pressCharacterKey(
  editor: Editor,
  { text, shiftedText = text, point }: CharacterEvent,
  timeMs: number,
): void {
  editor.shiftKey.applyChord();
  const output = editor.getShiftState() === 'off' ? text : shiftedText;
  typeCharacter(editor, output, point, timeMs);
  editor.isAfterBackspace = false;
  editor.layerSwitch.recordCharacter(output);
  // Shift waits for the letter after an opening quote or bracket.
  if (trimOpeningMarks(output) !== '') editor.shiftKey.consume();
}

function handleEdit(editor: Editor, event: InputEvent, timeMs: number): void {
  switch (event.type) {
    case 'text':
      insertLiteralText(editor, event.text, timeMs);
      return editor.layerSwitch.recordCharacter(event.text);
    case 'space':
      typeSpace(editor, timeMs);
      return editor.layerSwitch.recordCharacter(' ');
    case 'enter':
      pressEnter(editor, timeMs);
      return editor.layerSwitch.recordCharacter('\n');
    case 'backspace':
      return pressBackspace(editor, timeMs);
    case 'deleteWords':
      return deleteWords(editor, event.wordCount);
    case 'moveCursor':
      return moveCursor(editor, event.characterCount);
    case 'swipe':
      return commitSwipe(editor, event.points, timeMs);
    case 'selectSuggestion':
      return selectSuggestion(editor, event.suggestion, timeMs);
  }
}

export function handleEvent(editor: Editor, event: InputEvent, timeMs: number): void {
  switch (event.type) {
    case 'character':
      return pressCharacterKey(editor, event, timeMs);
    case 'shift':
      return editor.shiftKey.press(editor.getShiftState(), timeMs);
    case 'shiftRelease':
      return editor.shiftKey.release();
    case 'layer':
      return editor.layerSwitch.press(event.layer);
    case 'layerRelease':
      return editor.layerSwitch.release();
    case 'forgetSuggestion':
      return forgetWord(editor, event.suggestion.text);
    case 'swipeProgress':
    case 'swipeCancel':
      return;
    default:
      handleEdit(editor, event, timeMs);
      editor.shownWords = [];
      editor.isAfterBackspace = event.type === 'backspace';
      editor.shiftKey.consume();
  }
}
