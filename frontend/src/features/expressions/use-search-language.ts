import { openPack } from '@keyloom/engine/pack';
import { useQuery } from '@tanstack/react-query';

import type { SearchLanguage } from '@/expressions/browser/use-search-results';
import { LANGUAGES_STORE } from '@/features/languages/languages-store';
import { useAppServices } from '@/services/services-context';
import { readPackBytes } from '@/storage/pack-files';
import { usePersistedState } from '@/storage/stores/store-hooks';

/** English is always searched, so the app adds the first other enabled language. Its pack opens on first use. */
export function useSearchLanguage(isSearching: boolean): SearchLanguage {
  const services = useAppServices();
  const { activeLanguages, installedPacks } = usePersistedState(LANGUAGES_STORE);
  const code = activeLanguages.find((language) => language !== 'en') ?? 'en';
  const { data: pack = null } = useQuery({
    queryKey: ['search-pack', code, installedPacks[code]?.version],
    queryFn: async () => {
      const bytes = await readPackBytes(services, code, installedPacks);
      return bytes && openPack(bytes);
    },
    enabled: isSearching,
    networkMode: 'always',
    staleTime: Infinity,
  });
  return { code, keywordTable: pack };
}
