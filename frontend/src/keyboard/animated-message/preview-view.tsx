import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import type { MessageEffectId } from '@/animation/message/message-effects';
import type { MessageAnimations } from '@/animation/message/use-message-animations';
import { AnimationView } from '@/animation/scene/scene-view';
import { useReducedMotion } from '@/shared/hooks/use-reduced-motion';

import type { PanelProps } from '../panels/panel-props';
import { useKeyboardMetrics, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardButton } from '../ui/keyboard-button';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import { KeyboardText } from '../ui/keyboard-text';
import { EffectList } from './effect-list';

const PADDING = 8;
const MIN_TILE_SIZE = 54;
const MAX_COLUMN_COUNT = 8;
const PREVIEW_WIDTH_SHARE = 0.5;
/** The composer's keys have no emoji panel, so the preview offers these. */
const QUICK_EMOJI = ['❤️', '😂', '🎉', '🙏', '🔥'];

type PreviewViewProps = PanelProps & {
  animations: MessageAnimations;
  effectId: MessageEffectId;
  onSelectEffect: (effectId: MessageEffectId) => void;
  onAddEmoji: (emoji: string) => void;
  onEdit: () => void;
  onSend: () => void;
};

/** The finished message playing beside the effects, with Send. */
export function PreviewView(props: PreviewViewProps): ReactElement {
  const { width, height, animations, effectId, onSelectEffect, onAddEmoji, onEdit, onSend } = props;
  const { t } = useTranslation('animation');
  const { stripHeight } = useKeyboardMetrics();
  const { panel } = useKeyboardStyle();
  const isMotionReduced = useReducedMotion();
  const previewSize = Math.floor(Math.min(height - stripHeight - PADDING, width * PREVIEW_WIDTH_SHARE));
  const listWidth = width - previewSize - 3 * PADDING;
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(listWidth / MIN_TILE_SIZE));
  return (
    <View style={styles.container}>
      <View style={[styles.header, { height: stripHeight }]}>
        <KeyboardIconButton icon="arrow-left" variant="key" label={t('editText')} onPress={onEdit} />
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.emojiRow}>
          {QUICK_EMOJI.map((emoji) => (
            <Pressable
              key={emoji}
              role="button"
              aria-label={t('addEmoji', { emoji })}
              onPress={() => onAddEmoji(emoji)}
              style={({ pressed }) => [
                styles.emojiButton,
                pressed && { backgroundColor: panel.pressedSurface },
              ]}
            >
              <KeyboardText style={styles.emoji}>{emoji}</KeyboardText>
            </Pressable>
          ))}
        </ScrollView>
        <KeyboardButton icon="send" label={t('send')} onPress={onSend} />
      </View>
      <View style={styles.body}>
        <View accessible role="img" aria-label={t(`effects.${effectId}`)} style={styles.preview}>
          <AnimationView animation={animations[effectId]} size={previewSize} isPlaying={!isMotionReduced} />
        </View>
        <EffectList
          animations={animations}
          selectedId={effectId}
          tileSize={Math.floor(listWidth / columnCount)}
          columnCount={columnCount}
          onSelect={onSelectEffect}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { alignItems: 'center', flexDirection: 'row', paddingRight: PADDING },
  emojiRow: { alignSelf: 'stretch', flex: 1 },
  emojiButton: { alignItems: 'center', borderRadius: 12, justifyContent: 'center', width: 44 },
  emoji: { fontSize: 22 },
  body: { flex: 1, flexDirection: 'row', gap: PADDING, paddingHorizontal: PADDING },
  preview: { alignSelf: 'flex-start', borderRadius: 16, marginTop: 3, overflow: 'hidden' },
});
