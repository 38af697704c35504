import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

import { personalTextModule } from '../../../modules/personal-text/src/personal-text-module';
import type { AppServices } from '../index';
import { createCommonServices } from './common-services';
import { keyboardSetup } from './native-keyboard-setup';
import { pickDocument, pickImage, renderImage } from './native-media';

async function readAllValues(): Promise<Record<string, string>> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Object.fromEntries(entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]])));
}

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createAppServices(): AppServices {
  return {
    ...createCommonServices(),
    keyValueStorage: { readAll: readAllValues, write: (key, value) => AsyncStorage.setItem(key, value) },
    secureStorage: {
      read: SecureStore.getItemAsync,
      write: SecureStore.setItemAsync,
      remove: SecureStore.deleteItemAsync,
    },
    crypto: { createUuid: randomUUID, computeSha256 },
    permissions: {
      isGranted: (source) => personalTextModule.isGranted(source),
      request: (source) => personalTextModule.requestPermission(source),
      openSettings: () => Linking.openSettings(),
    },
    personalText: personalTextModule,
    keyboardSetup,
    imagePicker: { pickImage },
    imageEditor: { renderImage },
    documentPicker: { pickDocument },
    sharing: {
      shareText: async (message) => void (await Share.share({ message })),
      shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    },
    haptics: { playSelection: () => void selectionAsync() },
  };
}
