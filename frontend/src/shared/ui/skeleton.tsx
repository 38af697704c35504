import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useReducedMotion } from '@/shared/hooks/use-reduced-motion';

import { ListGroup } from './list-group';
import { RADIUS, SPACING } from './tokens';
import { useColors } from './use-colors';

const PULSE_DURATION_MS = 700;

type SkeletonProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Pulses its placeholder blocks together, and reads as one "Loading" element. */
export function Skeleton({ children, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const steps = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[style, { opacity }]}>
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = { width?: DimensionValue; height: number; radius?: number };

export function SkeletonBlock({ width, height, radius = RADIUS.small }: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }} />;
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={38} height={38} />
            <View style={styles.lines}>
              <SkeletonBlock width="45%" height={13} />
              <SkeletonBlock width="75%" height={11} />
            </View>
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.xs },
});
