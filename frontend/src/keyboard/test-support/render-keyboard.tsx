import type { FieldTraits } from '@keyloom/engine/session';
import { createCommonServices } from '@keyloom/stand-ins/common-services';
import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import type { SystemState } from '@keyloom/stand-ins/system-state';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { gzipSync } from 'fflate';

import { KeyboardDatabase } from '@/storage/database/keyboard-database';
import { savePreferences, type KeyboardPreferences } from '@/storage/database/preference-repository';
import { listWords } from '@/storage/database/word-list-repository';
import {
  DEFAULT_KEYBOARD_CONFIGURATION,
  readKeyboardConfiguration,
  writeKeyboardConfiguration,
  type KeyboardConfiguration,
} from '@/storage/keyboard-configuration';
import type { Settings } from '@/storage/models/settings';
import { createTestDevice, createTestField, createTestKeyboardServices } from '@/test-support/test-device';

import { KeyboardRoot } from '../keyboard-root';
import { TEST_PACKS } from './test-packs';

type ConfigurationChanges = Partial<Omit<KeyboardConfiguration, 'settings'>> & {
  settings?: Partial<Settings>;
};

type KeyboardOptions = {
  configuration?: ConfigurationChanges;
  preferences?: Partial<KeyboardPreferences>;
  traits?: Partial<FieldTraits>;
  system?: Partial<SystemState>;
  /** Files in the shared container, written after the test packs and the configuration. */
  files?: Record<string, Uint8Array | string>;
};

const INSTALLED_PACKS = Object.fromEntries(
  Object.keys(TEST_PACKS).map((code) => [code, { version: 1, fileName: `packs/${code}.pack`, sizeBytes: 1 }]),
);

const BUNDLED_PACK = {
  code: 'en',
  contentHash: 'test',
  readCompressedBytes: async () => gzipSync(TEST_PACKS.en),
};

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** Runs `action`, then everything that it starts within `durationMs`. */
export async function actAndWait(action?: () => unknown, durationMs = 1) {
  await act(async () => {
    await action?.();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

/** Plays the app's process: it shares only files, the database and notifications with the keyboard. */
function createTestApp(device: SimulatedDevice) {
  const { files, changeNotifier } = createCommonServices(device, 'app');
  const database = new KeyboardDatabase(device.database, { onRevisionRaised: changeNotifier.notify });
  return {
    files,
    database,
    async configure(changes: ConfigurationChanges) {
      const current = await readKeyboardConfiguration(files);
      const settings = { ...current.settings, ...changes.settings };
      await writeKeyboardConfiguration(files, {
        ...current,
        ...changes,
        settings,
        revision: current.revision + 1,
      });
      changeNotifier.notify();
    },
    listLearnedWords: async () =>
      (await listWords(database, { search: '', limit: 100 })).map(({ word }) => word),
  };
}

/** Starts the keyboard's process on `device` and focuses a field that requests no capitals. */
export async function launchKeyboard(device: SimulatedDevice, traits: Partial<FieldTraits> = {}) {
  const services = createTestKeyboardServices(device);
  const host = services.textInputHost;
  const field = createTestField({ capitalization: 'none', ...traits });
  const readBytes = jest.spyOn(services.files, 'readBytes');
  host.setFocusedField(field);
  render(<KeyboardRoot services={services} />);
  setKeyboardWidth(390);
  await actAndWait();
  return { host, field, readBytes };
}

export function setKeyboardWidth(width: number) {
  fireEvent(screen.getByTestId('keyboard-root'), 'layout', { nativeEvent: { layout: { width } } });
}

export async function createKeyboardDevice({
  configuration,
  preferences,
  system,
  files,
}: KeyboardOptions = {}) {
  const device = await createTestDevice({ state: system, bundledPack: BUNDLED_PACK });
  const app = createTestApp(device);
  await writeKeyboardConfiguration(app.files, {
    ...DEFAULT_KEYBOARD_CONFIGURATION,
    installedPacks: INSTALLED_PACKS,
  });
  await app.configure(configuration ?? {});
  if (preferences) await savePreferences(app.database, preferences);
  for (const [code, bytes] of Object.entries(TEST_PACKS)) await app.files.write(`packs/${code}.pack`, bytes);
  for (const [name, content] of Object.entries(files ?? {})) await app.files.write(name, content);
  return { device, app };
}

/** Shows the keyboard on a new device that has small packs installed. */
export async function renderKeyboard(options: KeyboardOptions = {}) {
  const { device, app } = await createKeyboardDevice(options);
  return { device, app, ...(await launchKeyboard(device, options.traits)) };
}
