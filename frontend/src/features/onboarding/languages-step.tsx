import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LanguageChooser } from '@/features/languages/language-chooser';
import { LANGUAGES_STORE } from '@/features/languages/languages-store';
import { usePackManager } from '@/features/languages/pack-manager-context';
import { MAX_ACTIVE_LANGUAGES } from '@/storage/models/language-selection';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { StatusRow } from './status-row';
import { StepHeading } from './step-heading';

export function LanguagesStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  const count = usePersistedState(LANGUAGES_STORE).activeLanguages.length;
  const isDownloading = useStore(usePackManager().transfers, (transfers) =>
    Object.values(transfers).some((transfer) => transfer?.status === 'downloading'),
  );
  return (
    <>
      <StepHeading
        title={t('languages.title')}
        description={t('languages.description', { limit: MAX_ACTIVE_LANGUAGES })}
      />
      <StatusRow
        label={isDownloading ? t('languages.pending') : t('languages.done', { count })}
        isDone={!isDownloading}
      />
      <LanguageChooser />
    </>
  );
}
