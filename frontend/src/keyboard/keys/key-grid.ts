import { computeKeyFrames, type KeyFrame, type Layout, type LayoutSize } from '@keyloom/engine/layout';

const HORIZONTAL_PADDING = 2;
const BOTTOM_PADDING = 2;
/** Gaps at scale 1. They narrow with the keys, so that a dense layout keeps legible key caps. */
const HORIZONTAL_GAP = 5.5;
const VERTICAL_GAP = 10;
const HORIZONTAL_GAP_RATIO = 0.14;
const VERTICAL_GAP_RATIO = 0.17;

export type KeyAreaSize = {
  width: number;
  height: number;
  scale: number;
  splitGap?: number;
  /** A layout that would be wider is centred. */
  maxWidth?: number;
};

export type KeyGrid = {
  /** In the key area's coordinates. */
  readonly frames: readonly KeyFrame[];
  /** The size that the layout fills, which starts `offsetX` from the key area's left edge. */
  readonly layoutSize: LayoutSize;
  readonly offsetX: number;
};

export function computeKeyGrid(
  layout: Layout,
  { width, height, scale, splitGap, maxWidth = width }: KeyAreaSize,
): KeyGrid {
  const offsetX = Math.max(HORIZONTAL_PADDING * scale, (width - maxWidth) / 2);
  const columnCount = Math.max(...layout.rows.map((row) => row.keys.length));
  const layoutSize = {
    width: width - 2 * offsetX,
    height: height - BOTTOM_PADDING * scale,
    horizontalGap: Math.min(HORIZONTAL_GAP * scale, (width / columnCount) * HORIZONTAL_GAP_RATIO),
    verticalGap: Math.min(VERTICAL_GAP * scale, (height / layout.rows.length) * VERTICAL_GAP_RATIO),
    splitGap,
  };
  const frames = computeKeyFrames(layout, layoutSize).map((frame) => ({ ...frame, x: frame.x + offsetX }));
  return { frames, layoutSize, offsetX };
}
