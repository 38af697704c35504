import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

type ErrorStateProps = {
  isOffline?: boolean;
  /** Replaces the general explanation. */
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
};

export function ErrorState({
  isOffline = false,
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const kind = isOffline ? 'offline' : 'error';
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      tint={isOffline ? 'amber' : 'pink'}
      title={t(`${kind}.title`)}
      message={message ?? t(`${kind}.message`)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
