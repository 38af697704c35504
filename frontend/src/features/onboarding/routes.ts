import { OnboardingScreen } from './onboarding-screen';
import { useIsOnboardingComplete } from './onboarding-store';
import { SetupScreen } from './setup-screen';

function useNeedsOnboarding(): boolean {
  return !useIsOnboardingComplete();
}

export const onboardingScreens = {
  Onboarding: { screen: OnboardingScreen, if: useNeedsOnboarding },
  Setup: { screen: SetupScreen, linking: 'setup' },
};
