import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { SETTINGS_STORE } from '@/features/typing/settings-store';
import { readKeyboardConfiguration } from '@/storage/keyboard-configuration';
import {
  createTestAppServices,
  createTestDevice,
  createTestKeyboardServices,
} from '@/test-support/test-device';

import { createAppInstance } from './app-instance';
import { startConfigurationSync } from './configuration-sync';

test("a changed setting reaches the keyboard's process with a new revision and a notification", async () => {
  const device = await createTestDevice();
  const keyboard = createTestKeyboardServices(device);
  const onChange = jest.fn();
  keyboard.changeNotifier.subscribe(onChange);
  const app = await createAppInstance(createTestAppServices(device));
  startConfigurationSync(app);
  await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1));
  const before = await readKeyboardConfiguration(keyboard.files);

  await app.stores.getStore(SETTINGS_STORE).update((settings) => ({ ...settings, swipe: false }));

  await waitFor(() => expect(onChange).toHaveBeenCalledTimes(2));
  const after = await readKeyboardConfiguration(keyboard.files);
  expect(after.settings.swipe).toBe(false);
  expect(after.revision).toBeGreaterThan(before.revision);
});

test('a write that failed on full storage is repeated when the user returns to the app', async () => {
  const device = await createTestDevice({ state: { isStorageFull: true } });
  const app = await createAppInstance(createTestAppServices(device));
  startConfigurationSync(app);
  await waitFor(() => expect(app.stores.problems.getState().latest).toBe('saveFailed'));
  device.state.setState({ isStorageFull: false });

  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onAppStateChange('active');

  await waitFor(async () =>
    expect((await readKeyboardConfiguration(app.services.files)).revision).not.toBe(0),
  );
});
