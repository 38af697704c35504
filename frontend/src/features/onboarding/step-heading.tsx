import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { SPACING } from '@/shared/ui/tokens';

type StepHeadingProps = { title: string; description: string };

export function StepHeading({ title, description }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="secondaryText">{description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xxs },
});
