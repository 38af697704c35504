import { useFocusEffect } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAppServices } from '@/services/services-context';
import { useKeyboardDatabase } from '@/storage/database/database-context';
import type { KeyboardDatabase } from '@/storage/database/keyboard-database';

/** Reads the keyboard database, and reads again when the screen regains focus or the keyboard has written. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: KeyboardDatabase) => Promise<Data>,
): UseQueryResult<Data> {
  const { changeNotifier } = useAppServices();
  const database = useKeyboardDatabase();
  const query = useQuery({ queryKey, queryFn: () => readData(database) });
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      return changeNotifier.subscribe(() => void refetch());
    }, [changeNotifier, refetch]),
  );
  return query;
}
