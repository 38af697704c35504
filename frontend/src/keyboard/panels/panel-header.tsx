import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKeyboardMetrics, useKeyboardRuntime } from '../runtime/runtime-context';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';

type PanelHeaderProps = {
  /** Replaces the back button's default action, which closes the panel. */
  onBack?: () => void;
  children: ReactNode;
};

/** A row in the strip's position. Its back button lies where the tools button was. */
export function PanelHeader({ onBack, children }: PanelHeaderProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { stripHeight } = useKeyboardMetrics();
  return (
    <View style={[styles.header, { height: stripHeight }]}>
      <KeyboardIconButton
        icon="arrow-left"
        variant="key"
        label={t(onBack ? 'back' : 'backToKeys')}
        onPress={onBack ?? (() => runtime.closePanel())}
        testID={onBack ? 'query-back' : 'panel-back'}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingRight: 8 },
});
