import { readFileSync } from 'node:fs';

import { DEFAULT_FIELD_TRAITS, type FieldText, type FieldTraits } from '@keyloom/engine/session';
import { createAppServices } from '@keyloom/stand-ins/app-services';
import { createCommonServices } from '@keyloom/stand-ins/common-services';
import { type DeviceOptions, SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import { SimulatedDisk } from '@keyloom/stand-ins/simulated-disk';
import { SimulatedTextInputHost } from '@keyloom/stand-ins/simulated-text-input-host';
import initSqlJs from 'sql.js/dist/sql-wasm.js';

import type { AppServices } from '@/services';

/** A phone with empty storage, the real English pack, real SQLite and no server. */
export async function createTestDevice(options: Partial<DeviceOptions> = {}) {
  return new SimulatedDevice({
    sqlJs: await initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) }),
    disk: new SimulatedDisk(),
    bundledPack: {
      code: 'en',
      contentHash: 'test',
      readCompressedBytes: async () =>
        new Uint8Array(readFileSync(require.resolve('@keyloom/language-packs/packs/en.pack.gz'))),
    },
    getUri: (path) => `file:///${path}`,
    apiBaseUrl: 'https://api.test',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    ...options,
  });
}

/** Each call is a new launch of the app on `device`. */
export function createTestAppServices(
  device: SimulatedDevice,
  overrides: Partial<AppServices> = {},
): AppServices {
  const services = createAppServices(device, {
    imagePicker: { pickImage: async () => null },
    imageEditor: { renderImage: () => Promise.reject(new Error('This test has no imageEditor override')) },
    documentPicker: { pickDocument: async () => null },
  });
  return { ...services, ...overrides };
}

/** Each call is a new launch of the keyboard's process on `device`. */
export function createTestKeyboardServices(device: SimulatedDevice) {
  const textInputHost = new SimulatedTextInputHost(device, {
    screenWidth: 390,
    screenHeight: 844,
    isDarkMode: false,
  });
  return { ...createCommonServices(device, 'keyboard'), textInputHost };
}

/** A field for `textInputHost.setFocusedField`. */
export function createTestField(traits: Partial<FieldTraits> = {}, acceptedMimeTypes: string[] = []) {
  let text: FieldText = { textBefore: '', selectedText: '', textAfter: '' };
  return {
    traits: { ...DEFAULT_FIELD_TRAITS, ...traits },
    acceptedMimeTypes,
    readText: () => text,
    writeText: (newText: FieldText) => void (text = newText),
    getValue: () => text.textBefore + text.selectedText + text.textAfter,
    performAction: jest.fn(),
    receiveContent: jest.fn(),
    blur: jest.fn(),
  };
}
