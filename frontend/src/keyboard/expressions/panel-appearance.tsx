import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ExpressionAppearanceContext,
  type LabelProps,
  type StateMessageProps,
} from '@/expressions/appearance';
import { ReducedMotionContext, useSystemReducedMotion } from '@/shared/hooks/use-reduced-motion';

import { FullAccessMessage, PanelMessage } from '../panels/panel-message';
import { useKeyboardState, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardText } from '../ui/keyboard-text';

function Label({ color, ...textProps }: LabelProps): ReactElement {
  return <KeyboardText numberOfLines={1} style={[styles.label, { color }]} {...textProps} />;
}

/** Without Full Access an iOS keyboard has no network, so the offline state names that cause instead. */
function StateMessage({ isOffline, ...props }: StateMessageProps): ReactElement {
  const { t } = useTranslation('expressions');
  const hasFullAccess = useKeyboardState((state) => state.environment.hasFullAccess);
  if (isOffline && !hasFullAccess) return <FullAccessMessage reason={t('fullAccessReason')} />;
  return <PanelMessage {...props} />;
}

/** Gives the shared expression components the keyboard's theme and the system's motion setting. */
export function PanelAppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { panel, accent, accentText } = useKeyboardStyle();
  const appearance = useMemo(
    () => ({ colors: { ...panel, accent, accentText }, Label, StateMessage }),
    [panel, accent, accentText],
  );
  const isMotionReduced = useSystemReducedMotion();
  return (
    <ExpressionAppearanceContext value={appearance}>
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ExpressionAppearanceContext>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, fontSize: 13, fontWeight: '600' },
});
