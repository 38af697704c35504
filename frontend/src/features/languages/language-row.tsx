import type { PackListing } from '@keyloom/contracts/languages';
import type { Language } from '@keyloom/engine/languages';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/shared/ui/button';
import { Icon } from '@/shared/ui/icon';
import { IconButton } from '@/shared/ui/icon-button';
import { ListRow } from '@/shared/ui/list-row';
import { isolateDirection } from '@/shared/ui/text-direction';
import { SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

import { LanguageBadge } from './language-badge';
import { usePackManager } from './pack-manager-context';
import { TransferStatus } from './transfer-status';
import { useLanguageActions } from './use-language-actions';
import { useLanguageName } from './use-language-name';
import { type LanguagePack, useLanguagePack } from './use-language-pack';

const BYTES_PER_MEGABYTE = 1_000_000;
/** With larger text, a name and its buttons need the badge's space. */
const BADGE_MAX_FONT_SCALE = 1.4;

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
  const name = useLanguageName()(language.code);
  const { transfer } = pack;
  const hasBadge = useWindowDimensions().fontScale <= BADGE_MAX_FONT_SCALE;
  const megabytes = Math.max(0.1, Math.round((10 * pack.sizeBytes) / BYTES_PER_MEGABYTE) / 10);
  const details = [
    language.nativeName !== name && isolateDirection(language.nativeName),
    pack.isBundled ? t('row.builtIn') : t('row.size', { megabytes }),
  ];
  return (
    <View testID={`language-${language.code}`}>
      <ListRow
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={hasBadge && <LanguageBadge language={language} isActive={pack.isActive} />}
        onPress={() => onOpenOptions(language)}
        trailing={
          <>
            <PackAction language={language} pack={pack} />
            {dragHandle ?? (pack.isActive && !transfer && <ActiveTick />)}
          </>
        }
      />
      {transfer && (
        <View style={[styles.transfer, hasBadge && styles.besideBadge]}>
          <TransferStatus language={language} transfer={transfer} />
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
  const { t } = useTranslation('languages');
  const packManager = usePackManager();
  const { install, enable } = useLanguageActions(language);
  const name = useLanguageName()(language.code);
  const cancelButton = (
    <IconButton
      icon="close"
      variant="plain"
      label={t('row.cancel', { name })}
      onPress={() => void packManager.cancelTransfer(language.code)}
    />
  );

  if (pack.status === 'downloading') return cancelButton;
  if (pack.status === 'failed') return !pack.isActive && cancelButton;
  if (pack.status === 'notDownloaded') {
    return (
      <IconButton
        icon="tray-arrow-down"
        variant="plain"
        color="primary"
        label={t('row.download', { name })}
        onPress={install}
      />
    );
  }
  if (pack.hasUpdate) return <Button label={t('row.update')} variant="soft" isCompact onPress={install} />;
  return (
    !pack.isActive && (
      <Button
        label={t('options.enable')}
        accessibilityLabel={t('row.enable', { name })}
        variant="soft"
        isCompact
        onPress={enable}
      />
    )
  );
}

const styles = StyleSheet.create({
  transfer: { marginTop: -SPACING.xxs, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
  besideBadge: { paddingStart: 66 },
  tick: { padding: 11 },
});
