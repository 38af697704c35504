import { type PackListing, packListingPageSchema } from '@keyloom/contracts/languages';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createApiClient } from '@/api/api-client';
import type { AppServices } from '@/services';
import { useAppServices } from '@/services/services-context';

export async function fetchPackListings(services: AppServices, signal?: AbortSignal): Promise<PackListing[]> {
  const page = await createApiClient(services).requestJson({
    path: '/languages',
    schema: packListingPageSchema,
    signal,
  });
  return page.items;
}

export function usePackListings(): UseQueryResult<PackListing[]> {
  const services = useAppServices();
  return useQuery({
    queryKey: ['pack-listings'],
    queryFn: ({ signal }) => fetchPackListings(services, signal),
  });
}
