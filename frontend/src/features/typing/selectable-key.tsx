import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import type { PreviewKeyProps } from '@/keyboard/keyboard-preview';
import { getKeyCapStyle } from '@/keyboard/keys/key-cap-style';
import { KeyLabel } from '@/keyboard/keys/key-label';

type SelectableKeyProps = PreviewKeyProps &
  Omit<PressableProps, 'style'> & { isSelected: boolean; style?: ViewStyle };

/** A preview key that can be picked, outlined in the theme's accent while it is. */
export function SelectableKey({
  frame,
  appearance,
  shift,
  isSelected,
  style,
  ...pressableProps
}: SelectableKeyProps): ReactElement {
  const outline = { borderColor: appearance.style.accent, borderWidth: 2.5 };
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={frame.key.label}
      testID={`preview-key-${frame.key.id}`}
      hitSlop={3}
      style={({ pressed }) => [getKeyCapStyle(frame, appearance, pressed), isSelected && outline, style]}
      {...pressableProps}
    >
      <KeyLabel frame={frame} appearance={appearance} shift={shift} />
    </Pressable>
  );
}
