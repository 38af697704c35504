import Ionicons from '@expo/vector-icons/Ionicons';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppServices } from '@/services/services-context';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { AppText } from '@/shared/ui/app-text';
import { CONTENT_MAX_WIDTHS, MIN_TOUCH_SIZE, SPACING } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';
import { useColors } from '@/shared/ui/use-colors';

const TABS = [
  { name: 'Home', labelKey: 'tabs.home', icon: 'home' },
  { name: 'Themes', labelKey: 'tabs.themes', icon: 'color-palette' },
  { name: 'Market', labelKey: 'tabs.market', icon: 'storefront' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { haptics } = useAppServices();
  const { isShort } = useContentLayout();
  const appearance = { backgroundColor: colors.surface, borderTopColor: colors.border };

  function selectTab(index: number): void {
    const route = state.routes[index];
    haptics.playSelection();
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, appearance, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, labelKey, icon }, index) => {
          const isSelected = state.index === index;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={[styles.tab, isShort && styles.shortTab]}
            >
              <Ionicons
                aria-hidden
                name={isSelected ? icon : `${icon}-outline`}
                size={23}
                color={colors[color]}
              />
              <AppText variant="smallLabel" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', maxWidth: CONTENT_MAX_WIDTHS.reading, width: '100%' },
  tab: { alignItems: 'center', flex: 1, gap: 1, justifyContent: 'center', minHeight: 58 },
  shortTab: { flexDirection: 'row', gap: SPACING.xs, minHeight: MIN_TOUCH_SIZE },
  label: { fontSize: 12 },
});
