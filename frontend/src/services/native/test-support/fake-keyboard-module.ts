import { applyEdit, type FieldText, type TextEdit } from '@keyloom/engine/session';

import type { AndroidFieldDescription } from '../../../../modules/input-method/src/android-traits';
import type { KeyboardEvents, KeyboardModule } from '../../../../modules/input-method/src/keyboard-module';
import type { HostEnvironment } from '../../text-input-host';

export const VISIBLE_ENVIRONMENT: HostEnvironment = {
  isVisible: true,
  screenWidth: 390,
  screenHeight: 844,
  isDarkMode: false,
  needsGlobeKey: false,
  hasFullAccess: true,
};

const TEXT_FIELD: AndroidFieldDescription = {
  platform: 'android',
  inputType: 0x1,
  imeOptions: 0,
  hasCustomAction: false,
  contentMimeTypes: [],
};

/** Plays the Android service. Calls wait in a queue, as on the main thread, until `runMainQueue`. */
export function createFakeKeyboardModule() {
  const listeners = new Map<string, (body: unknown) => void>();
  const mainQueue: (() => void)[] = [];
  let description = TEXT_FIELD;
  let text: FieldText = { textBefore: '', selectedText: '', textAfter: '' };
  let sessionId = 0;
  let editNumber = 0;

  function emit<Name extends keyof KeyboardEvents>(name: Name, ...body: Parameters<KeyboardEvents[Name]>) {
    listeners.get(name)?.(body[0]);
  }

  function startSession() {
    sessionId += 1;
    editNumber = 0;
    emit('onFieldStart', { description, snapshot: { sessionId, editNumber, text } });
  }

  function handleEdit(edit: TextEdit) {
    if (edit.sessionId !== sessionId) return;
    editNumber = edit.editNumber;
    text = applyEdit(text, edit);
    emit('onTextChange', { sessionId, editNumber, text });
  }

  const nativeModule: KeyboardModule = {
    addListener(name, listener) {
      listeners.set(name, listener as (body: unknown) => void);
      return { remove: () => void listeners.delete(name) };
    },
    async connect() {
      mainQueue.push(() => emit('onEnvironmentChange', VISIBLE_ENVIRONMENT), startSession);
    },
    applyEdit: async (edit) => void mainQueue.push(() => handleEdit(edit)),
    commitContent: jest.fn(),
    setHeight: jest.fn(),
    setInsetColor: jest.fn(),
    playKeyFeedback: jest.fn(),
    switchToNextKeyboard: jest.fn(),
    showKeyboardPicker: jest.fn(),
    openApp: jest.fn(),
    hideKeyboard: jest.fn(),
  };

  return {
    nativeModule,
    emit,
    getValue: () => text.textBefore + text.selectedText + text.textAfter,
    runMainQueue() {
      while (mainQueue.length > 0) mainQueue.shift()?.();
    },
    focusEmptyField(changes: Partial<AndroidFieldDescription> = {}) {
      description = { ...TEXT_FIELD, ...changes };
      text = { textBefore: '', selectedText: '', textAfter: '' };
      startSession();
    },
  };
}
