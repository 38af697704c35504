import type { SqlJsStatic } from 'sql.js';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CommonServices } from '@/services';
import type { BundledPack } from '@/services/bundled-pack';
import type { SqlDatabase } from '@/services/sql-database';

import type { SimulatedDisk } from './simulated-disk';
import { createSqlJsDatabase } from './sql-js-database';
import { DEFAULT_SYSTEM_STATE, type SystemCall, type SystemState } from './system-state';

export type ProcessName = 'app' | 'keyboard';

export type DeviceOptions = Pick<CommonServices, 'apiBaseUrl' | 'fetch'> & {
  sqlJs: SqlJsStatic;
  disk: SimulatedDisk;
  bundledPack: BundledPack;
  /** Gives a URI for a path on the disk. */
  getUri: (path: string) => string;
  state?: Partial<SystemState>;
};

/** Everything that the app's and the keyboard's processes have in common on a phone. */
export class SimulatedDevice {
  readonly state: StoreApi<SystemState>;
  readonly calls = createStore<SystemCall[]>(() => []);
  readonly database: SqlDatabase;
  readonly changeListeners = { app: new Set<() => void>(), keyboard: new Set<() => void>() };

  constructor(readonly options: DeviceOptions) {
    this.state = createStore(() => ({ ...DEFAULT_SYSTEM_STATE, ...options.state }));
    this.database = createSqlJsDatabase(options.sqlJs, options.disk);
    options.disk.isFull = this.state.getState().isStorageFull;
    this.state.subscribe(({ isStorageFull }) => (options.disk.isFull = isStorageFull));
  }

  recordCall(call: SystemCall): void {
    this.calls.setState((calls) => [...calls, call], true);
  }

  getCalls(name: SystemCall['name']): SystemCall[] {
    return this.calls.getState().filter((call) => call.name === name);
  }

  hasFullAccess(): boolean {
    const { platform, hasFullAccess } = this.state.getState();
    return platform === 'android' || hasFullAccess;
  }
}
