import type { ThemeAppearance } from '@keyloom/contracts/theme';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KeyboardPreview } from '@/keyboard/keyboard-preview';
import { useAppServices } from '@/services/services-context';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { RADIUS } from '@/shared/ui/tokens';

import { getImageUri } from './theme-images';

/** The width over the height of a preview with its suggestion strip. */
export const FULL_PREVIEW_ASPECT_RATIO = 390 / 276;

export function useSampleWords(): string[] {
  const { t } = useTranslation('themes');
  return useMemo(() => [t('sampleWords.first'), t('sampleWords.second'), t('sampleWords.third')], [t]);
}

type ThemePreviewProps = { theme: ThemeAppearance; width?: number; isThumbnail?: boolean };

/** The keyboard in a theme whose image, if any, is on this phone. */
export function ThemePreview({ theme, width, isThumbnail = false }: ThemePreviewProps): ReactElement {
  const { files } = useAppServices();
  const sampleWords = useSampleWords();
  return (
    <KeyboardPreview
      theme={theme}
      imageUri={getImageUri(files, theme)}
      width={width}
      stripWords={isThumbnail ? undefined : sampleWords}
      style={isThumbnail ? styles.thumbnail : styles.full}
    />
  );
}

/** Omitted in a short window, where it would fill the sheet and hide the actions. */
export function SheetPreview({ theme }: { theme: ThemeAppearance }): ReactElement | null {
  return useContentLayout().isShort ? null : <ThemePreview theme={theme} />;
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: RADIUS.small },
  full: { alignSelf: 'center', borderRadius: RADIUS.medium },
});
