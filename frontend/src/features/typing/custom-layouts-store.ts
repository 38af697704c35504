import { type CustomLayouts, customLayoutsSchema } from '@/storage/models/custom-layouts';
import type { StoreDefinition } from '@/storage/stores/persisted-store';

export const CUSTOM_LAYOUTS_STORE: StoreDefinition<CustomLayouts> = {
  name: 'custom-layouts',
  version: 1,
  schema: customLayoutsSchema,
  initialState: {},
};
