import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { accountScreens } from '@/features/account/routes';
import { animatedMessageScreens } from '@/features/animated-message/routes';
import { avatarScreens } from '@/features/avatar/routes';
import { expressionsScreens } from '@/features/expressions/routes';
import { helpScreens } from '@/features/help/routes';
import { languagesScreens } from '@/features/languages/routes';
import { licencesScreens } from '@/features/licences/routes';
import { marketScreens } from '@/features/market/routes';
import { moderationScreens } from '@/features/moderation/routes';
import { onboardingScreens } from '@/features/onboarding/routes';
import { privacyScreens } from '@/features/privacy/routes';
import { shortcutsScreens } from '@/features/shortcuts/routes';
import { themesScreens } from '@/features/themes/routes';
import { typingScreens } from '@/features/typing/routes';
import { useIsOnboardingComplete } from '@/features/onboarding/onboarding-store';

import { Tabs } from './tabs';

// The first screen whose `if` holds is the initial one: onboarding until it is complete, then the tabs.
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs: { screen: Tabs, if: useIsOnboardingComplete },
    ...onboardingScreens,
    ...accountScreens,
    ...avatarScreens,
    ...animatedMessageScreens,
    ...expressionsScreens,
    ...helpScreens,
    ...languagesScreens,
    ...licencesScreens,
    ...marketScreens,
    ...moderationScreens,
    ...privacyScreens,
    ...shortcutsScreens,
    ...themesScreens,
    ...typingScreens,
  },
});
