import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/button';
import { Panes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';

import { EnableStep } from './enable-step';
import { SwitchStep } from './switch-step';
import { useSystemActions } from './use-system-actions';

/** Onboarding's two system steps on one screen, for a keyboard that was skipped or turned off later. */
export function SetupScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigation = useNavigation();
  const mainAction = useSystemActions().switch ?? {
    label: t('common:done'),
    onPress: () => navigation.goBack(),
  };
  return (
    <Screen width="wide" header={<StackHeader title={t('setupTitle')} />} footer={<Button {...mainAction} />}>
      <Panes start={<EnableStep />} end={<SwitchStep />} />
    </Screen>
  );
}
