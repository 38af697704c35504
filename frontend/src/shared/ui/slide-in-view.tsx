import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';

import { useReducedMotion } from '@/shared/hooks/use-reduced-motion';

const SLIDE_DISTANCE = 64;
const SLIDE_DURATION_MS = 240;

/** Slides up into its position when it mounts, unless motion is reduced. */
export function SlideInView({ style, ...viewProps }: ViewProps): ReactElement {
  const initialOffset = useReducedMotion() ? 0 : SLIDE_DISTANCE;
  const [translateY] = useState(() => new Animated.Value(initialOffset));

  useEffect(() => {
    if (initialOffset === 0) return;
    const easing = Easing.out(Easing.cubic);
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing,
      useNativeDriver: true,
    }).start();
  }, [translateY, initialOffset]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...viewProps} />;
}
