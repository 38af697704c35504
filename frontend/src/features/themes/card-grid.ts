import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { SPACING } from '@/shared/ui/tokens';

export const CARD_GAP = SPACING.sm;
/** A card's border and padding around its preview. */
export const CARD_INSET = 7;
const PHONE_CARD_MIN_WIDTH = 135;
const WIDE_CARD_MIN_WIDTH = 220;

/** Theme cards are at least two abreast, except at large text sizes. */
export function useCardGrid(): { columnCount: number; cardWidth: number } {
  const { contentWidth, isWide, fontScale } = useContentLayout('wide');
  const minimumWidth = (isWide ? WIDE_CARD_MIN_WIDTH : PHONE_CARD_MIN_WIDTH) * Math.max(1, fontScale * 0.85);
  const columnCount = Math.max(1, Math.floor((contentWidth + CARD_GAP) / (minimumWidth + CARD_GAP)));
  return { columnCount, cardWidth: (contentWidth - CARD_GAP * (columnCount - 1)) / columnCount };
}

export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, row) =>
    items.slice(row * columnCount, (row + 1) * columnCount),
  );
}
