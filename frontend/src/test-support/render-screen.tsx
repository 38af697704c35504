import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { APP_RESOURCES } from '@/i18n/app-resources';
import { createI18n } from '@/i18n/create-i18n';
import { navigationRef } from '@/navigation/navigation-ref';
import { createAppInstance } from '@/root/app-instance';
import { AppProviders } from '@/root/app-providers';
import type { AppServices } from '@/services';

const Stack = createNativeStackNavigator();

type RenderOptions = { params?: object; otherScreens?: Record<string, ComponentType<never>> };

/** Launches an app instance on `services` that shows only this screen, and resolves to the instance. */
export async function renderScreen(
  ScreenComponent: ComponentType<never>,
  services: AppServices,
  { params, otherScreens = {} }: RenderOptions = {},
) {
  const instance = await createAppInstance(services);
  // A garbage-collection timer would keep Jest running.
  const { queries, mutations } = instance.queryClient.getDefaultOptions();
  instance.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={createI18n(APP_RESOURCES, services.device.locales)}>
          <AppProviders instance={instance}>
            <NavigationContainer ref={navigationRef}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="ScreenUnderTest" component={ScreenComponent} initialParams={params} />
                {Object.entries(otherScreens).map(([name, component]) => (
                  <Stack.Screen key={name} name={name} component={component} />
                ))}
              </Stack.Navigator>
            </NavigationContainer>
          </AppProviders>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  // The providers render their children once the stored session has been read.
  await act(async () => {});
  return instance;
}
