import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/services/services-context';
import { useKeyboardStatus } from '@/shared/hooks/use-keyboard-status';
import { Banner } from '@/shared/ui/banner';

import { StatusRow } from './status-row';
import { StepHeading } from './step-heading';

export function EnableStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { device, keyboardSetup } = useAppServices();
  const { isEnabled = false, hasFullAccess = false } = useKeyboardStatus() ?? {};
  const openSettings = { label: t('openSettings'), onPress: () => void keyboardSetup.openKeyboardSettings() };
  return (
    <>
      <StepHeading title={t('enable.title')} description={t(`enable.${device.platform}`)} />
      <StatusRow label={t(isEnabled ? 'enable.done' : 'enable.pending')} isDone={isEnabled} />
      {device.platform === 'ios' ? (
        <>
          <StatusRow
            label={t(hasFullAccess ? 'fullAccess.done' : 'fullAccess.pending')}
            isDone={hasFullAccess}
            action={isEnabled && !hasFullAccess ? openSettings : undefined}
          />
          <Banner icon="shield-lock-outline" message={t('fullAccess.explanation')} />
        </>
      ) : (
        <Banner icon="shield-lock-outline" message={t('enable.privacy')} />
      )}
    </>
  );
}
