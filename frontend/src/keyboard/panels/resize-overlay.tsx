import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/shared/clamp';
import { MAX_HEIGHT_SCALE, MIN_HEIGHT_SCALE } from '@/storage/database/preference-repository';

import { useKeyboardMetrics, useKeyboardRuntime, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardButton } from '../ui/keyboard-button';
import { KeyboardIcon } from '../ui/keyboard-icon';
import { KeyboardText } from '../ui/keyboard-text';
import { useReadingDirectionStyle } from '../ui/layout-direction';

const ACCESSIBLE_STEP = 0.05;

type ResizeOverlayProps = {
  heightScale: number;
  /** Called during a drag with the scale to draw, and with null when the drag has ended. */
  onDraftChange: (heightScale: number | null) => void;
};

function normalizeScale(heightScale: number): number {
  return clamp(Math.round(heightScale * 100) / 100, MIN_HEIGHT_SCALE, MAX_HEIGHT_SCALE);
}

/** Covers the keys while the height is adjusted. Each finished drag is saved. */
export function ResizeOverlay({ heightScale, onDraftChange }: ResizeOverlayProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { accent, accentText, panel } = useKeyboardStyle();
  const { defaultHeight, heightScale: savedScale, heightPreference } = useKeyboardMetrics();
  const directionStyle = useReadingDirectionStyle();
  const percentage = Math.round(heightScale * 100);
  const saveScale = (scale: number) =>
    runtime.updatePreferences({ [heightPreference]: normalizeScale(scale) });
  const getDraggedScale = (translationY: number) => normalizeScale(savedScale - translationY / defaultHeight);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationY }) => onDraftChange(getDraggedScale(translationY)))
    .onEnd(({ translationY }) => saveScale(getDraggedScale(translationY)))
    .onFinalize(() => onDraftChange(null));

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { borderColor: accent }]}>
      <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: panel.fill }]} />
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          testID="resize-handle"
          aria-label={t('resize.handle')}
          aria-valuemin={MIN_HEIGHT_SCALE * 100}
          aria-valuemax={MAX_HEIGHT_SCALE * 100}
          aria-valuenow={percentage}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            saveScale(savedScale + (actionName === 'increment' ? ACCESSIBLE_STEP : -ACCESSIBLE_STEP))
          }
          style={styles.handleTarget}
        >
          <View style={[styles.handle, { backgroundColor: accent }]}>
            <KeyboardIcon name="drag-horizontal-variant" color={accentText} />
          </View>
        </View>
      </GestureDetector>
      <View style={styles.center}>
        <View style={[styles.card, directionStyle, { backgroundColor: panel.surface }]}>
          <View style={styles.reading}>
            <KeyboardText testID="resize-value" style={[styles.value, { color: panel.text }]}>
              {t('resize.value', { percentage })}
            </KeyboardText>
            <KeyboardText style={[styles.hint, { color: panel.secondaryText }]}>
              {t('resize.hint')}
            </KeyboardText>
          </View>
          <View style={styles.actions}>
            <KeyboardButton variant="secondary" label={t('resize.reset')} onPress={() => saveScale(1)} />
            <KeyboardButton label={t('resize.done')} onPress={() => runtime.closePanel()} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { borderTopWidth: 2 },
  scrim: { opacity: 0.55 },
  handleTarget: { height: 48, alignItems: 'center' },
  handle: {
    width: 72,
    height: 24,
    alignItems: 'center',
    borderBottomLeftRadius: 14,
    borderBottomRightRadius: 14,
  },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 24 },
  card: {
    maxWidth: '96%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderRadius: 20,
    boxShadow: '0px 4px 18px rgba(8, 12, 32, 0.25)',
  },
  reading: { flexShrink: 1 },
  value: { fontSize: 22, fontWeight: '700', fontVariant: ['tabular-nums'] },
  hint: { fontSize: 12 },
  actions: { flexDirection: 'row', gap: 4 },
});
