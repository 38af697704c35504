import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { type Tint, TINTS } from './tokens';
import { useIsDarkMode } from './use-colors';

const BACKGROUND_ALPHA_HEX = '21';

type TintedIconProps = { name: IconName; tint: Tint; size?: number };

export function TintedIcon({ name, tint, size = 38 }: TintedIconProps): ReactElement {
  const color = TINTS[tint][useIsDarkMode() ? 'dark' : 'light'];
  return (
    <View
      style={[
        styles.container,
        { width: size, height: size, borderRadius: size * 0.32 },
        { backgroundColor: color + BACKGROUND_ALPHA_HEX },
      ]}
    >
      <Icon name={name} color={color} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
