import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useKeyboardRuntime } from './runtime/runtime-context';
import { KeyboardIconButton } from './ui/keyboard-icon-button';

/** The buttons beside a one-handed keyboard on `side`, within reach of the same thumb. */
export function OneHandedControls({ side }: { side: 'left' | 'right' }): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const otherSide = side === 'left' ? 'right' : 'left';
  return (
    <View style={styles.controls}>
      <KeyboardIconButton
        icon={`chevron-${otherSide}`}
        variant="key"
        label={t(`oneHanded.${otherSide}`)}
        onPress={() => runtime.updatePreferences({ oneHandedSide: otherSide })}
      />
      <KeyboardIconButton
        icon="arrow-expand-horizontal"
        variant="key"
        label={t('oneHanded.exit')}
        onPress={() => runtime.updatePreferences({ oneHandedSide: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, maxWidth: 88, alignItems: 'center', justifyContent: 'center', gap: 16 },
});
