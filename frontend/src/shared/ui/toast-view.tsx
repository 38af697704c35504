import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { DARK_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

// A toast covers the screen below it, and cannot scroll.
const MAX_FONT_SCALE = 1.5;

export type Toast = {
  message: string;
  isError?: boolean;
  /** Shows a spinner, for an action whose result will replace this toast. */
  isPending?: boolean;
  action?: { label: string; onPress: () => void };
};

type ToastViewProps = { toast: Toast; onDismiss: () => void };

export function ToastView({ toast, onDismiss }: ToastViewProps): ReactElement {
  const colors = useColors();
  const { message, isError, isPending, action } = toast;
  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.toast }]}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.highlight} />
      ) : (
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? DARK_COLORS.danger : colors.highlight}
          size={20}
        />
      )}
      <AppText variant="small" color="onHero" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <AppText variant="label" color="highlight" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: RADIUS.medium,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)',
    flexDirection: 'row',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, maxWidth: 400, paddingVertical: 14 },
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingStart: SPACING.xs,
  },
});
