import { getTones } from '@/expressions/emoji/skin-tones';
import { TONE_OPTION_SIZE } from '@/expressions/emoji/tone-picker';
import type { Expression } from '@/expressions/expression';
import type { CellFrame } from '@/expressions/grid/expression-cell';
import { clamp } from '@/shared/clamp';
import { SKIN_TONES, type SkinTone } from '@/storage/models/settings';

import type { PanelProps } from '../panels/panel-props';

export const POPUP_PADDING = 4;
const PANEL_MARGIN = 2;
const LABEL_POPUP_WIDTH = 240;
/** Six tones and the favourite button. */
const TONE_POPUP_WIDTH = (SKIN_TONES.length + 1) * TONE_OPTION_SIZE + 2 * POPUP_PADDING;

function getPersonCount(expression: Expression): number {
  return expression.type === 'emoji' ? expression.personCount : 0;
}

/** Puts the popup above `cell`, or below it when there is no room, and always inside the panel. */
export function getPopupFrame(expression: Expression, cell: CellFrame, panel: PanelProps): CellFrame {
  const personCount = getPersonCount(expression);
  const width = personCount > 0 ? TONE_POPUP_WIDTH : LABEL_POPUP_WIDTH;
  const height = Math.max(1, personCount) * TONE_OPTION_SIZE + 2 * POPUP_PADDING;
  // The current tone opens above the finger where the panel's edges allow it.
  const anchorOffset =
    expression.type === 'emoji' && personCount === 1
      ? POPUP_PADDING + (SKIN_TONES.indexOf(getTones(expression)[0]) + 0.5) * TONE_OPTION_SIZE
      : width / 2;
  const left = cell.left + cell.width / 2 - anchorOffset;
  const hasRoomAbove = cell.top + TONE_OPTION_SIZE / 2 >= height;
  const top = hasRoomAbove ? cell.top - height : cell.top + cell.height;
  return {
    left: clamp(left, PANEL_MARGIN, panel.width - width - PANEL_MARGIN),
    top: clamp(top, PANEL_MARGIN, panel.height - height - PANEL_MARGIN),
    width,
    height,
  };
}

/** Returns the tone whose option lies at `x` in the panel, or the nearest one. */
export function findToneAt(popup: CellFrame, x: number): SkinTone {
  const index = Math.floor((x - popup.left - POPUP_PADDING) / TONE_OPTION_SIZE);
  return SKIN_TONES[clamp(index, 0, SKIN_TONES.length - 1)];
}
