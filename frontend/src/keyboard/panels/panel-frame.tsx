import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKeyboardMetrics, useKeyboardRuntime, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import { KeyboardText } from '../ui/keyboard-text';

type PanelFrameProps = { title: string; action?: ReactNode; children: ReactNode };

/** A panel with a header in the strip's position. Its back button lies where the toolbar button was. */
export function PanelFrame({ title, action, children }: PanelFrameProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { panel } = useKeyboardStyle();
  const { stripHeight } = useKeyboardMetrics();
  return (
    <View style={styles.frame}>
      <View style={[styles.header, { height: stripHeight }]}>
        <KeyboardIconButton
          icon="arrow-left"
          variant="key"
          label={t('backToKeys')}
          onPress={() => runtime.closePanel()}
          testID="panel-back"
        />
        <KeyboardText role="heading" numberOfLines={1} style={[styles.title, { color: panel.text }]}>
          {title}
        </KeyboardText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 8 },
  title: { flex: 1, fontSize: 16, fontWeight: '600' },
});
