import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';

import { MESSAGE_EFFECT_IDS, type MessageEffectId } from '@/animation/message/message-effects';
import { useThumbnailAnimations, type MessageAnimations } from '@/animation/message/use-message-animations';
import { AnimationView } from '@/animation/scene/scene-view';

import { useKeyboardStyle } from '../runtime/runtime-context';

const RING_WIDTH = 2;
const TILE_INSET = RING_WIDTH + 1;

type EffectListProps = {
  animations: MessageAnimations;
  selectedId: MessageEffectId;
  tileSize: number;
  /** Makes the list a grid that scrolls vertically. Without it, the list is one row. */
  columnCount?: number;
  onSelect: (effectId: MessageEffectId) => void;
};

/** The effects as thumbnails of the user's text. */
export function EffectList({
  animations,
  selectedId,
  tileSize,
  columnCount,
  onSelect,
}: EffectListProps): ReactElement {
  const { t } = useTranslation('animation');
  const { panel } = useKeyboardStyle();
  const thumbnailAnimations = useThumbnailAnimations(animations);
  return (
    <FlatList
      key={columnCount}
      role="radiogroup"
      aria-label={t('effect')}
      horizontal={columnCount === undefined}
      numColumns={columnCount}
      showsHorizontalScrollIndicator={false}
      initialNumToRender={7}
      windowSize={3}
      data={MESSAGE_EFFECT_IDS}
      keyExtractor={(effectId) => effectId}
      renderItem={({ item: effectId }) => (
        <Pressable
          role="radio"
          aria-label={t(`effects.${effectId}`)}
          aria-checked={effectId === selectedId}
          onPress={() => onSelect(effectId)}
          style={({ pressed }) => [
            styles.tile,
            { borderColor: effectId === selectedId ? panel.highlightText : 'transparent' },
            pressed && styles.pressed,
          ]}
        >
          <View style={styles.picture}>
            <AnimationView
              animation={thumbnailAnimations[effectId]}
              size={tileSize - 2 * TILE_INSET}
              isPlaying={false}
            />
          </View>
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'center', borderRadius: 12, borderWidth: RING_WIDTH, padding: TILE_INSET - RING_WIDTH },
  pressed: { opacity: 0.62 },
  picture: { borderRadius: 9, overflow: 'hidden' },
});
