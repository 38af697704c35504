import type { FieldType } from '@keyloom/engine/layout';
import type { Capitalization, EnterAction, FieldTraits } from '@keyloom/engine/session';
import type { SimulatedField } from '@keyloom/stand-ins/simulated-text-input-host';

export type TextElement = HTMLInputElement | HTMLTextAreaElement;

/** Dispatched on a field, with the `RichContent` as its detail. */
export const CONTENT_EVENT_NAME = 'richcontent';

const FIELD_TYPES: Record<string, FieldType> = {
  password: 'password',
  email: 'email',
  url: 'url',
  tel: 'phone',
  numeric: 'number',
  decimal: 'number',
  date: 'date',
};

export function isTextElement(target: unknown): target is TextElement {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

function readTraits(element: TextElement): FieldTraits {
  const defaultAction = element instanceof HTMLTextAreaElement ? 'newline' : 'done';
  return {
    fieldType:
      FIELD_TYPES[element.dataset.fieldType ?? element.type] ?? FIELD_TYPES[element.inputMode] ?? 'text',
    enterAction: (element.enterKeyHint || defaultAction) as EnterAction,
    capitalization: (element.getAttribute('autocapitalize') ?? 'sentences') as Capitalization,
    allowsAutocorrect: element.getAttribute('autocorrect') !== 'off',
    isIncognito: element.dataset.incognito === 'true',
  };
}

export function createDomField(element: TextElement): SimulatedField {
  const traits = readTraits(element);
  return {
    traits,
    acceptedMimeTypes: element.dataset.acceptsImages === 'true' ? ['image/*'] : [],
    readText() {
      // An email input exposes no selection, so its cursor is at the end.
      const { value, selectionStart, selectionEnd } = element;
      const [start, end] = [selectionStart ?? value.length, selectionEnd ?? value.length];
      return {
        textBefore: value.slice(0, start),
        selectedText: value.slice(start, end),
        textAfter: value.slice(end),
      };
    },
    writeText({ textBefore, selectedText, textAfter }) {
      // The prototype's setter bypasses React's value tracking, so that the input event counts as a change.
      Reflect.set(Object.getPrototypeOf(element), 'value', textBefore + selectedText + textAfter, element);
      if (element.selectionStart !== null) {
        element.setSelectionRange(textBefore.length, textBefore.length + selectedText.length);
      }
      element.dispatchEvent(new Event('input', { bubbles: true }));
    },
    performAction: () => element.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true })),
    receiveContent: (detail) =>
      element.dispatchEvent(new CustomEvent(CONTENT_EVENT_NAME, { detail, bubbles: true })),
    blur: () => element.blur(),
  };
}
