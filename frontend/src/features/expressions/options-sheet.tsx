import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Sheet } from '@/shared/ui/sheet';
import { useShowToast } from '@/shared/ui/toast';
import { useConfirm } from '@/shared/ui/use-confirm';
import { useKeyboardDatabase } from '@/storage/database/database-context';
import { requestOperation } from '@/storage/stores/operations-store';
import { useStoreRegistry } from '@/storage/stores/store-hooks';

import { DefaultToneCard } from './default-tone-card';

type OptionsSheetProps = { onRecentsCleared: () => Promise<void>; onClose: () => void };

export function OptionsSheet({ onRecentsCleared, onClose }: OptionsSheetProps): ReactElement {
  const { t } = useTranslation('expressions');
  const stores = useStoreRegistry();
  const database = useKeyboardDatabase();
  const showToast = useShowToast();
  const { requestConfirmation, confirmationContent } = useConfirm();

  async function clearRecents(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('options.clearTitle'),
      message: t('options.clearMessage'),
      confirmLabel: t('options.clearConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    try {
      await requestOperation(stores, database, 'clearRecents');
      await onRecentsCleared();
      showToast({ message: t('options.cleared') });
    } catch {
      stores.reportProblem('saveFailed');
    }
  }

  return (
    <Sheet isVisible title={t('options.title')} onClose={onClose} replacement={confirmationContent}>
      <DefaultToneCard />
      <ListGroup>
        <ListRow
          icon="clock-remove-outline"
          title={t('options.clearRecents')}
          subtitle={t('options.clearRecentsHelp')}
          isDestructive
          onPress={() => void clearRecents()}
        />
      </ListGroup>
    </Sheet>
  );
}
