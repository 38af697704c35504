import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors, useIsDarkMode } from '@/shared/ui/use-colors';

import { navigationRef } from './navigation-ref';
import { RootStack } from './root-stack';

const Navigation = createStaticNavigation(RootStack);

// A link opens its screen above the tabs, so that Back leads to Home.
const LINKING = { prefixes: ['keyloom://'], config: { initialRouteName: 'Tabs' as const } };
const DOCUMENT_TITLE = { enabled: false };

export function AppNavigation(): ReactElement {
  const { i18n } = useTranslation();
  const { background, primary } = useColors();
  const baseTheme = useIsDarkMode() ? DarkTheme : DefaultTheme;
  return (
    <Navigation
      ref={navigationRef}
      direction={i18n.dir()}
      documentTitle={DOCUMENT_TITLE}
      linking={LINKING}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background, primary } }}
    />
  );
}
