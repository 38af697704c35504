import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/storage/models/settings';
import type { StoreDefinition } from '@/storage/stores/persisted-store';

export const SETTINGS_STORE: StoreDefinition<Settings> = {
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: DEFAULT_SETTINGS,
};
