import type { KeyboardServices } from '@/services';
import { applyOperations } from '@/storage/database/data-operations';
import { listExpressions, loadEmojiTones } from '@/storage/database/expression-repository';
import type { KeyboardDatabase } from '@/storage/database/keyboard-database';
import { loadPreferences } from '@/storage/database/preference-repository';
import { mergePrivateDatabase } from '@/storage/database/private-merge';
import { readKeyboardConfiguration } from '@/storage/keyboard-configuration';
import { TaskQueue } from '@/storage/task-queue';

import { getActiveLanguages, selectLanguage, type KeyboardStore } from './keyboard-state';
import { LanguageModelLoader } from './language-model';

/** Keeps the store in step with the configuration file, the database and the packs. */
export class StorageSync {
  private readonly settingsQueue = new TaskQueue();
  /** Separate, so that a change of theme or layout does not wait for a pack to be unpacked. */
  private readonly modelQueue = new TaskQueue();
  private readonly modelLoader: LanguageModelLoader;
  /** The database and revision that the preferences and the vocabulary were read from. */
  private loaded: { database: KeyboardDatabase; revision: number } | null = null;
  /** Set by a memory warning, and cleared when the keyboard is shown again. */
  private isMemoryLow = false;
  /** A full disk fails every word's write, but the user hears of it once each time that the keyboard is shown. */
  private hasReportedDatabaseError = false;

  constructor(
    private readonly services: KeyboardServices,
    private readonly store: KeyboardStore,
  ) {
    this.modelLoader = new LanguageModelLoader(services, (error) => this.reportDatabaseError(error));
  }

  /** Reads whatever has a new revision, and releases whatever the keyboard's state no longer needs. */
  async synchronize(): Promise<void> {
    await this.settingsQueue.run(async () => {
      await this.synchronizeConfiguration();
      await this.runDatabaseTask(() => this.synchronizeDatabase());
      this.store.setState({ isLoaded: true });
    });
    await this.modelQueue.run(() => this.runDatabaseTask(() => this.synchronizeModel()));
  }

  handleShow(): void {
    this.isMemoryLow = false;
    this.hasReportedDatabaseError = false;
  }

  handleMemoryWarning(): Promise<void> {
    this.isMemoryLow = true;
    return this.synchronize();
  }

  /** Reports a failure of `task`, and leaves the database closed while the keyboard is hidden. */
  async runDatabaseTask(task: (database: KeyboardDatabase) => Promise<void>): Promise<void> {
    const { database } = this.store.getState();
    try {
      await task(database);
      if (!this.store.getState().environment.isVisible) await database.close();
    } catch (error) {
      this.reportDatabaseError(error);
    }
  }

  async loadEmojiHistory(): Promise<void> {
    const { database } = this.store.getState();
    const recents = await listExpressions(database, 'recent');
    const recentEmoji = recents.filter(({ type }) => type === 'emoji').map(({ value }) => value);
    this.store.setState({ recentEmoji, emojiTones: await loadEmojiTones(database) });
  }

  private reportDatabaseError(error: unknown): void {
    console.warn('A keyboard database task failed', error);
    if (!this.hasReportedDatabaseError) this.store.setState({ toast: { notice: 'databaseFailed' } });
    this.hasReportedDatabaseError = true;
  }

  private async synchronizeConfiguration(): Promise<void> {
    try {
      const configuration = await readKeyboardConfiguration(this.services.files);
      if (configuration.revision !== this.store.getState().configuration.revision) {
        this.store.setState({ configuration });
      }
    } catch (error) {
      console.warn('The keyboard configuration is unreadable', error);
      this.store.setState({ toast: { notice: 'configurationUnreadable' } });
    }
  }

  private async synchronizeDatabase(): Promise<void> {
    const { database, configuration, environment } = this.store.getState();
    const isNewDatabase = this.loaded?.database !== database;
    if (isNewDatabase && environment.hasFullAccess) {
      await mergePrivateDatabase(this.services.database, database, configuration.operations);
    }
    const hadOperations = await applyOperations(database, configuration.operations);
    const revision = await database.readRevision();
    if (!isNewDatabase && !hadOperations && revision === this.loaded?.revision) return;

    void this.modelQueue.run(async () => this.modelLoader.invalidateVocabulary());
    await this.loadPreferences();
    await this.loadEmojiHistory();
    this.loaded = { database, revision };
  }

  /** Reads again when the user changed a preference during the read, which would otherwise undo the change. */
  private async loadPreferences(): Promise<void> {
    const { database, preferences: previousPreferences } = this.store.getState();
    const preferences = await loadPreferences(database);
    if (this.store.getState().preferences !== previousPreferences) return this.loadPreferences();
    this.store.setState({ preferences });
  }

  /** A hidden keyboard keeps its current pack, so that its next first word is corrected, unless memory is low. */
  private async synchronizeModel(): Promise<void> {
    const state = this.store.getState();
    const { configuration, database, environment } = state;
    if (this.isMemoryLow && !environment.isVisible) {
      this.modelLoader.release();
      this.store.setState({ model: null });
      return;
    }
    const language = selectLanguage(state);
    const otherLanguages =
      environment.isVisible && !this.isMemoryLow ? getActiveLanguages(configuration) : [];
    const secondaryLanguages = otherLanguages.filter(
      (other) => other !== language && other.script === language.script,
    );
    await this.modelLoader.loadModel(
      { language, secondaryLanguages, installedPacks: configuration.installedPacks, database },
      (model) => this.store.setState({ model }),
    );
  }
}
