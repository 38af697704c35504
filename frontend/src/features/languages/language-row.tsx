import type { PackListing } from '@keyloom/contracts/languages';
import type { Language } from '@keyloom/engine/languages';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { Icon } from '@/shared/ui/icon';
import { IconButton } from '@/shared/ui/icon-button';
import { ListRow } from '@/shared/ui/list-row';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { isolateDirection } from '@/shared/ui/text-direction';
import { SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

import { LanguageBadge } from './language-badge';
import { usePackManager } from './pack-manager-context';
import { useLanguageActions } from './use-language-actions';
import { type LanguagePack, useLanguagePack } from './use-language-pack';

const BYTES_PER_MEGABYTE = 1_000_000;

type LanguageRowProps = {
  language: Language;
  listings: readonly PackListing[] | undefined;
  onOpenOptions: (language: Language) => void;
  /** Replaces the tick of an active language. */
  dragHandle?: ReactNode;
};

export function LanguageRow({
  language,
  listings,
  onOpenOptions,
  dragHandle,
}: LanguageRowProps): ReactElement {
  const { t } = useTranslation('languages');
  const pack = useLanguagePack(language.code, listings);
  const { transfer } = pack;
  const megabytes = Math.max(0.1, Math.round((10 * pack.sizeBytes) / BYTES_PER_MEGABYTE) / 10);
  const details = [
    language.englishName !== language.nativeName && isolateDirection(language.englishName),
    pack.isBundled ? t('row.builtIn') : t('row.size', { megabytes }),
  ];
  return (
    <View testID={`language-${language.code}`}>
      <ListRow
        title={language.nativeName}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<LanguageBadge language={language} isActive={pack.isActive} />}
        onPress={pack.isInstalled ? () => onOpenOptions(language) : undefined}
        trailing={
          <>
            <PackAction language={language} pack={pack} />
            {dragHandle ?? (pack.isActive && !transfer && <ActiveTick />)}
          </>
        }
      />
      {transfer && (
        <View style={styles.transfer}>
          {transfer.status === 'downloading' ? (
            <ProgressBar
              label={t('row.downloading', { name: language.nativeName })}
              progress={transfer.progress}
            />
          ) : (
            <AppText role="alert" variant="small" color="danger">
              {t(`failures.${transfer.failure}`)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

function ActiveTick(): ReactElement {
  const { t } = useTranslation('languages');
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={t('row.active')} style={styles.tick}>
      <Icon name="check-circle" color={colors.success} />
    </View>
  );
}

function PackAction({ language, pack }: { language: Language; pack: LanguagePack }): ReactNode {
  const { t } = useTranslation(['languages', 'common']);
  const packManager = usePackManager();
  const { enable } = useLanguageActions(language);
  const name = language.nativeName;
  const installPack = (): void => void packManager.installPack(language.code);
  const cancelButton = (
    <IconButton
      icon="close"
      variant="plain"
      label={t('row.cancel', { name })}
      onPress={() => void packManager.cancelTransfer(language.code)}
    />
  );

  if (pack.status === 'downloading') return cancelButton;
  if (pack.status === 'failed') {
    return (
      <>
        <Button label={t('common:retry')} variant="soft" isCompact onPress={installPack} />
        {!pack.isActive && cancelButton}
      </>
    );
  }
  if (pack.status === 'notDownloaded') {
    return (
      <IconButton
        icon="tray-arrow-down"
        variant="plain"
        color="primary"
        label={t('row.download', { name })}
        onPress={installPack}
      />
    );
  }
  if (pack.hasUpdate)
    return <Button label={t('row.update')} variant="soft" isCompact onPress={installPack} />;
  return !pack.isActive && <Button label={t('options.enable')} variant="soft" isCompact onPress={enable} />;
}

const styles = StyleSheet.create({
  transfer: { marginTop: -SPACING.xxs, paddingBottom: SPACING.sm, paddingEnd: SPACING.md, paddingStart: 66 },
  tick: { padding: 11 },
});
