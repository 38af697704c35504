import { getFirstGrapheme, getLastGrapheme } from '../text';
import type { EditOperation, FieldText } from './host-port';

function replaceBeforeCursor(field: FieldText, deletedLength: number, text: string): FieldText {
  const textBefore = field.textBefore.slice(0, field.textBefore.length - deletedLength) + text;
  return { textBefore, selectedText: '', textAfter: field.textAfter };
}

function isExpectationMet(field: FieldText, expectedText: string): boolean {
  return field.selectedText === '' && field.textBefore.endsWith(expectedText);
}

function applyPlatformBackspace(field: FieldText): FieldText {
  const deletedText = field.selectedText ? '' : getLastGrapheme(field.textBefore);
  return replaceBeforeCursor(field, deletedText.length, '');
}

function setCursor({ textBefore, selectedText, textAfter }: FieldText, offset: number): FieldText {
  const text = textBefore + selectedText + textAfter;
  const cursorIndex = textBefore.length + offset;
  return { textBefore: text.slice(0, cursorIndex), selectedText: '', textAfter: text.slice(cursorIndex) };
}

function applyArrowKey(field: FieldText, isForward: boolean): FieldText {
  if (field.selectedText) return setCursor(field, isForward ? field.selectedText.length : 0);
  return setCursor(
    field,
    isForward ? getFirstGrapheme(field.textAfter).length : -getLastGrapheme(field.textBefore).length,
  );
}

function moveCursor(field: FieldText, offset: number, expectedText: string): FieldText {
  if (expectedText === '') return applyArrowKey(field, offset > 0);
  const isExpected =
    offset > 0 ? field.textAfter.startsWith(expectedText) : field.textBefore.endsWith(expectedText);
  return isExpected && field.selectedText === '' ? setCursor(field, offset) : field;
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
      return moveCursor(field, edit.offset, edit.expectedText);
    case 'performAction':
      return field;
  }
}
