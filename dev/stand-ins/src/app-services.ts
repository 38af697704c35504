import type { AppServices } from '@/services';
import type { PersonalTextSource } from '@/services/personal-text';

import { createCommonServices } from './common-services';
import { createKeyValueStorage, createSecureStorage } from './disk-stores';
import type { SimulatedDevice } from './simulated-device';

/** The services that need a browser in the preview and a mock in a test. */
export type MediaServices = Pick<AppServices, 'imagePicker' | 'imageEditor' | 'documentPicker'>;

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', bytes.slice());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createAppServices(device: SimulatedDevice, mediaServices: MediaServices): AppServices {
  const { state, options } = device;
  const isGranted = (source: PersonalTextSource): boolean =>
    state.getState().grantedPermissions.includes(source);

  function getTexts(source: PersonalTextSource): string[] {
    if (!isGranted(source)) throw new Error(`Permission "${source}" is not granted`);
    return state.getState()[source === 'contacts' ? 'contactNames' : 'smsMessages'];
  }

  return {
    ...createCommonServices(device, 'app'),
    ...mediaServices,
    keyValueStorage: createKeyValueStorage(options.disk),
    secureStorage: createSecureStorage(options.disk),
    crypto: { createUuid: () => crypto.randomUUID(), computeSha256 },
    permissions: {
      isGranted: async (source) => isGranted(source),
      async request(source) {
        device.recordCall({ name: 'requestPermission', value: source });
        const { permissionAnswer, grantedPermissions } = state.getState();
        if (permissionAnswer === 'grant')
          state.setState({ grantedPermissions: [...grantedPermissions, source] });
        return isGranted(source);
      },
      openSettings: async () => device.recordCall({ name: 'openSettings' }),
    },
    personalText: {
      isSupported: (source) => source === 'contacts' || state.getState().platform === 'android',
      countTexts: async (source) => getTexts(source).length,
      readTexts: async (source, offset, limit) => getTexts(source).slice(offset, offset + limit),
    },
    keyboardSetup: {
      async getStatus() {
        const { isKeyboardEnabled, isKeyboardSelected } = state.getState();
        return {
          isEnabled: isKeyboardEnabled,
          isSelected: isKeyboardEnabled && isKeyboardSelected,
          hasFullAccess: device.hasFullAccess(),
        };
      },
      subscribe: (listener) => state.subscribe(() => listener()),
      openKeyboardSettings: async () => device.recordCall({ name: 'openKeyboardSettings' }),
      showKeyboardPicker: async () => device.recordCall({ name: 'showKeyboardPicker' }),
    },
    sharing: {
      shareText: async (text) => device.recordCall({ name: 'shareText', value: text }),
      shareFile: async (uri, mimeType) =>
        device.recordCall({ name: 'shareFile', value: uri, details: mimeType }),
    },
    haptics: { playSelection: () => undefined },
  };
}
