import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/shared/ui/use-confirm';

/** Asks before the screen closes with unsaved changes. Render the returned sheet in the screen. */
export function useDiscardGuard(hasUnsavedChanges: boolean): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, confirmationSheet } = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return confirmationSheet;
}
