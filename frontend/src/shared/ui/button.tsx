import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { type Colors, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

type Appearance = { content: keyof Colors; fill?: keyof Colors; border?: keyof Colors };

const APPEARANCES = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'surface', border: 'border' },
  soft: { content: 'primary', fill: 'primarySoft' },
  highlight: { content: 'onHighlight', fill: 'highlight' },
  danger: { content: 'danger', fill: 'dangerSoft' },
  text: { content: 'primary' },
} satisfies Record<string, Appearance>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  /** A pill for cards and rows, in place of the full-height button of a form. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { content, fill, border }: Appearance = APPEARANCES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      testID={testID}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} size="small" />}
      {!isLoading && icon && <Icon name={icon} color={colors[content]} size={isCompact ? 18 : 20} />}
      <AppText
        variant={isCompact ? 'smallLabel' : 'label'}
        color={content}
        maxFontSizeMultiplier={isCompact ? 1.4 : 2}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.medium,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  compact: { borderRadius: RADIUS.pill, gap: 6, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
