import type { PackListing } from '@keyloom/contracts/languages';
import { getLanguage, type Language } from '@keyloom/engine/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useAppServices } from '@/services/services-context';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';
import { MAX_ACTIVE_LANGUAGES } from '@/storage/models/language-selection';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { LanguageRow } from './language-row';
import { moveLanguage } from './language-selection';
import { LANGUAGES_STORE } from './languages-store';

type Drag = { index: number; offset: number };

type ActiveLanguageListProps = {
  listings: readonly PackListing[] | undefined;
  onOpenOptions: (language: Language) => void;
};

/** Rows are dragged by their handle. Screen readers reorder through each row's options instead. */
export function ActiveLanguageList({ listings, onOpenOptions }: ActiveLanguageListProps): ReactElement {
  const { t } = useTranslation('languages');
  const colors = useColors();
  const { haptics } = useAppServices();
  const store = usePersistedStore(LANGUAGES_STORE);
  const { activeLanguages } = usePersistedState(LANGUAGES_STORE);
  const [listHeight, setListHeight] = useState(0);
  const [drag, setDrag] = useState<Drag | null>(null);
  const rowHeight = listHeight / activeLanguages.length;

  function createDrag(index: number, translation: number): Drag {
    const maxOffset = (activeLanguages.length - 1 - index) * rowHeight;
    return { index, offset: Math.max(-index * rowHeight, Math.min(maxOffset, translation)) };
  }

  function getTargetIndex({ index, offset }: Drag): number {
    return index + Math.round(offset / rowHeight);
  }

  function getRowOffset(index: number): number {
    if (!drag) return 0;
    if (index === drag.index) return drag.offset;
    if (index > drag.index && index <= getTargetIndex(drag)) return -rowHeight;
    return index < drag.index && index >= getTargetIndex(drag) ? rowHeight : 0;
  }

  function renderHandle(code: string, index: number): ReactElement {
    const gesture = Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onStart(() => haptics.playSelection())
      .onUpdate(({ translationY }) => setDrag(createDrag(index, translationY)))
      .onEnd(({ translationY }) => {
        void store.update((state) =>
          moveLanguage(state, code, getTargetIndex(createDrag(index, translationY))),
        );
      })
      .onFinalize(() => setDrag(null));
    return (
      <GestureDetector gesture={gesture}>
        <View aria-hidden collapsable={false} testID={`drag-handle-${code}`} style={styles.handle}>
          <Icon name="drag-horizontal-variant" color={colors.secondaryText} />
        </View>
      </GestureDetector>
    );
  }

  const canReorder = activeLanguages.length > 1;
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="smallLabel" color="secondaryText" style={styles.note}>
        {t('sections.active', { activeCount: activeLanguages.length, limit: MAX_ACTIVE_LANGUAGES })}
      </AppText>
      <Card style={styles.card} onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}>
        {activeLanguages.map((code, index) => (
          <View
            key={code}
            style={[
              { borderTopColor: colors.border, borderTopWidth: index > 0 ? 1 : 0 },
              { transform: [{ translateY: getRowOffset(index) }] },
              drag?.index === index && [styles.draggedRow, { backgroundColor: colors.surface }],
            ]}
          >
            <LanguageRow
              language={getLanguage(code)}
              listings={listings}
              onOpenOptions={onOpenOptions}
              dragHandle={canReorder ? renderHandle(code, index) : undefined}
            />
          </View>
        ))}
      </Card>
      {canReorder && (
        <AppText variant="small" color="secondaryText" style={styles.note}>
          {t('reorderHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  note: { paddingHorizontal: SPACING.xxs },
  card: { gap: 0, overflow: 'hidden', padding: 0 },
  draggedRow: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)', zIndex: 1 },
  handle: { alignItems: 'center', height: MIN_TOUCH_SIZE, justifyContent: 'center', width: MIN_TOUCH_SIZE },
});
