import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { BackendConnectionContext, useOfflineQueue, useUser } from '@/api/api-hooks';
import { createBackendConnection } from '@/api/backend-connection';
import { MARKET_QUEUE_HANDLERS } from '@/features/market/queue-handlers';
import { navigationRef } from '@/navigation/navigation-ref';
import { useAppServices } from '@/services/services-context';
import { useStoreRegistry } from '@/storage/stores/store-hooks';

function openSignIn(): void {
  // The offline queue can receive a 401 at launch, before the navigator is ready.
  if (navigationRef.isReady()) return navigationRef.navigate('SignIn');
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    navigationRef.navigate('SignIn');
  });
}

/** Provides the backend connection, and renders `children` once the stored session has been read. */
export function ApiProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useAppServices();
  const stores = useStoreRegistry();
  const queryClient = useQueryClient();
  const [connection] = useState(() =>
    createBackendConnection({ services, stores, queryClient }, MARKET_QUEUE_HANDLERS, openSignIn),
  );
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void connection.sessions.load().then(() => setIsLoaded(true));
  }, [connection]);

  if (!isLoaded) return null;
  return (
    <BackendConnectionContext value={connection}>
      <BackgroundSync>{children}</BackgroundSync>
    </BackendConnectionContext>
  );
}

function BackgroundSync({ children }: { children: ReactNode }): ReactNode {
  const queue = useOfflineQueue();
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  const previousUserId = useRef(userId);

  useEffect(() => queue.start(), [queue]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void queue.flush();
    });
    return () => subscription.remove();
  }, [queue]);

  // Cached responses belong to one account. This effect runs after those of the screens, which have by then
  // disabled their queries that need an account.
  useEffect(() => {
    if (previousUserId.current !== userId) void queryClient.resetQueries();
    previousUserId.current = userId;
  }, [queryClient, userId]);

  return children;
}
