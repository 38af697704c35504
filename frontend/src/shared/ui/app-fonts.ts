import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';

import { TEXT_STYLES, type TextVariant } from './tokens';

export const APP_FONTS = {
  'PlusJakartaSans-500': PlusJakartaSans_500Medium,
  'PlusJakartaSans-700': PlusJakartaSans_700Bold,
  'PlusJakartaSans-800': PlusJakartaSans_800ExtraBold,
  Wordmark: Fraunces_700Bold,
};

// Plus Jakarta Sans has no Arabic or Cyrillic glyphs, and a fallback font would lose the weight.
const SYSTEM_FONT_LANGUAGES = ['ar', 'ps', 'ru'];

export function useTextStyle(variant: TextVariant): TextStyle {
  const { i18n } = useTranslation();
  const { weight, ...metrics } = TEXT_STYLES[variant];
  return SYSTEM_FONT_LANGUAGES.includes(i18n.language)
    ? { ...metrics, fontWeight: weight === '500' ? '400' : '700' }
    : { ...metrics, fontFamily: `PlusJakartaSans-${weight}` };
}
