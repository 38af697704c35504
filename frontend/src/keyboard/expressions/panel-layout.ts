import type { PanelProps } from '../panels/panel-props';

export const PANEL_PADDING = 4;

/** Below this size the tabs show icons instead of names. */
const COMPACT_MAXIMUM = { width: 359, height: 250 };
/** From this height the search field has a row of its own. */
const SEARCH_ROW_MINIMUM_HEIGHT = 320;
/** From this width, a short panel has room for its tabs beside the categories. */
const SINGLE_BAR_MINIMUM_WIDTH = 640;

export type PanelLayout = {
  isCompact: boolean;
  hasSearchRow: boolean;
  hasSingleBar: boolean;
  barHeight: number;
};

export function getPanelLayout({ width, height }: PanelProps): PanelLayout {
  const isShort = height <= COMPACT_MAXIMUM.height;
  const hasSearchRow = height >= SEARCH_ROW_MINIMUM_HEIGHT;
  const barHeight = isShort ? 40 : 44;
  return {
    isCompact: isShort || width <= COMPACT_MAXIMUM.width,
    hasSearchRow,
    hasSingleBar: isShort && width >= SINGLE_BAR_MINIMUM_WIDTH,
    barHeight,
  };
}
