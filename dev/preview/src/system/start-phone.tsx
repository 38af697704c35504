import { createAppServices } from '@keyloom/stand-ins/app-services';
import { createCommonServices } from '@keyloom/stand-ins/common-services';
import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';

import { APP_RESOURCES } from '@/i18n/app-resources';
import { createI18n } from '@/i18n/create-i18n';
import { KeyboardRoot } from '@/keyboard/keyboard-root';

import { inspectLayout } from '../inspector/inspect-layout';
import { inspectMotion } from '../inspector/inspect-motion';
import { createBrowserDevice } from '../services/browser-device';
import { BROWSER_MEDIA_SERVICES } from '../services/browser-media';
import { createBrowserInputHost } from './browser-input-host';
import { followFontScale } from './font-scale';
import { ForegroundApp } from './foreground-app';
import { mirrorSliderTouches } from './mirror-sliders';
import { mountRoot } from './mount-root';
import { installScreenReader } from './screen-reader';
import { blockStrayClicks } from './stray-clicks';

function followAppLinks(device: SimulatedDevice): void {
  device.calls.subscribe((calls) => {
    const { name, value = '' } = calls[calls.length - 1];
    if (name !== 'openApp') return;
    device.state.setState({ foregroundApp: 'keyloom' });
    history.pushState(null, '', value.replace('keyloom://', '/'));
    dispatchEvent(new PopStateEvent('popstate'));
  });
}

/** Mounts the app and the keyboard as two React roots, each with its own services. */
export async function startPhone(): Promise<void> {
  blockStrayClicks();
  const device = await createBrowserDevice(
    window.phoneSetup ?? { apiBaseUrl: process.env.EXPO_PUBLIC_API_URL ?? '', initialFiles: {} },
  );
  const host = createBrowserInputHost(device, document.querySelector('#keyboard') as HTMLElement);
  const appServices = createAppServices(device, BROWSER_MEDIA_SERVICES);
  const keyboardServices = { ...createCommonServices(device, 'keyboard'), textInputHost: host };
  const i18n = createI18n(APP_RESOURCES, appServices.device.locales);
  const direction = i18n.dir();
  document.body.dir = direction;
  followAppLinks(device);
  followFontScale(device);
  installScreenReader(device);
  if (direction === 'rtl') mirrorSliderTouches();

  mountRoot('root', () => <ForegroundApp device={device} services={appServices} direction={direction} />);
  mountRoot('keyboard', () => <KeyboardRoot services={keyboardServices} />);
  window.phone = {
    device,
    host,
    inspectMotion,
    inspectLayout: () => inspectLayout(i18n.store.data[i18n.language]),
  };
}
