import { applyOpacity } from '@keyloom/contracts/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';
import { useColors } from '@/shared/ui/use-colors';

/** Keeps a swatch of the card's own colour visible. */
const OUTLINE_OPACITY = 0.22;

type SwatchProps = {
  label: string;
  /** Drawn as equal stripes. */
  colors: readonly string[];
  isSelected: boolean;
  /** Makes the swatch a button that opens more choices, instead of a radio button. */
  isExpanded?: boolean;
  onPress: () => void;
  /** An icon over the colours. */
  children?: ReactNode;
};

export function Swatch({
  label,
  colors,
  isSelected,
  isExpanded,
  onPress,
  children,
}: SwatchProps): ReactElement {
  const { primary, text } = useColors();
  return (
    <Touchable
      {...(isExpanded === undefined
        ? { role: 'radio', 'aria-checked': isSelected }
        : { 'aria-expanded': isExpanded })}
      aria-label={label}
      onPress={onPress}
      style={[styles.ring, { borderColor: isSelected ? primary : 'transparent' }]}
    >
      <View style={[styles.disc, { borderColor: applyOpacity(text, OUTLINE_OPACITY) }]}>
        {colors.map((color, index) => (
          <View key={index} style={[styles.stripe, { backgroundColor: color }]} />
        ))}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  disc: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    height: 36,
    overflow: 'hidden',
    position: 'absolute',
    width: 36,
    zIndex: -1,
  },
  stripe: { flex: 1 },
});
