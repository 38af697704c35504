import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

const DIRECTIONAL_ICONS: readonly IconName[] = [
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'send',
  'undo',
];

type IconProps = { name: IconName; color: string; size?: number };

/** A decorative icon: the control around it carries the accessible label. */
export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  const { i18n } = useTranslation();
  const isMirrored = i18n.dir() === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      color={color}
      size={size}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
