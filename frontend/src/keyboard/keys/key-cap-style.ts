import type { KeyFrame } from '@keyloom/engine/layout';
import type { ViewStyle } from 'react-native';

import type { KeyAppearance } from './key-appearance';
import { getKeyColors } from './key-face';

/** The position, shape and fill of a key, which centres its label. */
export function getKeyCapStyle(frame: KeyFrame, appearance: KeyAppearance, isPressed: boolean): ViewStyle {
  const { style, scale } = appearance;
  const { x, y, width, height } = frame;
  const colors = getKeyColors(frame.key, style);
  return {
    position: 'absolute',
    left: x,
    top: y,
    width,
    height,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Math.min(style.keyRadius * scale, width / 2, height / 2),
    borderWidth: style.keyBorder.width * scale,
    borderColor: style.keyBorder.color,
    backgroundColor: isPressed ? colors.pressedFill : colors.fill,
    boxShadow: style.keyShadowColor ? `0px ${scale}px 0px ${style.keyShadowColor}` : undefined,
  };
}
