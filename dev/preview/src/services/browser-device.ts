import englishPackAsset from '@keyloom/language-packs/packs/en.pack.gz';
import { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import { SimulatedDisk } from '@keyloom/stand-ins/simulated-disk';
import type { SystemState } from '@keyloom/stand-ins/system-state';
import { Asset } from 'expo-asset';
import { del, entries, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { BundledPack } from '@/services/bundled-pack';

import type { PhoneSetup } from '../system/phone-window';

const SYSTEM_STATE_KEY = 'system-state';

async function loadDisk(initialFiles: Record<string, string>): Promise<SimulatedDisk> {
  const storedEntries = await entries<string, Uint8Array>();
  const disk = new SimulatedDisk(new Map(storedEntries), (path, bytes) =>
    bytes ? set(path, bytes) : del(path),
  );
  if (storedEntries.length === 0) {
    await Promise.all(Object.entries(initialFiles).map(([path, text]) => disk.write(path, text)));
  }
  return disk;
}

async function loadBundledPack(): Promise<BundledPack> {
  const response = await fetch(Asset.fromModule(englishPackAsset).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return { code: 'en', contentHash: String(bytes.length), readCompressedBytes: async () => bytes };
}

function createUriResolver(disk: SimulatedDisk): (path: string) => string {
  const objectUrls = new WeakMap<Uint8Array, string>();
  return (path) => {
    const bytes = disk.read(path);
    if (!bytes) return 'data:,';
    const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    objectUrls.set(bytes, url);
    return url;
  };
}

/** A simulated phone whose disk and settings survive a reload, which therefore acts as a restart. */
export async function createBrowserDevice({
  apiBaseUrl,
  initialFiles,
}: PhoneSetup): Promise<SimulatedDevice> {
  const [disk, bundledPack, sqlJs] = await Promise.all([
    loadDisk(initialFiles),
    loadBundledPack(),
    initSqlJs({ locateFile: () => Asset.fromModule(sqlWasmAsset).uri }),
  ]);
  const device = new SimulatedDevice({
    sqlJs,
    disk,
    bundledPack,
    apiBaseUrl,
    getUri: createUriResolver(disk),
    fetch: (url, init) => fetch(url, init),
    state: JSON.parse(localStorage.getItem(SYSTEM_STATE_KEY) ?? '{}') as Partial<SystemState>,
  });
  device.state.subscribe((state) => localStorage.setItem(SYSTEM_STATE_KEY, JSON.stringify(state)));
  return device;
}
