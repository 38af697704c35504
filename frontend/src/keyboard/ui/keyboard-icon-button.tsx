import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardIcon, type KeyboardIconName } from './keyboard-icon';

type KeyboardIconButtonProps = {
  icon: KeyboardIconName;
  label: string;
  onPress: () => void;
  /** `plain` has no fill, `key` has a letter key's colours, and `accent` marks a mode that is on. */
  variant?: 'plain' | 'key' | 'accent';
  /** The icon's colour in the `plain` variant. The default suits a panel. */
  color?: string;
  testID?: string;
};

export function KeyboardIconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  testID,
}: KeyboardIconButtonProps): ReactElement {
  const style = useKeyboardStyle();
  const colors = {
    plain: { fill: 'transparent', pressedFill: style.strip.pressedFill, text: color ?? style.panel.text },
    key: style.letterKey,
    accent: style.actionKey,
  }[variant];
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} testID={testID} style={styles.target}>
      {({ pressed }) => (
        <View style={[styles.circle, { backgroundColor: pressed ? colors.pressedFill : colors.fill }]}>
          <KeyboardIcon name={icon} color={colors.text} size={variant === 'plain' ? 22 : 19} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: 44, height: 44, maxHeight: '100%', alignItems: 'center', justifyContent: 'center' },
  circle: { width: 32, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
