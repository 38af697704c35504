import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/shared/hooks/use-required-context';

import type { PersistedStore, StoreDefinition } from './persisted-store';
import type { StoreRegistry } from './store-registry';

export const StoreRegistryContext = createContext<StoreRegistry | null>(null);

export function useStoreRegistry(): StoreRegistry {
  return useRequiredContext(StoreRegistryContext, 'StoreRegistryContext');
}

export function usePersistedStore<State>(definition: StoreDefinition<State>): PersistedStore<State> {
  return useStoreRegistry().getStore(definition);
}

/** The store's current state; the component renders again when it changes. */
export function usePersistedState<State>(definition: StoreDefinition<State>): State {
  return useStore(usePersistedStore(definition));
}
