import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnboardingComplete } from '@/features/onboarding/onboarding-store';
import { useColors, useIsDarkMode } from '@/shared/ui/use-colors';

import { getLinkState, LINK_PREFIXES } from './link-state';
import { navigationRef } from './navigation-ref';
import { RootStack } from './root-stack';

const Navigation = createStaticNavigation(RootStack);

const DOCUMENT_TITLE = { enabled: false };

export function AppNavigation(): ReactElement {
  const { i18n } = useTranslation();
  const { background, primary } = useColors();
  const baseTheme = useIsDarkMode() ? DarkTheme : DefaultTheme;
  // A link opens its screen above this one, so that Back has a destination.
  const initialRouteName = useIsOnboardingComplete() ? 'Tabs' : 'Onboarding';
  return (
    <Navigation
      ref={navigationRef}
      direction={i18n.dir()}
      documentTitle={DOCUMENT_TITLE}
      linking={{ prefixes: LINK_PREFIXES, getStateFromPath: getLinkState, config: { initialRouteName } }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background, primary } }}
    />
  );
}
