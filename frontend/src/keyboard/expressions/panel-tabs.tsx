import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { EXPRESSION_TABS, TAB_ICONS, type BrowserView, type ExpressionTab } from '@/expressions/browser/tabs';
import { TAB_ROLE } from '@/shared/ui/tab-role';

import { useKeyboardRuntime, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardIcon } from '../ui/keyboard-icon';
import { KeyboardText } from '../ui/keyboard-text';

type PanelTabsProps = {
  view: BrowserView;
  showsIcons: boolean;
  /** Spreads the tabs over the free width of their row. */
  isStretched: boolean;
  onSelect: (tab: ExpressionTab) => void;
};

/** The key that returns to the letters, followed by the five tabs. */
export function PanelTabs({ view, showsIcons, isStretched, onSelect }: PanelTabsProps): ReactElement {
  const { t } = useTranslation('expressions');
  const runtime = useKeyboardRuntime();
  const { panel, accent, accentText } = useKeyboardStyle();
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('backToKeys')}
        testID="panel-back"
        onPress={() => runtime.closePanel()}
        style={({ pressed }) => [styles.lettersKey, pressed && { backgroundColor: panel.pressedSurface }]}
      >
        <KeyboardText style={[styles.label, { color: panel.text }]}>{t('lettersKey')}</KeyboardText>
      </Pressable>
      <View role="tablist" style={[styles.tabs, isStretched && styles.stretched]}>
        {EXPRESSION_TABS.map((tab) => {
          const isSelected = tab === view;
          const color = isSelected ? accentText : panel.secondaryText;
          return (
            <Pressable
              key={tab}
              role={TAB_ROLE}
              aria-label={t(`tabs.${tab}`)}
              aria-selected={isSelected}
              testID={`expression-tab-${tab}`}
              onPress={() => onSelect(tab)}
              style={styles.tab}
            >
              {({ pressed }) => (
                <View
                  style={[
                    styles.pill,
                    pressed && { backgroundColor: panel.pressedSurface },
                    isSelected && { backgroundColor: accent },
                  ]}
                >
                  {showsIcons ? (
                    <KeyboardIcon name={TAB_ICONS[tab]} color={color} size={21} />
                  ) : (
                    <KeyboardText numberOfLines={1} style={[styles.label, { color }]}>
                      {t(`tabs.${tab}`)}
                    </KeyboardText>
                  )}
                </View>
              )}
            </Pressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lettersKey: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: 12,
    justifyContent: 'center',
    width: 44,
  },
  tabs: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center' },
  stretched: { flex: 1 },
  tab: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', maxWidth: 110, minWidth: 44 },
  pill: {
    alignItems: 'center',
    borderRadius: 16,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  label: { fontSize: 13.5, fontWeight: '600' },
});
