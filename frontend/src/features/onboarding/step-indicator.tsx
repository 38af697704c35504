import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { AppText } from '@/shared/ui/app-text';
import { RADIUS } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

type StepIndicatorProps = { stepIndex: number; stepCount: number };

export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const colors = useColors();
  const progress = t('progress', { step: stepIndex + 1, stepCount });
  useAnnouncement(progress);
  return (
    <View style={styles.indicator}>
      <AppText variant="smallLabel" color="secondaryText" maxFontSizeMultiplier={1.4}>
        {progress}
      </AppText>
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: index <= stepIndex ? colors.primary : colors.border }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1, gap: 6 },
  segments: { flexDirection: 'row', gap: 5 },
  segment: { borderRadius: RADIUS.pill, flex: 1, height: 5 },
});
