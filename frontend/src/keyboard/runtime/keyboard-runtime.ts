import type { Suggestion, TextEdit } from '@keyloom/engine/session';
import { createStore } from 'zustand/vanilla';

import type { KeyboardServices } from '@/services';
import type { FocusedField, HostEnvironment, HostEvent, KeySound } from '@/services/text-input-host';
import { addExpression } from '@/storage/database/expression-repository';
import { KeyboardDatabase } from '@/storage/database/keyboard-database';
import {
  DEFAULT_KEYBOARD_PREFERENCES,
  savePreferences,
  type KeyboardPreferences,
} from '@/storage/database/preference-repository';
import { saveVocabularyChanges } from '@/storage/database/vocabulary-repository';
import { DEFAULT_KEYBOARD_CONFIGURATION } from '@/storage/keyboard-configuration';

import { ClipboardHistory } from './clipboard-history';
import {
  getActiveLanguages,
  selectLanguage,
  type KeyboardState,
  type KeyboardStore,
  type PanelName,
  type Toast,
} from './keyboard-state';
import { Narrator } from './narrator';
import { SessionDriver } from './session-driver';
import { StorageSync } from './storage-sync';

/** Everything that the keyboard does apart from drawing. It runs with the defaults until storage has loaded. */
export class KeyboardRuntime {
  readonly store: KeyboardStore;
  /** Drives the session of the host app's focused field. */
  readonly field: SessionDriver;
  readonly storage: StorageSync;
  readonly clipboardHistory: ClipboardHistory;
  private readonly narrator: Narrator;

  constructor(readonly services: KeyboardServices) {
    const environment = services.textInputHost.getEnvironment();
    this.store = createStore<KeyboardState>(() => ({
      environment,
      acceptedMimeTypes: [],
      database: this.createDatabase(environment),
      isLoaded: false,
      configuration: DEFAULT_KEYBOARD_CONFIGURATION,
      preferences: DEFAULT_KEYBOARD_PREFERENCES,
      recentEmoji: [],
      emojiTones: {},
      model: null,
      panel: null,
      toast: null,
      pendingDeletion: null,
      offeredClip: null,
    }));
    this.storage = new StorageSync(services, this.store);
    this.narrator = new Narrator(services.speech);
    this.clipboardHistory = new ClipboardHistory(services, this.store, this.storage, () =>
      this.allowsHistory(),
    );
    this.field = new SessionDriver(this.store, {
      host: { applyEdit: (edit) => this.applyEdit(edit) },
      onWordCommitted: (word) => void this.narrateWord(word),
      onVocabularyChanged: () => this.saveVocabulary(),
    });
  }

