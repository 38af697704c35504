import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTHS, SPACING } from '@/shared/ui/tokens';

const WIDE_WINDOW_MIN_WIDTH = 700;
const SHORT_WINDOW_MAX_HEIGHT = 500;

type ContentLayout = {
  /** The width available to the children of a `Screen` with the same `width`. */
  contentWidth: number;
  /** The window has room for two panes. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  fontScale: number;
};

export function useContentLayout(width: keyof typeof CONTENT_MAX_WIDTHS = 'reading'): ContentLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = window.width - insets.left - insets.right;
  return {
    contentWidth: Math.min(safeWidth, CONTENT_MAX_WIDTHS[width]) - 2 * SPACING.md,
    isWide: safeWidth >= WIDE_WINDOW_MIN_WIDTH,
    isShort: window.height <= SHORT_WINDOW_MAX_HEIGHT,
    fontScale: window.fontScale,
  };
}
