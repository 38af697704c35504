import {
  supportReceiptSchema,
  type SupportThread,
  supportThreadPageSchema,
} from '@keyloom/contracts/support';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useBackendConnection, useUser } from '@/api/api-hooks';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { usePersistedState, useStoreRegistry } from '@/storage/stores/store-hooks';

import { saveRequest, saveThreads, SUPPORT_REQUESTS_STORE, type SupportRequest } from './support-store';

const SUPPORT_PATH = '/support';

/** The stored requests that were written signed out or by the signed-in account, newest first. */
export function useLocalRequests(): SupportRequest[] {
  const userId = useUser()?.id;
  return usePersistedState(SUPPORT_REQUESTS_STORE)
    .filter((request) => request.userId === null || request.userId === userId)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/** Reads the signed-in account's requests into the device's store, so that replies stay readable offline. */
export function useThreadSync(): PagedQuery<SupportThread> {
  const stores = useStoreRegistry();
  const userId = useUser()?.id;
  return usePagedQuery({
    path: SUPPORT_PATH,
    schema: supportThreadPageSchema,
    isEnabled: userId !== undefined,
    savePage: (threads) => userId && saveThreads(stores, userId, threads),
  });
}

/** Sends a saved request and marks it sent. One written while signed out is sent as the signed-in account. */
export function useSendRequest(): UseMutationResult<void, Error, SupportRequest> {
  const { api, sessions } = useBackendConnection();
  const stores = useStoreRegistry();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (request: SupportRequest) => {
      const { id, topic, message, diagnostics } = request;
      const userId = sessions.getSession()?.user.id ?? null;
      await api.requestJson({
        method: 'POST',
        path: SUPPORT_PATH,
        body: { topic, message, diagnostics },
        idempotencyKey: id,
        schema: supportReceiptSchema,
      });
      await saveRequest(stores, { ...request, userId, status: 'sent', sentAt: new Date().toISOString() });
      void queryClient.invalidateQueries({ queryKey: [SUPPORT_PATH] });
    },
  });
}
