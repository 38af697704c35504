import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/shared/hooks/use-database-query';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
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

/** The privacy choices that users also make on the keyboard itself. */
export function KeyboardPrivacyGroup(): ReactElement {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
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
      <ListRow
        title={t('blocked.title')}
        subtitle={t('blocked.description')}
        icon="eye-off-outline"
        tint="violet"
        onPress={() => navigation.navigate('BlockedWords')}
      />
    </ListGroup>
  );
}
