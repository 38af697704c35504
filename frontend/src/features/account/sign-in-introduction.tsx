import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import type { IconName } from '@/shared/ui/icon';

import { AccountHero } from './account-hero';

// In a shorter window, or with larger text, the hero card would push the field and its button under the keyboard.
const HERO_MIN_WINDOW_HEIGHT = 740;

type SignInIntroductionProps = { icon: IconName; title: string; message: string };

export function SignInIntroduction(props: SignInIntroductionProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale >= HERO_MIN_WINDOW_HEIGHT) return <AccountHero {...props} />;
  return <AppText color="secondaryText">{props.message}</AppText>;
}
