import type { CommonServices } from '@/services';

import { createFileStore } from './disk-stores';
import type { ProcessName, SimulatedDevice } from './simulated-device';

const OS_VERSIONS = { android: '35', ios: '18.2' };

export function createCommonServices(device: SimulatedDevice, processName: ProcessName): CommonServices {
  const { state, options, changeListeners } = device;
  const { platform, locales } = state.getState();
  const isUnrestricted = (): boolean => processName === 'app' || device.hasFullAccess();
  const isOnline = (): boolean => state.getState().isOnline && isUnrestricted();

  return {
    device: { platform, osVersion: OS_VERSIONS[platform], appVersion: '1.0.0', locales },
    files: createFileStore(options.disk, {
      root: 'shared',
      getUri: options.getUri,
      isWritable: isUnrestricted,
    }),
    cacheFiles: createFileStore(options.disk, { root: `${processName}-cache`, getUri: options.getUri }),
    database: {
      ...device.database,
      async open(location) {
        if (location === 'shared' && !isUnrestricted()) throw new Error('The shared container is read-only');
        return device.database.open(location);
      },
    },
    bundledPack: options.bundledPack,
    changeNotifier: {
      notify() {
        const listeners = changeListeners[processName === 'app' ? 'keyboard' : 'app'];
        queueMicrotask(() => listeners.forEach((listener) => listener()));
      },
      subscribe(listener) {
        changeListeners[processName].add(listener);
        return () => void changeListeners[processName].delete(listener);
      },
    },
    speech: {
      speak: (text, details) => device.recordCall({ name: 'speak', value: text, details }),
      stop: () => undefined,
      listVoiceLanguages: async () => state.getState().voiceLanguages,
    },
    clipboard: {
      readClip: async () => (isUnrestricted() ? state.getState().clip : null),
      async writeText(text) {
        state.setState({ clip: { text, isSensitive: false } });
        device.recordCall({ name: 'copyText', value: text });
      },
      writeImage: async (uri, mimeType) =>
        device.recordCall({ name: 'copyImage', value: uri, details: mimeType }),
    },
    network: {
      isOnline,
      subscribe: (listener) =>
        state.subscribe(
          (current, previous) => current.isOnline !== previous.isOnline && listener(isOnline()),
        ),
    },
    async fetch(url, init) {
      if (!isOnline()) throw new TypeError('Network request failed');
      device.recordCall({ name: 'fetch', value: url, details: { headers: init?.headers, body: init?.body } });
      return options.fetch(url, init);
    },
    apiBaseUrl: options.apiBaseUrl,
  };
}
