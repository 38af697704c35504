import { DIAGNOSTIC_FEATURES, type Diagnostics } from '@keyloom/contracts/support';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LANGUAGES_STORE } from '@/features/languages/languages-store';
import { SETTINGS_STORE } from '@/features/typing/settings-store';
import { useAppServices } from '@/services/services-context';
import { usePersistedState } from '@/storage/stores/store-hooks';

/** Names each value one by one, and reads no store that holds the user's text. Undefined while it loads. */
export function useDiagnostics(): Diagnostics | undefined {
  const { i18n } = useTranslation();
  const { device, keyboardSetup } = useAppServices();
  const settings = usePersistedState(SETTINGS_STORE);
  const { activeLanguages } = usePersistedState(LANGUAGES_STORE);
  const { data: status } = useQuery({ queryKey: ['diagnostics'], queryFn: () => keyboardSetup.getStatus() });
  if (!status) return undefined;

  return {
    appVersion: device.appVersion,
    platform: device.platform,
    osVersion: device.osVersion,
    interfaceLanguage: i18n.language,
    activeLanguages,
    isKeyboardEnabled: status.isEnabled,
    isKeyboardSelected: status.isSelected,
    hasFullAccess: status.hasFullAccess,
    enabledFeatures: DIAGNOSTIC_FEATURES.filter((feature) => settings[feature]),
  };
}
