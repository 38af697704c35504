import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { KeyboardIcon, type KeyboardIconName } from '@/keyboard/ui/keyboard-icon';

import { useExpressionAppearance } from '../appearance';

/** The selected category is kept this far from the bar's start, so that its neighbours show. */
const SCROLL_MARGIN = 96;

export type Category = { id: string; title: string; icon?: KeyboardIconName };

type CategoryBarProps = {
  categories: readonly Category[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
};

export function CategoryBar({ categories, selectedId, onSelect }: CategoryBarProps): ReactElement {
  const { colors, Label } = useExpressionAppearance();
  const scrollViewRef = useRef<ScrollView>(null);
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
      role="tablist"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {categories.map(({ id, title, icon }) => {
        const isSelected = id === selectedId;
        const color = isSelected ? colors.highlightText : colors.secondaryText;
        return (
          <Pressable
            key={id}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => onSelect(id)}
            onLayout={(event) => void (offsetsRef.current[id] = event.nativeEvent.layout.x)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.pill,
                  !icon && styles.textPill,
                  isSelected && { backgroundColor: colors.surface },
                  pressed && { backgroundColor: colors.pressedSurface },
                ]}
              >
                {icon ? (
                  <KeyboardIcon name={icon} color={color} size={20} />
                ) : (
                  <Label color={color}>{title}</Label>
                )}
              </View>
            )}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', direction: 'ltr', flex: 1 },
  content: { flexGrow: 1 },
  target: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', maxWidth: 200, minWidth: 38 },
  pill: { alignItems: 'center', borderRadius: 16, height: 32, justifyContent: 'center', minWidth: 32 },
  textPill: { paddingHorizontal: 12 },
});
