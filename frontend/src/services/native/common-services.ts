import { fetch } from 'expo/fetch';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { systemModule } from '../../../modules/input-method/src/system-module';
import type { CommonServices } from '../index';
import { createBundledPack } from './native-bundled-pack';
import { createDatabase } from './native-database';
import { createFileStore } from './native-file-store';
import { createNetworkStatus } from './native-network-status';

function getApiBaseUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start Metro with `npm run dev`, or set it.');
  return apiUrl.replace(/\/+$/, '');
}

/** Everything here works without an Android activity and inside the iOS extension. */
export function createCommonServices(): CommonServices {
  const directories = systemModule.getDirectories();
  return {
    device: {
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      osVersion: String(Platform.Version),
      appVersion: Constants.expoConfig?.version ?? 'unknown',
      locales: getLocales().map(({ languageTag }) => languageTag),
    },
    files: createFileStore(directories.files),
    cacheFiles: createFileStore(directories.cacheFiles),
    database: createDatabase({ shared: directories.sharedDatabase, private: directories.privateDatabase }),
    bundledPack: createBundledPack(),
    changeNotifier: {
      notify: () => systemModule.notifyStorageChange(),
      subscribe(listener) {
        const subscription = systemModule.addListener('onStorageChange', () => listener());
        return () => subscription.remove();
      },
    },
    speech: {
      speak: (text, options) => Speech.speak(text, options),
      stop: () => void Speech.stop(),
      listVoiceLanguages: async () =>
        (await Speech.getAvailableVoicesAsync()).map(({ language }) => language),
    },
    clipboard: {
      readClip: () => systemModule.readClip(),
      writeText: async (text) => void (await setStringAsync(text)),
      writeImage: (uri, mimeType) => systemModule.copyImage(uri, mimeType),
    },
    network: createNetworkStatus(),
    fetch,
    apiBaseUrl: getApiBaseUrl(),
  };
}
