import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { KeyboardIcon, type KeyboardIconName } from '@/keyboard/ui/keyboard-icon';
import { LEFT_TO_RIGHT_STYLE } from '@/keyboard/ui/layout-direction';
import { TAB_ROLE } from '@/shared/ui/tab-role';

import { useExpressionAppearance } from '../appearance';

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
  const { colors, isMirrored, Label } = useExpressionAppearance();
  const scrollViewRef = useRef<ScrollView>(null);
  const [barWidth, setBarWidth] = useState(0);
  const iconWidth = getIconWidth(barWidth, categories.length);
  const centeredIdRef = useRef<string>(undefined);
  const [centers, setCenters] = useState<Record<string, number>>({});
  const selectedCenter = selectedId === undefined ? undefined : centers[selectedId];

  // The scroll view itself stays left to right, because the platforms disagree about mirrored offsets.
  useEffect(() => {
    if (selectedCenter === undefined || barWidth === 0) return;
    const isNewSelection = centeredIdRef.current !== undefined && centeredIdRef.current !== selectedId;
    centeredIdRef.current = selectedId;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - barWidth / 2),
      animated: isNewSelection,
    });
  }, [selectedId, selectedCenter, barWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
      role="tablist"
      style={[styles.bar, LEFT_TO_RIGHT_STYLE]}
      contentContainerStyle={[styles.content, isMirrored && styles.mirrored]}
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
            onLayout={({ nativeEvent: { layout } }) =>
              setCenters((current) => ({ ...current, [id]: layout.x + layout.width / 2 }))
            }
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
  mirrored: { flexDirection: 'row-reverse' },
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
