import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

/** Keys keep their physical positions when the device's language is written right to left. */
export const LEFT_TO_RIGHT_STYLE: ViewStyle = { direction: 'ltr' };

/** Restores the interface language's direction for content that is read, inside the left-to-right keyboard. */
export function useReadingDirectionStyle(): { direction: 'ltr' | 'rtl' } {
  return { direction: useTranslation().i18n.dir() };
}
