import { DEFAULT_DARK_THEME, DEFAULT_LIGHT_THEME } from '@keyloom/contracts/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemePreview } from '../theme-preview';

/** The default theme: its dark keyboard, with the leading half covered by its light one. */
export function AutomaticPreview({ width }: { width: number }): ReactElement {
  return (
    <View>
      <ThemePreview theme={DEFAULT_DARK_THEME} width={width} isThumbnail />
      <View style={styles.half}>
        <ThemePreview theme={DEFAULT_LIGHT_THEME} width={width} isThumbnail />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { overflow: 'hidden', position: 'absolute', start: 0, top: 0, width: '50%' },
});