  /** Connects to the host and starts loading. Returns the function that disconnects. */
  start(): () => void {
    const { textInputHost, changeNotifier } = this.services;
    const subscriptions = [
      this.field.connect(),
      textInputHost.subscribe((event) => this.handleHostEvent(event)),
      changeNotifier.subscribe(() => void this.storage.synchronize()),
    ];
    this.setEnvironment(textInputHost.getEnvironment());
    const focusedField = textInputHost.getFocusedField();
    if (focusedField) this.startField(focusedField);
    else void this.storage.synchronize();

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      void this.store.getState().database.close();
    };
  }

  openPanel(panel: PanelName): void {
    this.store.setState({ panel });
  }

  closePanel(): void {
    const { panel } = this.store.getState();
    this.store.setState({ panel: null });
    if (panel === 'expressions') void this.storage.runDatabaseTask(() => this.storage.loadEmojiHistory());
  }

  showToast(toast: Toast | null): void {
    this.store.setState({ toast });
  }

  playFeedback(sound: KeySound | null): void {
    const { keySound, vibration } = this.store.getState().configuration.settings;
    const feedback = { sound: keySound ? sound : null, vibrates: vibration };
    if (feedback.sound || feedback.vibrates) this.services.textInputHost.playKeyFeedback(feedback);
  }

  /** Inserts `text` into the host app's field exactly as given. It is not learned or styled. */
  insertText(text: string): void {
    this.playFeedback('standard');
    this.field.dispatch({ type: 'text', text });
  }

  selectSuggestion(suggestion: Suggestion): void {
    this.playFeedback('standard');
    this.field.dispatch({ type: 'selectSuggestion', suggestion });
    if (suggestion.kind !== 'emoji' || !this.allowsHistory()) return;
    void this.storage.runDatabaseTask(async (database) => {
      await addExpression(database, 'recent', { type: 'emoji', value: suggestion.text });
      await this.storage.loadEmojiHistory();
    });
  }

  updatePreferences(changes: Partial<KeyboardPreferences>): void {
    this.store.setState(({ preferences }) => ({ preferences: { ...preferences, ...changes } }));
    void this.storage.runDatabaseTask((database) => savePreferences(database, changes));
  }

  setLanguage(languageCode: string): void {
    this.updatePreferences({ currentLanguage: languageCode });
    void this.storage.synchronize();
  }

  /** With a single language, the globe key leads to the system's next keyboard. */
  cycleLanguage(): void {
    const state = this.store.getState();
    const languages = getActiveLanguages(state.configuration);
    if (languages.length === 1) return this.services.textInputHost.switchToNextKeyboard();
    this.setLanguage(languages[(languages.indexOf(selectLanguage(state)) + 1) % languages.length].code);
  }

  /** `path` is a route of the app, such as `languages`. */
  async openApp(path: string): Promise<void> {
    const isOpened = await this.services.textInputHost.openApp(`keyloom://${path}`);
    if (!isOpened) this.showToast({ notice: 'openAppManually' });
  }

  private allowsHistory(): boolean {
    return this.field.session.getState().policy.allowsHistory;
  }

  private applyEdit(edit: TextEdit): void {
    this.services.textInputHost.applyEdit(edit);
    if (this.store.getState().offeredClip !== null) this.store.setState({ offeredClip: null });
  }

  private createDatabase({ hasFullAccess }: HostEnvironment): KeyboardDatabase {
    return new KeyboardDatabase(this.services.database, {
      location: hasFullAccess ? 'shared' : 'private',
      onQuarantined: () => this.showToast({ notice: 'databaseReset' }),
    });
  }

  private handleHostEvent(event: HostEvent): void {
    switch (event.type) {
      case 'environmentChange':
        return this.setEnvironment(event.environment);
      case 'fieldStart':
        return this.startField(event.field);
      case 'fieldEnd':
        return this.field.session.endField();
      case 'textChange':
        return this.field.reconcile(event.snapshot);
      case 'memoryWarning':
        this.closePanel();
        return void this.storage.handleMemoryWarning();
    }
  }

  private setEnvironment(environment: HostEnvironment): void {
    const { environment: previous, database } = this.store.getState();
    const hasAccessChanged = environment.hasFullAccess !== previous.hasFullAccess;
    this.store.setState({
      environment,
      database: hasAccessChanged ? this.createDatabase(environment) : database,
    });
    if (!hasAccessChanged && environment.isVisible === previous.isVisible) return;

    // The app reads the word count and the preferences again when it is notified.
    if (hasAccessChanged || !environment.isVisible) {
      void database.close().then(() => this.services.changeNotifier.notify());
    }
    if (environment.isVisible) {
      this.storage.handleShow();
    } else {
      this.closePanel();
      this.showToast(null);
      this.narrator.reset();
    }
    void this.storage.synchronize();
  }

  private startField({ traits, snapshot, acceptedMimeTypes }: FocusedField): void {
    this.closePanel();
    this.store.setState({ acceptedMimeTypes, offeredClip: null });
    this.field.startField(traits, snapshot);
    void this.storage.synchronize().then(() => this.clipboardHistory.handleFieldStart());
  }

  /** Saves at once: timers do not run while the keyboard is hidden, and its process can be killed at any time. */
  private saveVocabulary(): void {
    const { model } = this.store.getState();
    if (!model) return;
    const changes = model.vocabulary.takeChanges();
    void this.storage.runDatabaseTask((database) =>
      saveVocabularyChanges(database, model.languageCode, changes),
    );
  }

  private async narrateWord(word: string): Promise<void> {
    const state = this.store.getState();
    const { narration, speechRate } = state.configuration.settings;
    const { code } = selectLanguage(state);
    if (!narration || (await this.narrator.speakWord(word, code, speechRate))) return;

    const { voiceNoticeLanguages } = this.store.getState().preferences;
    if (voiceNoticeLanguages.includes(code)) return;
    this.updatePreferences({ voiceNoticeLanguages: [...voiceNoticeLanguages, code] });
    this.showToast({ notice: 'noVoice' });
  }
}
