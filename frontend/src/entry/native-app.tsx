import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppRoot } from '@/root/app-root';
import { createAppServices } from '@/services/native/app-services';

void SplashScreen.preventAutoHideAsync();
const services = createAppServices();

export function NativeApp(): ReactElement {
  return <AppRoot services={services} onReady={SplashScreen.hide} />;
}
