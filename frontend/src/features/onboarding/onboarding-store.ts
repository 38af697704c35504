import { z } from 'zod';

import type { StoreDefinition } from '@/storage/stores/persisted-store';
import { usePersistedState } from '@/storage/stores/store-hooks';

const onboardingStateSchema = z.object({ isComplete: z.boolean(), stepIndex: z.int().min(0) });

export const ONBOARDING_STORE: StoreDefinition<z.infer<typeof onboardingStateSchema>> = {
  name: 'onboarding',
  version: 1,
  schema: onboardingStateSchema,
  initialState: { isComplete: false, stepIndex: 0 },
};

export function useIsOnboardingComplete(): boolean {
  return usePersistedState(ONBOARDING_STORE).isComplete;
}
