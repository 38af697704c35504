import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { SPACING } from './tokens';

type SectionTitleProps = { title: string; accessory?: ReactNode };

export function SectionTitle({ title, accessory }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
});
