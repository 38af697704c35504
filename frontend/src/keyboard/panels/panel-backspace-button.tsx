import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useKeyboardRuntime, useKeyboardStyle } from '../runtime/runtime-context';
import { REPEAT_INTERVAL_MS, REPEAT_START_TIMEOUT_MS } from '../touch/touch-thresholds';
import { KeyboardIcon } from '../ui/keyboard-icon';

/** Deletes in the host app's field from inside a panel, and repeats while it is held. */
export function PanelBackspaceButton(): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { panel } = useKeyboardStyle();
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);
  const deleteCharacter = () => runtime.field.dispatch({ type: 'backspace' });
  useEffect(() => () => clearInterval(repeatTimer.current), []);

  return (
    <Pressable
      role="button"
      aria-label={t('keys.backspace')}
      testID="panel-backspace"
      delayLongPress={REPEAT_START_TIMEOUT_MS}
      onPressIn={() => runtime.playFeedback('delete')}
      onPress={deleteCharacter}
      onLongPress={() => {
        deleteCharacter();
        repeatTimer.current = setInterval(deleteCharacter, REPEAT_INTERVAL_MS);
      }}
      onPressOut={() => clearInterval(repeatTimer.current)}
      style={({ pressed }) => [styles.button, pressed && { backgroundColor: panel.pressedSurface }]}
    >
      <KeyboardIcon name="backspace-outline" color={panel.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 48,
    height: 44,
    maxHeight: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});
