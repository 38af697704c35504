import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import type { KeyAreaStore } from './key-area-state';
import { createTrailStrokes, type TrailStroke } from './trail-strokes';

const STROKE_OPACITY = 0.36;

type SwipeTrailProps = { store: KeyAreaStore; color: string; scale: number };

/** Redraws once per frame from the start of a swipe until its trail has faded. */
export function SwipeTrail({ store, color, scale }: SwipeTrailProps): ReactElement | null {
  const swipe = useStore(store, (state) => state.swipe);
  const [strokes, setStrokes] = useState<readonly TrailStroke[]>([]);

  useEffect(() => {
    if (!swipe) return;
    let frameId = requestAnimationFrame(function drawFrame() {
      const nextStrokes = createTrailStrokes(swipe.path, Date.now());
      setStrokes(nextStrokes);
      if (swipe.isFinished && nextStrokes.length === 0) store.setState({ swipe: null });
      else frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [store, swipe]);

  if (!swipe) return null;
  return (
    <View testID="swipe-trail" style={[StyleSheet.absoluteFill, styles.trail]}>
      <Svg width="100%" height="100%">
        {strokes.map(({ path, width }) => (
          <Path
            key={width}
            d={path}
            fill="none"
            stroke={color}
            strokeOpacity={STROKE_OPACITY}
            strokeWidth={width * scale}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { pointerEvents: 'none' },
});
