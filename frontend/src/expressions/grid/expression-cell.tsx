import { memo } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { useExpressionAppearance } from '../appearance';
import type { Expression } from '../expression';
import { ExpressionPreview, PREVIEW_RADIUS } from './expression-preview';
import { getCellKind } from './grid-layout';

export const CELL_INSET = 3;
const LONG_PRESS_TIMEOUT_MS = 320;

export type CellFrame = { left: number; top: number; width: number; height: number };

/** Keep these functions stable, or every mounted cell renders again. */
export type CellHandlers = {
  onPress: (expression: Expression) => void;
  /** `frame` is relative to the visible part of the list; `touchX` is in page coordinates. */
  onLongPress: (expression: Expression, frame: CellFrame, touchX: number) => void;
};

type ExpressionCellProps = CellHandlers &
  CellFrame & { expression: Expression; label: string; isBusy: boolean };

export const ExpressionCell = memo(function ExpressionCell(props: ExpressionCellProps) {
  const { expression, label, left, top, width, height, isBusy, onPress, onLongPress } = props;
  const { colors } = useExpressionAppearance();
  const kind = getCellKind(expression);
  const isCard = kind === 'face' || kind === 'picture';
  const inset = kind === 'emoji' ? 1 : CELL_INSET;
  const hasTones = expression.type === 'emoji' && expression.personCount > 0;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      testID={`${expression.type}-cell`}
      delayLongPress={LONG_PRESS_TIMEOUT_MS}
      onPress={() => onPress(expression)}
      onLongPress={(event) => onLongPress(expression, { left, top, width, height }, event.nativeEvent.pageX)}
      style={{ width, height, padding: inset }}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.content,
            isCard && { backgroundColor: colors.surface },
            pressed && { backgroundColor: colors.pressedSurface },
            pressed && kind === 'gif' && styles.pressedImage,
          ]}
        >
          <ExpressionPreview expression={expression} width={width - 2 * inset} height={height - 2 * inset} />
          {hasTones && <View style={[styles.toneMark, { borderBottomColor: colors.secondaryText }]} />}
          {isBusy && <ActivityIndicator aria-hidden color="#ffffff" style={styles.spinner} />}
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  content: { alignItems: 'center', borderRadius: PREVIEW_RADIUS, flex: 1, justifyContent: 'center' },
  pressedImage: { opacity: 0.7 },
  toneMark: {
    borderBottomWidth: 5,
    borderLeftColor: 'transparent',
    borderLeftWidth: 5,
    bottom: 2,
    opacity: 0.45,
    position: 'absolute',
    right: 2,
  },
  spinner: {
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
    borderRadius: PREVIEW_RADIUS,
    inset: 0,
    position: 'absolute',
  },
});
