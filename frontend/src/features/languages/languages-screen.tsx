import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { useStoreRegistry } from '@/storage/stores/store-hooks';

import { LanguageChooser } from './language-chooser';
import { usePackManager } from './pack-manager-context';

export function LanguagesScreen(): ReactElement {
  const { t } = useTranslation('languages');
  const packManager = usePackManager();
  const stores = useStoreRegistry();

  // The keyboard's Repair button opens this screen.
  useEffect(() => {
    packManager.verifyActivePacks().catch(() => stores.reportProblem('saveFailed'));
  }, [packManager, stores]);

  return (
    <Screen width="wide" header={<StackHeader title={t('title')} />} testID="languages-screen">
      <LanguageChooser />
    </Screen>
  );
}
