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
  const storedSchema = z.object({ version: z.literal(version), state: schema });
  let savedState = initialState;
  let unreadableJson: string | null = null;
  if (storedJson !== undefined) {
    try {
      savedState = parseStoredJson(name, storedJson, storedSchema).state;
    } catch {
      unreadableJson = storedJson;
      reportProblem('unreadable');
    }
  }

  const { setState, ...store } = createStore<State>(() => savedState);
  const writeQueue = new TaskQueue();

  async function saveCurrentState(): Promise<void> {
    const state = store.getState();
    const json = JSON.stringify({ version, state });
    // One invalid field would make the whole store unreadable at the next launch.
    parseStoredJson(name, json, storedSchema);
    if (unreadableJson !== null) await storage.write(`unreadable/${name}/${Date.now()}`, unreadableJson);
    unreadableJson = null;
    await storage.write(name, json);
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
