import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '@/shared/hooks/use-required-context';

import { AppText } from './app-text';
import { Icon } from './icon';
import { DARK_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

const TOAST_DURATION_MS = 3500;
const LONG_TOAST_DURATION_MS = 7000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { message, isError, action } = toast;
  return (
    <View style={[styles.frame, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={[styles.toast, { backgroundColor: colors.hero }]}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? DARK_COLORS.danger : colors.highlight}
          size={20}
        />
        <AppText variant="small" color="onHero" style={styles.message}>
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
            <AppText variant="label" color="highlight">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    end: SPACING.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    start: SPACING.md,
  },
  toast: {
    alignItems: 'center',
    borderRadius: RADIUS.medium,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)',
    flexDirection: 'row',
    gap: 10,
    maxWidth: 480,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingStart: SPACING.xs,
  },
});
