import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { type Colors, MIN_TOUCH_SIZE } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `outlined` is for headers, `plain` for rows and fields. */
  variant?: 'outlined' | 'plain';
  color?: keyof Colors;
  isDisabled?: boolean;
  testID?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'plain' ? 'secondaryText' : 'text',
  isDisabled = false,
  testID,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const outline = { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={[styles.button, variant === 'outlined' && outline]}
    >
      <Icon name={icon} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: 14,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
});
