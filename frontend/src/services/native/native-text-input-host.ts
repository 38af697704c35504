import type { FieldSnapshot, TextEdit } from '@keyloom/engine/session';
import { shallow } from 'zustand/vanilla/shallow';

import { getAndroidTraits } from '../../../modules/input-method/src/android-traits';
import { getIosTraits } from '../../../modules/input-method/src/ios-traits';
import type { FieldStartEvent, KeyboardModule } from '../../../modules/input-method/src/keyboard-module';
import type {
  FocusedField,
  HostEnvironment,
  HostEvent,
  KeyFeedback,
  RichContent,
  TextInputHost,
} from '../text-input-host';

/** Holds the state that the native host has sent, so that the keyboard reads it without a call to the main thread. */
export class NativeTextInputHost implements TextInputHost {
  private readonly listeners = new Set<(event: HostEvent) => void>();
  private environment: HostEnvironment | null = null;
  private focusedField: FocusedField | null = null;

  constructor(private readonly nativeModule: KeyboardModule) {}

  /** Calls `onReady` when the environment is known. Returns the function that disconnects. */
  connect(onReady: () => void): () => void {
    const { nativeModule } = this;
    const subscriptions = [
      nativeModule.addListener('onEnvironmentChange', (environment) => {
        const isFirstEnvironment = this.environment === null;
        this.setEnvironment(environment);
        if (isFirstEnvironment) onReady();
      }),
      nativeModule.addListener('onFieldStart', (event) => this.startField(event)),
      nativeModule.addListener('onFieldEnd', () => this.endField()),
      nativeModule.addListener('onTextChange', (snapshot) => this.setSnapshot(snapshot)),
      nativeModule.addListener('onMemoryWarning', () => this.emit({ type: 'memoryWarning' })),
    ];
    void nativeModule.connect();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  getEnvironment(): HostEnvironment {
    if (!this.environment) throw new Error('getEnvironment was called before connect called onReady');
    return this.environment;
  }

  getFocusedField(): FocusedField | null {
    return this.focusedField;
  }

  subscribe(listener: (event: HostEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  applyEdit(edit: TextEdit): void {
    void this.nativeModule.applyEdit(edit);
  }

  setHeight(height: number): void {
    void this.nativeModule.setHeight(height);
  }

  setInsetColor(color: string): void {
    void this.nativeModule.setInsetColor(color);
  }

  playKeyFeedback({ sound, vibrates }: KeyFeedback): void {
    void this.nativeModule.playKeyFeedback(sound, vibrates);
  }

  commitContent({ uri, mimeType, description }: RichContent): Promise<boolean> {
    return this.nativeModule.commitContent(uri, mimeType, description);
  }

  switchToNextKeyboard(): void {
    void this.nativeModule.switchToNextKeyboard();
  }

  showKeyboardPicker(): void {
    void this.nativeModule.showKeyboardPicker();
  }

  openApp(url: string): Promise<boolean> {
    return this.nativeModule.openApp(url);
  }

  hideKeyboard(): void {
    void this.nativeModule.hideKeyboard();
  }

  /** iOS sends the environment after every layout pass. */
  private setEnvironment(environment: HostEnvironment): void {
    if (shallow(environment, this.environment)) return;
    this.environment = environment;
    this.emit({ type: 'environmentChange', environment });
  }

  private startField({ description, snapshot }: FieldStartEvent): void {
    this.focusedField =
      description.platform === 'android'
        ? { traits: getAndroidTraits(description), acceptedMimeTypes: description.contentMimeTypes, snapshot }
        : { traits: getIosTraits(description), acceptedMimeTypes: [], snapshot };
    this.emit({ type: 'fieldStart', field: this.focusedField });
  }

  private endField(): void {
    this.focusedField = null;
    this.emit({ type: 'fieldEnd' });
  }

  private setSnapshot(snapshot: FieldSnapshot): void {
    if (this.focusedField?.snapshot.sessionId !== snapshot.sessionId) return;
    this.focusedField = { ...this.focusedField, snapshot };
    this.emit({ type: 'textChange', snapshot });
  }

  private emit(event: HostEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
