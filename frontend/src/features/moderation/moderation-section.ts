import type { ComponentType } from 'react';

/** One segment of the Moderation screen. */
export type ModerationSection = {
  id: string;
  useLabel: () => string;
  /** Fills the screen below the segmented control, and scrolls by itself. */
  Content: ComponentType;
};
