import {
  applyEdit,
  type EnterAction,
  type FieldSnapshot,
  type FieldText,
  type FieldTraits,
  type TextEdit,
} from '@keyloom/engine/session';
import { createStore } from 'zustand/vanilla';

import type {
  FocusedField,
  HostEnvironment,
  HostEvent,
  KeyFeedback,
  RichContent,
  TextInputHost,
} from '@/services/text-input-host';

import type { SimulatedDevice } from './simulated-device';

/** A text field of some app. */
export type SimulatedField = {
  traits: FieldTraits;
  acceptedMimeTypes: readonly string[];
  readText(): FieldText;
  writeText(text: FieldText): void;
  performAction(action: EnterAction): void;
  receiveContent(content: RichContent): void;
  blur(): void;
};

type Display = Pick<HostEnvironment, 'screenWidth' | 'screenHeight' | 'isDarkMode'>;

const INITIAL_HEIGHT = 290;

/** Plays the system's input method framework. As on a phone, an edit's echo arrives after the call returns. */
export class SimulatedTextInputHost implements TextInputHost {
  readonly window = createStore(() => ({
    isVisible: false,
    height: INITIAL_HEIGHT,
    insetColor: 'transparent',
  }));
  private readonly listeners = new Set<(event: HostEvent) => void>();
  private field: SimulatedField | null = null;
  private sessionId = 0;
  private editNumber = 0;

  constructor(
    private readonly device: SimulatedDevice,
    private display: Display,
  ) {
    device.state.subscribe((current, previous) => {
      if (current.hasFullAccess !== previous.hasFullAccess) this.emitEnvironment();
    });
  }

  /** Null hides the keyboard. */
  setFocusedField(field: SimulatedField | null): void {
    this.field = field;
    this.sessionId += 1;
    this.editNumber = 0;
    const focusedField = this.getFocusedField();
    this.emit(focusedField ? { type: 'fieldStart', field: focusedField } : { type: 'fieldEnd' });
    if (this.window.getState().isVisible === (field !== null)) return;
    this.window.setState({ isVisible: field !== null });
    this.emitEnvironment();
  }

  setDisplay(display: Display): void {
    this.display = display;
    this.emitEnvironment();
  }

  /** Call after the field's text or cursor changed. */
  reportTextChange(): void {
    if (!this.field) return;
    const snapshot = this.takeSnapshot(this.field);
    queueMicrotask(() => this.emit({ type: 'textChange', snapshot }));
  }

  emit(event: HostEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }

  getEnvironment(): HostEnvironment {
    return {
      ...this.display,
      isVisible: this.window.getState().isVisible,
      needsGlobeKey: this.device.state.getState().platform === 'ios',
      hasFullAccess: this.device.hasFullAccess(),
    };
  }

  getFocusedField(): FocusedField | null {
    const { field } = this;
    return (
      field && {
        traits: field.traits,
        acceptedMimeTypes: field.acceptedMimeTypes,
        snapshot: this.takeSnapshot(field),
      }
    );
  }

  subscribe(listener: (event: HostEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  applyEdit(edit: TextEdit): void {
    if (!this.field || edit.sessionId !== this.sessionId) return;
    this.editNumber = edit.editNumber;
    if (edit.type === 'performAction') this.field.performAction(edit.action);
    else this.field.writeText(applyEdit(this.field.readText(), edit));
    this.reportTextChange();
  }

  setHeight(height: number): void {
    this.window.setState({ height });
  }

  setInsetColor(insetColor: string): void {
    this.window.setState({ insetColor });
  }

  playKeyFeedback(feedback: KeyFeedback): void {
    this.device.recordCall({ name: 'playKeyFeedback', details: feedback });
  }

  async commitContent(content: RichContent): Promise<boolean> {
    if (!this.field?.acceptedMimeTypes.length) return false;
    this.field.receiveContent(content);
    return true;
  }

  switchToNextKeyboard(): void {
    this.device.recordCall({ name: 'switchToNextKeyboard' });
  }

  showKeyboardPicker(): void {
    this.device.recordCall({ name: 'showKeyboardPicker' });
  }

  async openApp(url: string): Promise<boolean> {
    if (this.device.state.getState().platform === 'ios') return false;
    this.device.recordCall({ name: 'openApp', value: url });
    return true;
  }

  hideKeyboard(): void {
    this.field?.blur();
  }

  private takeSnapshot(field: SimulatedField): FieldSnapshot {
    return { sessionId: this.sessionId, editNumber: this.editNumber, text: field.readText() };
  }

  private emitEnvironment(): void {
    this.emit({ type: 'environmentChange', environment: this.getEnvironment() });
  }
}
