import type { ModerationSection } from '@/features/moderation/moderation-section';

export const MARKET_MODERATION_SECTIONS: readonly ModerationSection[] = [];
