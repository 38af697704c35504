import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveAppearance } from '@/features/themes/use-active-appearance';
import { KeyboardPreview } from '@/keyboard/keyboard-preview';
import { RADIUS } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

type FramedPreviewProps = Omit<ComponentProps<typeof KeyboardPreview>, 'theme' | 'imageUri'>;

/** The keyboard in the active theme, in a frame that sets it off from the screen. */
export function FramedPreview(previewProps: FramedPreviewProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.hero }]}>
      <KeyboardPreview {...useActiveAppearance()} {...previewProps} style={styles.preview} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: 22, maxWidth: 540, padding: 6, width: '100%' },
  preview: { borderRadius: RADIUS.medium },
});
