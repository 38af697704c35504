import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Narrator } from '@/keyboard/runtime/narrator';
import { useAppServices } from '@/services/services-context';
import { Button } from '@/shared/ui/button';
import { SliderField } from '@/shared/ui/slider-field';
import { useShowToast } from '@/shared/ui/toast';
import { SPACING } from '@/shared/ui/tokens';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/storage/models/settings';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { SETTINGS_STORE } from './settings-store';

/** Android reports slider values as 32-bit floats, such as 0.699999. */
function roundRate(rate: number): number {
  return Math.round(rate * 10) / 10;
}

export function SpeechRateControl(): ReactElement {
  const { t, i18n } = useTranslation('typing');
  const { speech } = useAppServices();
  const showToast = useShowToast();
  const store = usePersistedStore(SETTINGS_STORE);
  const { speechRate } = usePersistedState(SETTINGS_STORE);
  const [draggedRate, setDraggedRate] = useState<number | null>(null);

  function saveRate(rate: number): void {
    setDraggedRate(null);
    void store.update((settings) => ({ ...settings, speechRate: roundRate(rate) }));
  }

  async function playSample(): Promise<void> {
    speech.stop();
    const hasVoice = await new Narrator(speech).speakWord(t('speech.sample'), i18n.language, speechRate);
    if (!hasVoice) showToast({ message: t('speech.noVoice'), isError: true });
  }

  return (
    <View style={styles.control}>
      <SliderField
        label={t('speech.rate')}
        valueLabel={t('speech.rateValue', { rate: roundRate(draggedRate ?? speechRate) })}
        value={speechRate}
        minimum={MIN_SPEECH_RATE}
        maximum={MAX_SPEECH_RATE}
        step={0.1}
        onChange={setDraggedRate}
        onChangeEnd={saveRate}
      />
      <Button label={t('speech.playSample')} icon="play" variant="soft" isCompact onPress={playSample} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.xxs, padding: SPACING.md },
});
