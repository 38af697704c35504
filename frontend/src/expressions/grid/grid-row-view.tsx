import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useExpressionAppearance } from '../appearance';
import { getExpressionId } from '../expression';
import { CELL_INSET, ExpressionCell, type CellHandlers } from './expression-cell';
import { PREVIEW_RADIUS } from './expression-preview';
import type { GridRow } from './grid-layout';

type GridRowViewProps = CellHandlers & {
  row: GridRow;
  /** The id of the expression that is being sent. */
  busyId: string | null;
};

function TextButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { colors, Label } = useExpressionAppearance();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Label color={colors.highlightText}>{label}</Label>
    </Pressable>
  );
}

/** The content of a row, without its position. */
export const GridRowView = memo(function GridRowView({ row, busyId, ...handlers }: GridRowViewProps) {
  const { t } = useTranslation();
  const { colors, Label } = useExpressionAppearance();
  switch (row.type) {
    case 'header':
      return (
        <View style={styles.textRow}>
          <Label role="heading" color={colors.secondaryText}>
            {row.title}
          </Label>
          {row.action && <TextButton {...row.action} />}
        </View>
      );
    case 'notice':
      return (
        <View role="status" style={[styles.textRow, styles.card, { backgroundColor: colors.surface }]}>
          <Label color={colors.text}>{row.notice.message}</Label>
          <TextButton label={row.notice.actionLabel} onPress={row.notice.onPress} />
        </View>
      );
    case 'placeholders':
      return (
        <View accessible role="progressbar" aria-label={t('loading')} style={styles.cellRow}>
          {Array.from({ length: row.count }, (_, index) => (
            <View
              key={index}
              style={[
                styles.placeholder,
                { width: row.cellWidth - 2 * CELL_INSET, backgroundColor: colors.surface },
              ]}
            />
          ))}
        </View>
      );
    case 'cells':
      return (
        <View style={styles.cellRow}>
          {row.expressions.map((expression, index) => (
            <ExpressionCell
              key={index}
              expression={expression}
              left={index * row.cellWidth}
              top={row.top}
              width={row.cellWidth}
              height={row.height}
              isBusy={busyId !== null && busyId === getExpressionId(expression)}
              {...handlers}
            />
          ))}
        </View>
      );
  }
});

const styles = StyleSheet.create({
  cellRow: { flex: 1, flexDirection: 'row' },
  textRow: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingStart: 6,
  },
  card: { borderRadius: PREVIEW_RADIUS, margin: CELL_INSET, paddingEnd: 6, paddingStart: 12 },
  placeholder: { borderRadius: PREVIEW_RADIUS, margin: CELL_INSET },
  button: { alignSelf: 'stretch', justifyContent: 'center', minWidth: 44, paddingHorizontal: 8 },
  pressed: { opacity: 0.6 },
});
