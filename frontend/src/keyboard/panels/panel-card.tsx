import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useKeyboardStyle } from '../runtime/runtime-context';

const GRID_GAP = 8;

export type CardColors = { text: string; secondaryText: string; icon: string };

type PanelCardProps = {
  label: string;
  onPress: () => void;
  /** `switch` and `radio` cards take the accent colour while `isChecked`. */
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: (colors: CardColors) => ReactNode;
};

export function PanelCard({
  label,
  onPress,
  role = 'button',
  isChecked,
  style,
  testID,
  children,
}: PanelCardProps): ReactElement {
  const { panel, actionKey } = useKeyboardStyle();
  const [fill, pressedFill] = isChecked
    ? [actionKey.fill, actionKey.pressedFill]
    : [panel.surface, panel.pressedSurface];
  const colors = isChecked
    ? { text: actionKey.text, secondaryText: actionKey.text, icon: actionKey.text }
    : { text: panel.text, secondaryText: panel.secondaryText, icon: panel.highlightText };
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [styles.card, { backgroundColor: pressed ? pressedFill : fill }, style]}
    >
      {children(colors)}
    </Pressable>
  );
}

/** The width of one of `columnCount` cards in a `CardGrid` that is `gridWidth` wide. */
export function getCardWidth(gridWidth: number, columnCount: number): number {
  return Math.floor((gridWidth - GRID_GAP * (columnCount + 1)) / columnCount);
}

/** The height at which `rowCount` rows of cards fill a `CardGrid` that is `gridHeight` tall. */
export function getCardHeight(gridHeight: number, rowCount: number): number {
  return Math.floor(gridHeight / rowCount - GRID_GAP);
}

export function CardGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView>
      <View style={styles.grid}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 44, borderRadius: 14, justifyContent: 'center' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GRID_GAP,
    paddingHorizontal: GRID_GAP,
    paddingBottom: GRID_GAP,
  },
});
