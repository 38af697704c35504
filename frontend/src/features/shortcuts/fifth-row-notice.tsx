import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SETTINGS_STORE } from '@/features/typing/settings-store';
import { Banner } from '@/shared/ui/banner';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

/** Says how to reach fifth-row keys, or offers to turn the row on. */
export function FifthRowNotice(): ReactElement {
  const { t } = useTranslation('shortcuts');
  const store = usePersistedStore(SETTINGS_STORE);
  if (usePersistedState(SETTINGS_STORE).fifthRow) {
    return <Banner icon="gesture-swipe-horizontal" message={t('customKeys.fifthRowOn')} />;
  }
  const showFifthRow = (): void => void store.update((settings) => ({ ...settings, fifthRow: true }));
  return (
    <Banner
      message={t('customKeys.fifthRowOff')}
      action={{ label: t('customKeys.showFifthRow'), onPress: showFifthRow }}
    />
  );
}
