import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/shared/ui/icon';
import { ToggleRow } from '@/shared/ui/toggle-row';
import type { Tint } from '@/shared/ui/tokens';
import type { Settings } from '@/storage/models/settings';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { SETTINGS_STORE } from './settings-store';

type SettingRowProps = {
  name: Exclude<keyof Settings, 'speechRate' | 'skinTone'>;
  icon: IconName;
  tint: Tint;
};

export function SettingRow({ name, icon, tint }: SettingRowProps): ReactElement {
  const { t } = useTranslation('typing');
  const store = usePersistedStore(SETTINGS_STORE);
  return (
    <ToggleRow
      title={t(`settings.${name}.title`)}
      subtitle={t(`settings.${name}.description`)}
      icon={icon}
      tint={tint}
      value={usePersistedState(SETTINGS_STORE)[name]}
      onChange={(value) => void store.update((settings) => ({ ...settings, [name]: value }))}
    />
  );
}
