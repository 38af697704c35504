import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SAVED_TEXTS_STORE } from '@/features/shortcuts/saved-texts-store';
import { useRuleMessage } from '@/features/shortcuts/use-rule-message';
import { useAppServices } from '@/services/services-context';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Sheet } from '@/shared/ui/sheet';
import { useShowToast } from '@/shared/ui/toast';
import { useConfirm } from '@/shared/ui/use-confirm';
import { usePersistedStore } from '@/storage/stores/store-hooks';

import { CUSTOM_LAYOUTS_STORE } from '../custom-layouts-store';
import { SETTINGS_STORE } from '../settings-store';
import {
  formatSettingsFile,
  MAX_SETTINGS_FILE_BYTES,
  mergeSavedTexts,
  parseSettingsFile,
  SettingsFileError,
  type SettingsFileFault,
} from './settings-file';

const EXPORT_FILE_NAME = 'keyloom-settings.json';

export function BackupGroup(): ReactElement {
  const { t } = useTranslation('typing');
  const { cacheFiles, sharing, documentPicker } = useAppServices();
  const showToast = useShowToast();
  const { requestConfirmation, confirmationSheet } = useConfirm();
  const settingsStore = usePersistedStore(SETTINGS_STORE);
  const textsStore = usePersistedStore(SAVED_TEXTS_STORE);
  const layoutsStore = usePersistedStore(CUSTOM_LAYOUTS_STORE);
  const [fault, setFault] = useState<SettingsFileFault | null>(null);

  async function exportSettings(): Promise<void> {
    const content = formatSettingsFile(
      settingsStore.getState(),
      textsStore.getState(),
      layoutsStore.getState(),
    );
    await cacheFiles.write(EXPORT_FILE_NAME, content);
    await sharing.shareFile(cacheFiles.getUri(EXPORT_FILE_NAME), 'application/json');
  }

  async function importSettings(): Promise<void> {
    const pickedFile = await documentPicker.pickDocument();
    if (!pickedFile) return;
    if (pickedFile.sizeBytes > MAX_SETTINGS_FILE_BYTES) throw new SettingsFileError({ type: 'tooLarge' });
    const file = parseSettingsFile(await pickedFile.readText());
    const texts = mergeSavedTexts(textsStore.getState(), file);
    const isConfirmed = await requestConfirmation({
      title: t('backup.confirmTitle'),
      message: t('backup.confirmMessage'),
      confirmLabel: t('backup.confirm'),
    });
    const isImported =
      isConfirmed &&
      (await textsStore.update(() => texts)) &&
      (await layoutsStore.update((layouts) => ({ ...layouts, ...file.layouts }))) &&
      (await settingsStore.update(() => file.settings));
    if (isImported) showToast({ message: t('backup.imported') });
  }

  const showExportFailure = (): void => showToast({ message: t('backup.exportFailed'), isError: true });
  const showImportFailure = (error: unknown): void =>
    setFault(error instanceof SettingsFileError ? error.fault : { type: 'unreadable' });

  return (
    <>
      <ListGroup title={t('backup.title')} footer={t('backup.note')}>
        <ListRow
          title={t('backup.export')}
          icon="tray-arrow-up"
          tint="green"
          onPress={() => exportSettings().catch(showExportFailure)}
        />
        <ListRow
          title={t('backup.import')}
          icon="tray-arrow-down"
          tint="green"
          onPress={() => importSettings().catch(showImportFailure)}
        />
      </ListGroup>
      {confirmationSheet}
      {fault && <FaultSheet fault={fault} onClose={() => setFault(null)} />}
    </>
  );
}

function FaultSheet({ fault, onClose }: { fault: SettingsFileFault; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['typing', 'common']);
  const getRuleMessage = useRuleMessage();

  function describeFault(): string {
    if (fault.type !== 'invalidSection') return t(`backup.faults.${fault.type}`);
    const section = t(`backup.sections.${fault.section}`);
    return fault.itemNumber
      ? t('backup.faults.invalidItem', { section, itemNumber: fault.itemNumber })
      : t('backup.faults.invalidSection', { section });
  }

  const ruleMessage = 'ruleName' in fault && getRuleMessage(fault.ruleName);
  const message = [describeFault(), ruleMessage].filter(Boolean).join(' ');
  useAnnouncement(message);
  return (
    <Sheet isVisible title={t('backup.faultTitle')} onClose={onClose}>
      <AppText role="alert">{message}</AppText>
      <AppText color="secondaryText">{t('backup.nothingChanged')}</AppText>
      <Button label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}
