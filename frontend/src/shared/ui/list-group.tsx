import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Card } from './card';
import { SPACING } from './tokens';
import { useColors } from './use-colors';

type ListGroupProps = { title?: string; footer?: string; children: ReactNode };

/** A card of rows with separators between them. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  const colors = useColors();
  const separator = { borderTopColor: colors.border, borderTopWidth: 1 };
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="smallLabel" color="secondaryText" style={styles.note}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && separator}>
            {row}
          </View>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="small" color="secondaryText" style={styles.note}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  card: { gap: 0, overflow: 'hidden', padding: 0 },
  note: { paddingHorizontal: SPACING.xxs },
});
