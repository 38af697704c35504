import { supportReceiptSchema, type SupportThread } from '@keyloom/contracts/support';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useBackendConnection, useUser } from '@/api/api-hooks';
import { usePersistedState, useStoreRegistry } from '@/storage/stores/store-hooks';

import { saveRequest, SUPPORT_REQUESTS_STORE, type SupportRequest } from './support-store';

export const SUPPORT_PATH = '/support';

export type RequestListItem = SupportThread & {
  /** Present while the request still has to be sent. */
  failedRequest?: SupportRequest;
  canReceiveReplies: boolean;
};

/** The requests on this device that were written signed out or by the signed-in account. */
export function useLocalRequests(): SupportRequest[] {
  const userId = useUser()?.id;
  return usePersistedState(SUPPORT_REQUESTS_STORE).filter(
    (request) => request.userId === null || request.userId === userId,
  );
}

/** Newest first. The server's copy of a request wins, because it proves delivery and holds the replies. */
export function mergeRequests(localRequests: SupportRequest[], threads: SupportThread[]): RequestListItem[] {
  const localItems = localRequests
    .filter((request) => !threads.some((thread) => thread.id === request.id))
    .map((request) => ({
      ...request,
      replies: [],
      failedRequest: request.status === 'failed' ? request : undefined,
      canReceiveReplies: request.userId !== null,
    }));
  const serverItems = threads.map((thread) => ({ ...thread, canReceiveReplies: true }));
  return [...localItems, ...serverItems].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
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
