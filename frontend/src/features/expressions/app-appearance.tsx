import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  ExpressionAppearanceContext,
  type LabelProps,
  type StateMessageProps,
} from '@/expressions/appearance';
import { AppText } from '@/shared/ui/app-text';
import { EmptyState } from '@/shared/ui/empty-state';
import { useColors } from '@/shared/ui/use-colors';

/** Labels sit in rows of a fixed height, which holds this much enlargement. */
const MAXIMUM_FONT_SCALE = 1.4;

function Label({ color, ...textProps }: LabelProps): ReactElement {
  return (
    <AppText
      variant="smallLabel"
      numberOfLines={1}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={[styles.label, { color }]}
      {...textProps}
    />
  );
}

function StateMessage({ icon, title, message, action }: StateMessageProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      <EmptyState icon={icon} tint="orange" title={title} message={message} action={action} />
    </ScrollView>
  );
}

/** Gives the shared expression components the app's colours and type. */
export function AppAppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const isMirrored = useTranslation().i18n.dir() === 'rtl';
  const appearance = useMemo(
    () => ({
      colors: {
        surface: colors.surface,
        pressedSurface: colors.surfaceMuted,
        text: colors.text,
        secondaryText: colors.secondaryText,
        highlightText: colors.primary,
        accent: colors.primary,
        accentText: colors.onPrimary,
      },
      isMirrored,
      Label,
      StateMessage,
    }),
    [colors, isMirrored],
  );
  return <ExpressionAppearanceContext value={appearance}>{children}</ExpressionAppearanceContext>;
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  state: { flexGrow: 1 },
});
