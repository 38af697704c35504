import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FrameCapture, type CaptureRequest } from '@/animation/gif/frame-capture';

import { useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardButton } from '../ui/keyboard-button';
import { KeyboardText } from '../ui/keyboard-text';

type RenderingViewProps = { request: CaptureRequest; progress: number; onCancel: () => void };

export function RenderingView({ request, progress, onCancel }: RenderingViewProps): ReactElement {
  const { t } = useTranslation(['animation', 'common']);
  const { panel } = useKeyboardStyle();
  const percent = Math.round(progress * 100);
  return (
    <View style={styles.container}>
      <FrameCapture request={request} />
      <View style={styles.status}>
        <KeyboardText style={[styles.title, { color: panel.text }]}>{t('rendering')}</KeyboardText>
        <View
          role="progressbar"
          aria-label={t('rendering')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: panel.divider }]}
        >
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: panel.highlightText }]} />
        </View>
        <KeyboardButton variant="secondary" label={t('common:cancel')} onPress={onCancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 16,
    justifyContent: 'center',
    padding: 8,
  },
  status: { alignItems: 'flex-start', flexShrink: 1, gap: 8, width: 190 },
  title: { fontSize: 15, fontWeight: '600' },
  track: { alignSelf: 'stretch', borderRadius: 3, height: 6, overflow: 'hidden' },
  bar: { height: 6 },
});
