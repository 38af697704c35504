import { type SupportTicket, supportTicketSchema } from '@keyloom/contracts/support';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiRequest } from '@/api/api-client';
import { useApi, useUser } from '@/api/api-hooks';

export const INBOX_PATH = '/moderation/support';

export function getTicketPath(ticketId: string): string {
  return `${INBOX_PATH}/${encodeURIComponent(ticketId)}`;
}

export function useTicket(ticketId: string): UseQueryResult<SupportTicket> {
  const api = useApi();
  const path = getTicketPath(ticketId);
  return useQuery({
    queryKey: [path],
    queryFn: ({ signal }) => api.requestJson({ path, schema: supportTicketSchema, signal }),
    enabled: useUser() !== null,
  });
}

/** Sends a request that responds with the changed ticket, and shows the change in the ticket and the inbox. */
export function useTicketMutation(): UseMutationResult<SupportTicket, Error, ApiRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: ApiRequest) => api.requestJson({ ...request, schema: supportTicketSchema }),
    onSuccess: (ticket) => {
      queryClient.setQueryData([getTicketPath(ticket.id)], ticket);
      void queryClient.invalidateQueries({ queryKey: [INBOX_PATH] });
    },
  });
}
