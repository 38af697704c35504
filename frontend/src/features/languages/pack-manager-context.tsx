import { createContext, type ReactElement, type ReactNode, useState } from 'react';

import { useAppServices } from '@/services/services-context';
import { useRequiredContext } from '@/shared/hooks/use-required-context';
import { useStoreRegistry } from '@/storage/stores/store-hooks';

import { PackManager } from './pack-manager';

const PackManagerContext = createContext<PackManager | null>(null);

export function PackManagerProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useAppServices();
  const stores = useStoreRegistry();
  const [packManager] = useState(() => new PackManager(services, stores));
  return <PackManagerContext value={packManager}>{children}</PackManagerContext>;
}

export function usePackManager(): PackManager {
  return useRequiredContext(PackManagerContext, 'PackManagerContext');
}
