import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/shared/hooks/use-database-query';
import { ListGroup } from '@/shared/ui/list-group';
import { ToggleRow } from '@/shared/ui/toggle-row';
import { useKeyboardDatabase } from '@/storage/database/database-context';
import {
  DEFAULT_KEYBOARD_PREFERENCES,
  type KeyboardPreferences,
  loadPreferences,
  savePreferences,
} from '@/storage/database/preference-repository';
import { requestOperation } from '@/storage/stores/operations-store';
import { useStoreRegistry } from '@/storage/stores/store-hooks';

/** The two privacy preferences that the keyboard's own tools also change. */
export function KeyboardPrivacyGroup(): ReactElement {
  const { t } = useTranslation('privacy');
  const stores = useStoreRegistry();
  const database = useKeyboardDatabase();
  const { data: preferences = DEFAULT_KEYBOARD_PREFERENCES, refetch } = useDatabaseQuery(
    ['preferences'],
    loadPreferences,
  );

  async function saveChanges(changes: Partial<KeyboardPreferences>): Promise<void> {
    try {
      await savePreferences(database, changes);
      if (changes.clipboardHistory === false) await requestOperation(stores, database, 'clearClips');
    } catch {
      stores.reportProblem('saveFailed');
    }
    await refetch();
  }

  return (
    <ListGroup title={t('keyboard.title')}>
      <ToggleRow
        title={t('keyboard.incognito')}
        subtitle={t('keyboard.incognitoDescription')}
        icon="incognito"
        tint="violet"
        value={preferences.incognito}
        onChange={(incognito) => saveChanges({ incognito })}
      />
      <ToggleRow
        title={t('keyboard.clipboard')}
        subtitle={t('keyboard.clipboardDescription')}
        icon="clipboard-text-outline"
        tint="violet"
        value={preferences.clipboardHistory}
        onChange={(clipboardHistory) => saveChanges({ clipboardHistory })}
      />
    </ListGroup>
  );
}
