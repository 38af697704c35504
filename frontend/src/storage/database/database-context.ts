import { createContext } from 'react';

import { useRequiredContext } from '@/shared/hooks/use-required-context';

import type { KeyboardDatabase } from './keyboard-database';

export const KeyboardDatabaseContext = createContext<KeyboardDatabase | null>(null);

export function useKeyboardDatabase(): KeyboardDatabase {
  return useRequiredContext(KeyboardDatabaseContext, 'KeyboardDatabaseContext');
}
