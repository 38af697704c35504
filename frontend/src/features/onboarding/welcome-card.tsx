import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUILT_IN_THEMES } from '@/features/themes/built-in-themes';
import { KeyboardPreview } from '@/keyboard/keyboard-preview';
import { Card } from '@/shared/ui/card';
import { RADIUS, SPACING } from '@/shared/ui/tokens';

/** Shows the keyboard in the built-in theme at `themeIndex`. */
export function WelcomeCard({ themeIndex }: { themeIndex: number }): ReactElement {
  return (
    <Card variant="hero" style={styles.card}>
      <KeyboardPreview theme={BUILT_IN_THEMES[themeIndex]} style={styles.preview} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.lg },
  preview: { borderRadius: RADIUS.medium, maxWidth: 380 },
});
