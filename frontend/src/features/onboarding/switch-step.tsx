import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TestField } from '@/features/home/test-field';
import { useAppServices } from '@/services/services-context';
import { useKeyboardStatus } from '@/shared/hooks/use-keyboard-status';

import { StatusRow } from './status-row';
import { StepHeading } from './step-heading';

export function SwitchStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { platform } = useAppServices().device;
  const isSelected = useKeyboardStatus()?.isSelected ?? false;
  return (
    <>
      <StepHeading title={t('switch.title')} description={t(`switch.${platform}`)} />
      <StatusRow label={t(isSelected ? 'switch.done' : 'switch.pending')} isDone={isSelected} />
      <TestField />
    </>
  );
}
