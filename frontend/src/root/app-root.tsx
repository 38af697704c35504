import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { APP_RESOURCES } from '@/i18n/app-resources';
import { createI18n } from '@/i18n/create-i18n';
import { AppNavigation } from '@/navigation/app-navigation';
import type { AppServices } from '@/services';
import { ReducedMotionContext, useSystemReducedMotion } from '@/shared/hooks/use-reduced-motion';
import { APP_FONTS } from '@/shared/ui/app-fonts';

import { type AppInstance, createAppInstance } from './app-instance';
import { AppProviders } from './app-providers';
import { FailureBoundary, FailureScreen } from './failure-boundary';
import { useStorageLifecycle } from './use-storage-lifecycle';

type AppRootProps = {
  services: AppServices;
  /** Called when the first screen can be shown, so that the entry point can hide the splash screen. */
  onReady?: () => void;
};

export function AppRoot({ services, onReady }: AppRootProps): ReactElement {
  const [i18n] = useState(() => createI18n(APP_RESOURCES, services.device.locales));
  const [areFontsLoaded, fontError] = useFonts(APP_FONTS);
  const [instance, setInstance] = useState<AppInstance | 'loading' | 'failed'>('loading');
  const isMotionReduced = useSystemReducedMotion();
  const isReady = (areFontsLoaded || fontError !== null) && instance !== 'loading';

  const loadInstance = useCallback(() => {
    createAppInstance(services).then(setInstance, () => setInstance('failed'));
  }, [services]);
  useEffect(loadInstance, [loadInstance]);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  return (
    // The system's direction follows the phone's language, which the interface may not have.
    <GestureHandlerRootView style={{ flex: 1, direction: i18n.dir() }}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="auto" />
          {isReady && instance === 'failed' && (
            <FailureScreen message={i18n.t('storage.startFailed')} onRetry={loadInstance} />
          )}
          {isReady && instance !== 'failed' && (
            <AppProviders instance={instance}>
              <ReducedMotionContext value={isMotionReduced}>
                <RunningApp instance={instance} />
              </ReducedMotionContext>
            </AppProviders>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RunningApp({ instance }: { instance: AppInstance }): ReactElement {
  useStorageLifecycle(instance);
  return (
    <FailureBoundary>
      <AppNavigation />
    </FailureBoundary>
  );
}
