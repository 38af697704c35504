import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';

import { useExpressionAppearance } from '../appearance';
import { getExpressionId } from '../expression';
import { useExpressionLabels } from '../use-expression-labels';
import { CELL_INSET, ExpressionCell, type CellHandlers } from './expression-cell';
import { PREVIEW_RADIUS } from './expression-preview';
import type { GridRow } from './grid-layout';

/** Makes a button in a condensed header 44 points high. */
const BUTTON_HIT_SLOP = { top: 6, bottom: 6 };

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
      hitSlop={BUTTON_HIT_SLOP}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Label color={colors.highlightText}>{label}</Label>
    </Pressable>
  );
}

function PlaceholderRow({ count, cellWidth }: { count: number; cellWidth: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useExpressionAppearance();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.cellRow}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.placeholder, { width: cellWidth - 2 * CELL_INSET, backgroundColor: colors.surface }]}
        />
      ))}
    </View>
  );
}

/** The content of a row, without its position. */
export const GridRowView = memo(function GridRowView({ row, busyId, ...handlers }: GridRowViewProps) {
  const { colors, Label } = useExpressionAppearance();
  const { getLabel } = useExpressionLabels();
  useAnnouncement(row.type === 'notice' ? row.notice.message : undefined);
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
        <View style={[styles.textRow, styles.card, { backgroundColor: colors.surface }]}>
          <Label color={colors.text}>{row.notice.message}</Label>
          <TextButton label={row.notice.actionLabel} onPress={row.notice.onPress} />
        </View>
      );
    case 'placeholders':
      return <PlaceholderRow count={row.count} cellWidth={row.cellWidth} />;
    case 'cells':
      return (
        <View style={styles.cellRow}>
          {row.expressions.map((expression, index) => (
            <ExpressionCell
              key={index}
              expression={expression}
              label={getLabel(expression)}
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
