import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/key-value-storage';

import { parseStoredJson } from '../stored-json';
import { TaskQueue } from '../task-queue';

export type StoreDefinition<State> = {
  /** The storage key. */
  name: string;
  version: number;
  /** Validates the state of the current `version`. */
  schema: z.ZodType<State>;
  initialState: State;
};

export type StorageProblem = 'unreadable' | 'saveFailed';

export type PersistedStore<State> = Omit<StoreApi<State>, 'setState'> & {
  /**
   * Shows the new state at once, and resolves to true when it is saved. A failed save reverts the state,
   * reports `saveFailed` and resolves to false.
   */
  update(getNextState: (state: State) => State): Promise<boolean>;
};

type StoreOptions = {
  storage: KeyValueStorage;
  storedJson: string | undefined;
  reportProblem: (problem: StorageProblem) => void;
};

export function createPersistedStore<State>(
  { name, version, schema, initialState }: StoreDefinition<State>,
  { storage, storedJson, reportProblem }: StoreOptions,
): PersistedStore<State> {
  let savedState = initialState;
  let unreadableJson: string | null = null;
  if (storedJson !== undefined) {
    try {
      savedState = parseStoredJson(
        name,
        storedJson,
        z.object({ version: z.literal(version), state: schema }),
      ).state;
    } catch {
      unreadableJson = storedJson;
      reportProblem('unreadable');
    }
  }

  const { setState, ...store } = createStore<State>(() => savedState);
  const writeQueue = new TaskQueue();

  async function saveCurrentState(): Promise<void> {
    const state = store.getState();
    if (unreadableJson !== null) await storage.write(`unreadable/${name}/${Date.now()}`, unreadableJson);
    unreadableJson = null;
    await storage.write(name, JSON.stringify({ version, state }));
    savedState = state;
  }

  // Counts reverts, so that an update that a revert discarded does not report success.
  let revertCount = 0;

  function update(getNextState: (state: State) => State): Promise<boolean> {
    const revertCountAtUpdate = revertCount;
    setState(getNextState(store.getState()), true);
    return writeQueue.run(async () => {
      if (revertCount !== revertCountAtUpdate) return false;
      if (store.getState() === savedState) return true;
      try {
        await saveCurrentState();
        return true;
      } catch {
        revertCount += 1;
        setState(savedState, true);
        reportProblem('saveFailed');
        return false;
      }
    });
  }

  return { ...store, update };
}
