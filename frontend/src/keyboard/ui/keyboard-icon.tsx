import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

export type KeyboardIconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type KeyboardIconProps = { name: KeyboardIconName; color: string; size?: number };

/** A decorative icon that never scales or mirrors. The control around it carries the accessible label. */
export function KeyboardIcon({ name, color, size = 22 }: KeyboardIconProps): ReactElement {
  return (
    <MaterialCommunityIcons aria-hidden allowFontScaling={false} name={name} color={color} size={size} />
  );
}
