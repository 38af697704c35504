import { splitGraphemes } from '../text';
import type { EditOperation, FieldText } from './host-port';

function replaceBeforeCursor(field: FieldText, deletedLength: number, text: string): FieldText {
  const textBefore = field.textBefore.slice(0, field.textBefore.length - deletedLength) + text;
  return { textBefore, selectedText: '', textAfter: field.textAfter };
}

function isExpectationMet(field: FieldText, expectedText: string): boolean {
  return field.selectedText === '' && field.textBefore.endsWith(expectedText);
}

function applyPlatformBackspace(field: FieldText): FieldText {
  const deletedText = field.selectedText ? '' : (splitGraphemes(field.textBefore).pop() ?? '');
  return replaceBeforeCursor(field, deletedText.length, '');
}

function moveCursor({ textBefore, selectedText, textAfter }: FieldText, offset: number): FieldText {
  const text = textBefore + selectedText + textAfter;
  const distance = selectedText ? (offset > 0 ? selectedText.length : 0) : offset;
  const cursorIndex = Math.max(0, textBefore.length + distance);
  return { textBefore: text.slice(0, cursorIndex), selectedText: '', textAfter: text.slice(cursorIndex) };
}

/** The reference semantics of an edit. The text mirror uses it, and every host behaves the same way. */
export function applyEdit(field: FieldText, edit: EditOperation): FieldText {
  switch (edit.type) {
    case 'insert':
      return replaceBeforeCursor(field, 0, edit.text);
    case 'replace':
      if (isExpectationMet(field, edit.expectedText)) {
        return replaceBeforeCursor(field, edit.expectedText.length, edit.text);
      }
      return edit.fallbackText ? replaceBeforeCursor(field, 0, edit.fallbackText) : field;
    case 'delete':
      return edit.expectedText && isExpectationMet(field, edit.expectedText)
        ? replaceBeforeCursor(field, edit.expectedText.length, '')
        : applyPlatformBackspace(field);
    case 'moveCursor':
      return moveCursor(field, edit.offset);
    case 'performAction':
      return field;
  }
}
