import type { ThemeDetail } from '@keyloom/contracts/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferErrorBanner } from '@/features/themes/transfer-error-banner';
import { Button } from '@/shared/ui/button';

import { useInstallation } from './use-installation';

export function InstallButton({ theme }: { theme: ThemeDetail }): ReactElement {
  const { t } = useTranslation('market');
  const { status, mutation } = useInstallation(theme);
  return (
    <>
      <TransferErrorBanner error={mutation.error} />
      <Button
        label={t(`install.${status}`)}
        icon={status === 'available' ? 'tray-arrow-down' : 'check'}
        variant={status === 'active' ? 'soft' : 'primary'}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </>
  );
}
