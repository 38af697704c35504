import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardIcon, type KeyboardIconName } from './keyboard-icon';
import { KeyboardText } from './keyboard-text';

type KeyboardButtonProps = {
  label: string;
  onPress: () => void;
  icon?: KeyboardIconName;
  variant?: 'primary' | 'secondary';
  testID?: string;
};

/** A labelled pill. Its touch target is taller than the pill, and fills a header or the strip. */
export function KeyboardButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  testID,
}: KeyboardButtonProps): ReactElement {
  const { actionKey, panel } = useKeyboardStyle();
  const colors =
    variant === 'primary'
      ? actionKey
      : { fill: panel.surface, pressedFill: panel.pressedSurface, text: panel.text };
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} testID={testID} style={styles.target}>
      {({ pressed }) => (
        <View style={[styles.pill, { backgroundColor: pressed ? colors.pressedFill : colors.fill }]}>
          {icon && <KeyboardIcon name={icon} color={colors.text} size={17} />}
          <KeyboardText numberOfLines={1} style={[styles.label, { color: colors.text }]}>
            {label}
          </KeyboardText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, height: 44, maxHeight: '100%', justifyContent: 'center' },
  pill: {
    height: 34,
    minWidth: 56,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 15,
    borderRadius: 17,
  },
  label: { flexShrink: 1, fontSize: 14, fontWeight: '600' },
});
