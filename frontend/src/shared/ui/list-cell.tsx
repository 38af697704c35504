import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from './tokens';
import { useColors } from './use-colors';

type ListCellProps = { index: number; itemCount: number; children: ReactNode };

/** One row of a virtualised list. Together, the cells look like a `ListGroup`. */
export function ListCell({ index, itemCount, children }: ListCellProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface, borderColor: colors.border },
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderTopWidth: 0, borderWidth: 1 },
  first: { borderTopLeftRadius: RADIUS.medium, borderTopRightRadius: RADIUS.medium, borderTopWidth: 1 },
  last: { borderBottomLeftRadius: RADIUS.medium, borderBottomRightRadius: RADIUS.medium },
});
