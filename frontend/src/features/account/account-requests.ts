import { type AccountUpdate, userSchema } from '@keyloom/contracts/account';
import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';

import { useBackendConnection } from '@/api/api-hooks';
import { removeUserRequests } from '@/features/help/support-store';
import { applySubmissions } from '@/features/themes/publishing/apply-submissions';
import { THEME_STORE } from '@/features/themes/theme-store';
import { useStoreRegistry } from '@/storage/stores/store-hooks';

const ACCOUNT_PATH = '/account';

/** Updates the stored user, whose name or moderator role may have changed elsewhere. */
export function useAccountRefresh(): void {
  const { api, sessions } = useBackendConnection();
  useQuery({
    queryKey: [ACCOUNT_PATH],
    queryFn: async ({ signal }) => {
      const user = await api.requestJson({ path: ACCOUNT_PATH, schema: userSchema, signal });
      await sessions.updateUser(user);
      return user;
    },
  });
}

export function useUpdateAccount(): UseMutationResult<void, Error, AccountUpdate> {
  const { api, sessions } = useBackendConnection();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: AccountUpdate) => {
      const user = await api.requestJson({ method: 'PATCH', path: ACCOUNT_PATH, body, schema: userSchema });
      // A refresh in progress could respond with the previous name.
      await queryClient.cancelQueries({ queryKey: [ACCOUNT_PATH] });
      await sessions.updateUser(user);
    },
  });
}

/** Signing out works offline: the device forgets the token, and an unrevoked session later expires. */
export function useSignOut(): () => Promise<void> {
  const { anonymousApi, sessions } = useBackendConnection();
  return async () => {
    const token = sessions.getSession()?.token;
    void anonymousApi.sendRequest({ method: 'DELETE', path: '/auth/session', token }).catch(() => undefined);
    await sessions.removeSession(token);
  };
}

/** The mutation's variable is the ID of the signed-in user. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { api, sessions, queue } = useBackendConnection();
  const stores = useStoreRegistry();
  return useMutation({
    mutationFn: async (userId: string) => {
      await api.sendRequest({ method: 'DELETE', path: ACCOUNT_PATH, query: { userId } });
      await sessions.removeSession(sessions.getSession()?.token);
      await queue.dropUserItems(userId);
      await removeUserRequests(stores, userId);
      await stores.getStore(THEME_STORE).update((state) => applySubmissions(state, []));
    },
  });
}
