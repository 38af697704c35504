import { QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/services';
import { KeyboardDatabase } from '@/storage/database/keyboard-database';
import { StoreRegistry } from '@/storage/stores/store-registry';

/** The state of one running app, created once from its services. */
export type AppInstance = {
  services: AppServices;
  stores: StoreRegistry;
  database: KeyboardDatabase;
  queryClient: QueryClient;
};

export async function createAppInstance(services: AppServices): Promise<AppInstance> {
  const stores = await StoreRegistry.load(services.keyValueStorage);
  const database = new KeyboardDatabase(services.database, {
    onRevisionRaised: () => services.changeNotifier.notify(),
    onQuarantined: () => stores.reportProblem('unreadable'),
  });
  // A failed request shows its error state with Retry at once, also when the device is offline.
  const requestOptions = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: requestOptions, mutations: requestOptions },
  });
  return { services, stores, database, queryClient };
}
