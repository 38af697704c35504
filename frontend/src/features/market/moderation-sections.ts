import { useTranslation } from 'react-i18next';

import type { ModerationSection } from '@/features/moderation/moderation-section';

import { PendingThemeQueue, ReportedThemeQueue } from './moderation/moderation-queue';

export const MARKET_MODERATION_SECTIONS: readonly ModerationSection[] = [
  {
    id: 'themes',
    useLabel: () => useTranslation('market').t('moderation.themes.title'),
    Content: PendingThemeQueue,
  },
  {
    id: 'reports',
    useLabel: () => useTranslation('market').t('moderation.reports.title'),
    Content: ReportedThemeQueue,
  },
];
