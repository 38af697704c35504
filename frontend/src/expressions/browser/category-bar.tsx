import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { KeyboardIcon, type KeyboardIconName } from '@/keyboard/ui/keyboard-icon';
import { LEFT_TO_RIGHT_STYLE } from '@/keyboard/ui/layout-direction';
import { TAB_ROLE } from '@/shared/ui/tab-role';

import { useExpressionAppearance } from '../appearance';

/** The selected category is kept this far from the bar's start, so that its neighbours show. */
const SCROLL_MARGIN = 96;

const MINIMUM_TARGET_WIDTH = 44;

/** When the icons overflow, the bar's edge cuts one in half, which shows that it scrolls. */
function getIconWidth(barWidth: number, iconCount: number): number {
  const fittingCount = barWidth / MINIMUM_TARGET_WIDTH;
  if (fittingCount < 1 || fittingCount >= iconCount) return MINIMUM_TARGET_WIDTH;
  return barWidth / (Math.round(fittingCount) - 0.5);
}

export type Category = { id: string; title: string; icon?: KeyboardIconName };

type CategoryBarProps = {
  categories: readonly Category[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
};

export function CategoryBar({ categories, selectedId, onSelect }: CategoryBarProps): ReactElement {
  const { colors, Label } = useExpressionAppearance();
  const scrollViewRef = useRef<ScrollView>(null);
  const [barWidth, setBarWidth] = useState(0);
  const iconWidth = getIconWidth(barWidth, categories.length);
  const offsetsRef = useRef<Record<string, number>>({});

  useEffect(() => {
    const offset = selectedId === undefined ? undefined : offsetsRef.current[selectedId];
    if (offset !== undefined) scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }, [selectedId]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
      role="tablist"
      style={[styles.bar, LEFT_TO_RIGHT_STYLE]}
      contentContainerStyle={styles.content}
    >
      {categories.map(({ id, title, icon }) => {
        const isSelected = id === selectedId;
        const color = isSelected ? colors.highlightText : colors.secondaryText;
        return (
          <Pressable
            key={id}
            role={TAB_ROLE}
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => onSelect(id)}
            onLayout={(event) => void (offsetsRef.current[id] = event.nativeEvent.layout.x)}
            style={({ pressed }) => [
              styles.target,
              icon ? { minWidth: iconWidth } : styles.textTarget,
              pressed && { backgroundColor: colors.pressedSurface },
            ]}
          >
            {icon ? (
              <KeyboardIcon name={icon} color={color} size={21} />
            ) : (
              <Label color={color}>{title}</Label>
            )}
            {isSelected && <View style={[styles.indicator, { backgroundColor: color }]} />}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', flex: 1 },
  content: { flexGrow: 1 },
  target: {
    alignItems: 'center',
    borderRadius: 12,
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: MINIMUM_TARGET_WIDTH,
  },
  textTarget: { flexGrow: 0, paddingHorizontal: 11 },
  indicator: { borderRadius: 2, bottom: 3, height: 3, position: 'absolute', width: 20 },
});
