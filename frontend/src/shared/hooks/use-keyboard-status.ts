import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { KeyboardStatus } from '@/services/keyboard-setup';
import { useAppServices } from '@/services/services-context';

/** The keyboard's live status in the system. Undefined until the first answer. */
export function useKeyboardStatus(): KeyboardStatus | undefined {
  const { keyboardSetup } = useAppServices();
  const { data, refetch } = useQuery({
    queryKey: ['keyboard-status'],
    queryFn: () => keyboardSetup.getStatus(),
  });
  useEffect(() => keyboardSetup.subscribe(() => void refetch()), [keyboardSetup, refetch]);
  return data;
}
