// Mounts the production roots on the services of src/services/native. Only native code is replaced.
import { render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { gzipSync } from 'fflate';

import { typeText } from '@/keyboard/test-support/keyboard-touches';
import { actAndWait, setKeyboardWidth } from '@/keyboard/test-support/render-keyboard';
import { TEST_PACKS } from '@/keyboard/test-support/test-packs';
import { createFakeKeyboardModule } from '@/services/native/test-support/fake-keyboard-module';
import { sqliteDevice } from '@/services/native/test-support/fake-sqlite';
import { systemModule } from '@/services/native/test-support/fake-system-module';

const PACK_URI = 'file:///mock/bundle/en.pack.gz';
const mockKeyboardSystem = createFakeKeyboardModule();

jest.mock('../../modules/input-method/src/keyboard-module', () => ({
  keyboardModule: mockKeyboardSystem.nativeModule,
}));
jest.mock('../../modules/input-method/src/system-module', () =>
  jest.requireActual('@/services/native/test-support/fake-system-module'),
);
jest.mock('../../modules/personal-text/src/personal-text-module', () => ({
  personalTextModule: { isSupported: () => true, isGranted: async () => false },
}));
jest.mock('expo-sqlite', () => jest.requireActual('@/services/native/test-support/fake-sqlite'));
jest.mock('@keyloom/language-packs/packs/en.pack.gz', () => 1);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Each entry creates its services when it is evaluated, so it is loaded after the address and the asset are set.
process.env.EXPO_PUBLIC_API_URL = 'https://api.test';
const packAsset = { hash: 'test', downloadAsync: async () => ({ localUri: PACK_URI }) };
jest.spyOn(Asset, 'fromModule').mockReturnValue(packAsset as unknown as Asset);
const { NativeApp } = jest.requireActual('./native-app');
const { NativeKeyboard } = jest.requireActual('./native-keyboard');

beforeAll(() => Promise.all([sqliteDevice, systemModule.writeFile(PACK_URI, gzipSync(TEST_PACKS.en))]));

test("the keyboard corrects a word in the system's focused field", async () => {
  render(<NativeKeyboard />);
  await actAndWait(mockKeyboardSystem.runMainQueue);
  setKeyboardWidth(390);
  await actAndWait(undefined, 100);

  await typeText('teh ');
  await actAndWait(mockKeyboardSystem.runMainQueue);

  expect(mockKeyboardSystem.getValue()).toBe('the ');
});

test('a new install of the app opens at the first onboarding step', async () => {
  render(<NativeApp />);

  expect(await screen.findByText('Turn on Keyloom')).toBeOnTheScreen();
});
