import type { Theme } from '@keyloom/contracts/theme';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/api/api-hooks';
import { Badge } from '@/shared/ui/badge';
import { Banner } from '@/shared/ui/banner';
import type { IconName } from '@/shared/ui/icon';
import { isolateDirection } from '@/shared/ui/text-direction';
import type { Tone } from '@/shared/ui/tokens';

import type { PublishStatus } from './use-publishing';

type SubmittedStatus = Exclude<PublishStatus, 'local'>;

const STATUS_STYLES: Record<SubmittedStatus, { tone: Tone; icon: IconName }> = {
  queued: { tone: 'primary', icon: 'cloud-upload-outline' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  published: { tone: 'success', icon: 'storefront-outline' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
};

const IMAGE_REFUSAL_CODES = ['invalid_image', 'payload_too_large'];

export function PublishBadge({ status }: { status: SubmittedStatus }): ReactElement {
  const { t } = useTranslation('themes');
  return <Badge label={t(`status.${status}`)} {...STATUS_STYLES[status]} />;
}

type PublishBannerProps = {
  theme: Theme;
  status: SubmittedStatus;
  onAction: (action: 'signIn' | 'viewListing') => void;
};

/** Explains the status, with the reason for a rejection. */
export function PublishBanner({ theme, status, onAction }: PublishBannerProps): ReactElement {
  const { t } = useTranslation(['themes', 'account']);
  const needsSignIn = useUser() === null && status === 'queued';

  function getMessage(): string {
    if (needsSignIn) return t('statusDetail.queuedSignedOut');
    if (status !== 'rejected') return t(`statusDetail.${status}`);
    if (theme.rejectionReason)
      return t('statusDetail.rejected', { reason: isolateDirection(theme.rejectionReason) });
    return t(
      IMAGE_REFUSAL_CODES.includes(theme.refusalCode ?? '')
        ? 'statusDetail.imageRefused'
        : 'statusDetail.refused',
    );
  }

  function getAction(): ComponentProps<typeof Banner>['action'] {
    if (needsSignIn) return { label: t('account:signIn.title'), onPress: () => onAction('signIn') };
    if (status !== 'published') return undefined;
    return { label: t('statusDetail.viewRatings'), onPress: () => onAction('viewListing') };
  }

  return <Banner message={getMessage()} action={getAction()} {...STATUS_STYLES[status]} />;
}
