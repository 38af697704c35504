import type { Theme } from '@keyloom/contracts/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/api/api-hooks';
import { Badge } from '@/shared/ui/badge';
import { Banner } from '@/shared/ui/banner';
import type { IconName } from '@/shared/ui/icon';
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

type PublishBannerProps = { theme: Theme; status: SubmittedStatus; onSignIn: () => void };

/** Explains the status, with the reason for a rejection. */
export function PublishBanner({ theme, status, onSignIn }: PublishBannerProps): ReactElement {
  const { t } = useTranslation(['themes', 'account']);
  const needsSignIn = useUser() === null && status === 'queued';

  function getMessage(): string {
    if (needsSignIn) return t('statusDetail.queuedSignedOut');
    if (status !== 'rejected') return t(`statusDetail.${status}`);
    if (theme.rejectionReason) return t('statusDetail.rejected', { reason: theme.rejectionReason });
    return t(
      IMAGE_REFUSAL_CODES.includes(theme.refusalCode ?? '')
        ? 'statusDetail.imageRefused'
        : 'statusDetail.refused',
    );
  }

  const action = needsSignIn ? { label: t('account:signIn.title'), onPress: onSignIn } : undefined;
  return <Banner message={getMessage()} action={action} {...STATUS_STYLES[status]} />;
}
