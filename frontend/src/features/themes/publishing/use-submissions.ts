import { submissionListSchema, type Submission } from '@keyloom/contracts/market';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useApi, useUser } from '@/api/api-hooks';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { THEME_STORE } from '../theme-store';
import { applySubmissions } from './apply-submissions';
import { SUBMISSIONS_PATH } from './publish-handler';

const PENDING_POLL_INTERVAL_MS = 30_000;

/**
 * Copies the moderators' decisions to the stored themes whenever the calling screen gains focus. Returns the
 * account's pending and published themes that are not on this phone.
 */
export function useSubmissions(): Submission[] {
  const api = useApi();
  const user = useUser();
  const isFocused = useIsFocused();
  const store = usePersistedStore(THEME_STORE);
  const { themes } = usePersistedState(THEME_STORE);
  const { data: submissions = [] } = useQuery({
    queryKey: [SUBMISSIONS_PATH, user?.id],
    queryFn: async ({ signal }) => {
      const { items } = await api.requestJson({
        path: SUBMISSIONS_PATH,
        schema: submissionListSchema,
        signal,
      });
      await store.update((state) => applySubmissions(state, items));
      return items;
    },
    enabled: user !== null && isFocused,
    staleTime: 0,
    refetchInterval:
      themes.some(({ publishState }) => publishState === 'pending') && PENDING_POLL_INTERVAL_MS,
  });
  return submissions.filter(
    ({ remoteId, status }) =>
      status !== 'rejected' && !themes.some((theme) => theme.origin === 'own' && theme.remoteId === remoteId),
  );
}
