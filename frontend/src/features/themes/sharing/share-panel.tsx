import type { Theme } from '@keyloom/contracts/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorBanner } from '@/api/query-error-state';
import { useAppServices } from '@/services/services-context';
import { AppText } from '@/shared/ui/app-text';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';

import { getImageUri } from '../theme-images';
import { SheetPreview } from '../theme-preview';
import { TransferErrorBanner } from '../transfer-error-banner';
import { LinkCard } from './link-card';
import { useThemeLinks } from './use-theme-links';

/** The content of a share sheet. Nothing is uploaded until the user asks for the link. */
export function SharePanel({ theme }: { theme: Theme }): ReactElement {
  const { t } = useTranslation('themes');
  const { files } = useAppServices();
  const { findLink, creation, revocation } = useThemeLinks();
  const link = findLink(theme);

  if (link) {
    return (
      <>
        <LinkCard url={link.url} name={theme.name} appearance={theme} imageUri={getImageUri(files, theme)} />
        <RequestErrorBanner error={revocation.error} />
        <Button
          label={t('share.revoke')}
          variant="text"
          isLoading={revocation.isPending}
          onPress={() => revocation.mutate(link)}
        />
      </>
    );
  }

  return (
    <>
      <SheetPreview theme={theme} />
      {revocation.isSuccess && <Banner tone="success" message={t('share.revoked')} />}
      <AppText color="secondaryText">{t('share.explanation')}</AppText>
      {theme.background.type === 'image' && (
        <Banner tone="warning" icon="image-outline" message={t('share.photoNotice')} />
      )}
      <TransferErrorBanner error={creation.error} />
      <Button
        label={t('share.create')}
        icon="link-variant"
        isLoading={creation.isPending}
        onPress={() => creation.mutate(theme)}
      />
    </>
  );
}
