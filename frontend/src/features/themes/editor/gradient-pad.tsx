import { applyOpacity, BLACK, WHITE } from '@keyloom/contracts/theme';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { LEFT_TO_RIGHT_STYLE } from '@/keyboard/ui/layout-direction';
import { clamp } from '@/shared/clamp';
import { MIN_TOUCH_SIZE } from '@/shared/ui/tokens';

const THUMB_SIZE = 26;
const CORNER_RADIUS = 11;

/** Both coordinates run from 0 to 1. */
type PadPosition = { x: number; y: number };

type GradientPadProps = {
  /** Evenly spaced from left to right. */
  colors: readonly string[];
  /** Fades the pad to black towards the bottom. */
  isShaded?: boolean;
  height: number;
  position: PadPosition;
  thumbColor: string;
  onMove: (position: PadPosition) => void;
  testID: string;
};

/** A draggable thumb on a gradient. Screen readers use the hex field beside it instead. */
export function GradientPad({
  colors,
  isShaded,
  height,
  position,
  thumbColor,
  onMove,
  testID,
}: GradientPadProps): ReactElement {
  const id = `pad${useId().replace(/\W/g, '')}`;
  const [width, setWidth] = useState(1);
  const margin = Math.max(0, (MIN_TOUCH_SIZE - height) / 2);
  const moveThumb = ({ x, y }: PadPosition) =>
    onMove({ x: clamp(x / width, 0, 1), y: clamp((y - margin) / height, 0, 1) });
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveThumb).onUpdate(moveThumb);
  const thumbStyle = {
    left: position.x * width,
    top: margin + position.y * height,
    backgroundColor: thumbColor,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        testID={testID}
        style={[LEFT_TO_RIGHT_STYLE, { paddingVertical: margin }]}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={height}>
          <Defs>
            <LinearGradient id={`${id}-colors`} x1="0" y1="0" x2="1" y2="0">
              {colors.map((color, index) => (
                <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
            <LinearGradient id={`${id}-shade`} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={BLACK} stopOpacity={0} />
              <Stop offset={1} stopColor={BLACK} />
            </LinearGradient>
          </Defs>
          <Rect width={width} height={height} rx={CORNER_RADIUS} fill={`url(#${id}-colors)`} />
          {isShaded && <Rect width={width} height={height} rx={CORNER_RADIUS} fill={`url(#${id}-shade)`} />}
        </Svg>
        <View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  thumb: {
    borderColor: WHITE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 3,
    boxShadow: `0 1px 4px ${applyOpacity(BLACK, 0.45)}`,
    height: THUMB_SIZE,
    margin: -THUMB_SIZE / 2,
    pointerEvents: 'none',
    position: 'absolute',
    width: THUMB_SIZE,
  },
});
