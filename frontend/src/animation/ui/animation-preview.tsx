import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReducedMotion } from '@/shared/hooks/use-reduced-motion';
import { Icon } from '@/shared/ui/icon';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';
import { useColors } from '@/shared/ui/use-colors';

import type { SceneAnimation } from '../scene/scene';
import { AnimationView } from '../scene/scene-view';

type AnimationPreviewProps = {
  animation: SceneAnimation;
  size: number;
  /** Stops the preview while the processor is needed for a GIF. */
  isSuspended?: boolean;
};

/** A live preview that a tap pauses. It starts paused when the system asks for reduced motion. */
export function AnimationPreview({
  animation,
  size,
  isSuspended = false,
}: AnimationPreviewProps): ReactElement {
  const { t } = useTranslation('animation');
  const colors = useColors();
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  return (
    <Touchable
      aria-label={t(isPaused ? 'play' : 'pause')}
      testID="animation-preview"
      onPress={() => setIsPaused(!isPaused)}
      style={styles.preview}
    >
      <AnimationView animation={animation} size={size} isPlaying={isFocused && !isPaused && !isSuspended} />
      {isPaused && (
        <View style={[styles.playBadge, { backgroundColor: colors.scrim }]}>
          <Icon name="play" color={colors.onHero} size={18} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', borderRadius: RADIUS.large, overflow: 'hidden' },
  playBadge: {
    borderRadius: RADIUS.pill,
    end: SPACING.xs,
    padding: SPACING.xxs,
    position: 'absolute',
    top: SPACING.xs,
  },
});
