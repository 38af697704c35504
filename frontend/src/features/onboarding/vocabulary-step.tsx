import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LearningSources } from '@/features/privacy/learning-sources';
import { VocabularyCard } from '@/features/privacy/vocabulary-card';
import { Panes } from '@/shared/ui/panes';

import { StepHeading } from './step-heading';

export function VocabularyStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <StepHeading title={t('vocabulary.title')} description={t('vocabulary.description')} />
      <Panes start={<LearningSources />} end={<VocabularyCard />} />
    </>
  );
}
