import type { User } from '@keyloom/contracts/account';
import { createContext, useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/shared/hooks/use-required-context';
import { usePersistedState } from '@/storage/stores/store-hooks';

import type { ApiClient } from './api-client';
import type { BackendConnection } from './backend-connection';
import type { OfflineQueue } from './offline-queue';
import type { QueueHandler } from './queue-handler';
import { QUEUE_STORE, type QueueItem } from './queue-store';

export const BackendConnectionContext = createContext<BackendConnection | null>(null);

export function useBackendConnection(): BackendConnection {
  return useRequiredContext(BackendConnectionContext, 'BackendConnectionContext');
}

/** A client that sends the session's token. After a 401 it opens Sign-in and then repeats the request. */
export function useApi(): ApiClient {
  return useBackendConnection().api;
}

export function useUser(): User | null {
  return useStore(useBackendConnection().sessions.state, (session) => session?.user ?? null);
}

/** The returned function opens Sign-in if needed, and resolves to the user, or to null if they decline. */
export function useRequireSignIn(): () => Promise<User | null> {
  const { signInPrompt } = useBackendConnection();
  return useCallback(() => signInPrompt.requireSignIn(), [signInPrompt]);
}

export function useOfflineQueue(): OfflineQueue {
  return useBackendConnection().queue;
}

/** The signed-in account's queued items or, while signed out, those that wait for a sign-in. Oldest first. */
export function useQueuedItems(): QueueItem[] {
  const items = usePersistedState(QUEUE_STORE);
  const userId = useUser()?.id ?? null;
  return useMemo(() => items.filter((item) => item.userId === userId), [items, userId]);
}

export function useQueuedPayloads<Payload>(handler: QueueHandler<Payload>): Payload[] {
  const items = useQueuedItems();
  return useMemo(
    () =>
      items
        .filter((item) => item.type === handler.type)
        .flatMap((item) => {
          const result = handler.payloadSchema.safeParse(item.payload);
          return result.success ? [result.data] : [];
        }),
    [items, handler],
  );
}
