import { useCallback, useState } from 'react';
import type { ViewProps } from 'react-native';

import { applyTone } from '@/expressions/emoji/skin-tones';
import type { EmojiExpression, Expression } from '@/expressions/expression';
import type { CellFrame, CellHandlers } from '@/expressions/grid/expression-cell';
import type { SkinTone } from '@/storage/models/settings';

import type { PanelProps } from '../panels/panel-props';
import { useKeyboardRuntime } from '../runtime/runtime-context';
import { findToneAt, getPopupFrame } from './popup-layout';

/** A finger that moves less than this after a long press has not chosen a tone. */
const SLIDE_THRESHOLD = 14;

export type PopupState = {
  expression: Expression;
  frame: CellFrame;
  /** The long press, while its finger is down, in page and in panel coordinates. */
  touch?: { pageX: number; panelX: number };
  /** The tone that the finger has slid to. */
  hoveredTone?: SkinTone;
};

export type PopupController = {
  popup: PopupState | null;
  /** Takes the cell's frame in panel coordinates. */
  openPopup: CellHandlers['onLongPress'];
  closePopup: () => void;
  /** For the panel's root view: they follow the long press, so that sliding and lifting picks a tone. */
  touchHandlers: Pick<ViewProps, 'onTouchMove' | 'onTouchEnd'>;
};

export function useExpressionPopup(
  { width, height }: PanelProps,
  onSelectTone: (emoji: EmojiExpression) => void,
): PopupController {
  const runtime = useKeyboardRuntime();
  const [popup, setPopup] = useState<PopupState | null>(null);

  const openPopup = useCallback<CellHandlers['onLongPress']>(
    (expression, cell, pageX) => {
      runtime.playFeedback(null);
      const touch = { pageX, panelX: cell.left + cell.width / 2 };
      setPopup({ expression, frame: getPopupFrame(expression, cell, { width, height }), touch });
    },
    [runtime, width, height],
  );

  const touchHandlers: PopupController['touchHandlers'] = {
    onTouchMove({ nativeEvent }) {
      if (!popup?.touch || popup.expression.type !== 'emoji' || popup.expression.personCount !== 1) return;
      const distance = nativeEvent.changedTouches[0].pageX - popup.touch.pageX;
      if (!popup.hoveredTone && Math.abs(distance) < SLIDE_THRESHOLD) return;
      const hoveredTone = findToneAt(popup.frame, popup.touch.panelX + distance);
      if (hoveredTone !== popup.hoveredTone) setPopup({ ...popup, hoveredTone });
    },
    onTouchEnd() {
      if (!popup?.touch) return;
      if (!popup.hoveredTone || popup.expression.type !== 'emoji')
        return setPopup({ ...popup, touch: undefined });
      setPopup(null);
      onSelectTone(applyTone(popup.expression, popup.hoveredTone));
    },
  };

  return { popup, openPopup, closePopup: () => setPopup(null), touchHandlers };
}
