import { createContext } from 'react';

import { useRequiredContext } from '@/shared/hooks/use-required-context';

import type { AppServices, CommonServices } from './index';

/** Provided by both roots, for components that the app and the keyboard share. */
export const CommonServicesContext = createContext<CommonServices | null>(null);
export const AppServicesContext = createContext<AppServices | null>(null);

export function useCommonServices(): CommonServices {
  return useRequiredContext(CommonServicesContext, 'CommonServicesContext');
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}
