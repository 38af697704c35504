import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/key-value-storage';

import {
  createPersistedStore,
  type PersistedStore,
  type StorageProblem,
  type StoreDefinition,
} from './persisted-store';

/** The persisted stores of one app instance. Each is created on first use from one initial read. */
export class StoreRegistry {
  /** The latest problem; each report is a new object. */
  readonly problems = createStore<{ latest?: StorageProblem }>(() => ({}));
  private readonly stores = new Map<string, unknown>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly storedEntries: Record<string, string>,
  ) {}

  static async load(storage: KeyValueStorage): Promise<StoreRegistry> {
    return new StoreRegistry(storage, await storage.readAll());
  }

  getStore<State>(definition: StoreDefinition<State>): PersistedStore<State> {
    if (!this.stores.has(definition.name)) {
      const store = createPersistedStore(definition, {
        storage: this.storage,
        storedJson: this.storedEntries[definition.name],
        reportProblem: (problem) => this.reportProblem(problem),
      });
      this.stores.set(definition.name, store);
    }
    return this.stores.get(definition.name) as PersistedStore<State>;
  }

  /** Whether `text` was anywhere in storage at launch, including unreadable values and their kept copies. */
  hadStoredText(text: string): boolean {
    return Object.values(this.storedEntries).some((json) => json.includes(text));
  }

  reportProblem(problem: StorageProblem): void {
    // Deferred, because a store can be created while React renders.
    void Promise.resolve().then(() => this.problems.setState({ latest: problem }));
  }
}
