import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ApiProvider } from '@/features/account/api-provider';
import { PackManagerProvider } from '@/features/languages/pack-manager-context';
import { AppServicesContext, CommonServicesContext } from '@/services/services-context';
import { ToastProvider } from '@/shared/ui/toast';
import { KeyboardDatabaseContext } from '@/storage/database/database-context';
import { StoreRegistryContext } from '@/storage/stores/store-hooks';

import type { AppInstance } from './app-instance';

type AppProvidersProps = { instance: AppInstance; children: ReactNode };

export function AppProviders({ instance, children }: AppProvidersProps): ReactElement {
  return (
    <CommonServicesContext value={instance.services}>
      <AppServicesContext value={instance.services}>
        <StoreRegistryContext value={instance.stores}>
          <KeyboardDatabaseContext value={instance.database}>
            <QueryClientProvider client={instance.queryClient}>
              <ToastProvider>
                <ApiProvider>
                  <PackManagerProvider>{children}</PackManagerProvider>
                </ApiProvider>
              </ToastProvider>
            </QueryClientProvider>
          </KeyboardDatabaseContext>
        </StoreRegistryContext>
      </AppServicesContext>
    </CommonServicesContext>
  );
}
