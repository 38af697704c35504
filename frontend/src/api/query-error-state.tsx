import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/ui/banner';
import { ErrorState } from '@/shared/ui/error-state';

import { isOfflineError } from './api-error';
import { useErrorMessage } from './use-error-message';

type QueryErrorStateProps = {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
};

/** Replaces the content of a failed query with "You're offline" or the error, and Retry. */
export function QueryErrorState({ query }: QueryErrorStateProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const isOffline = isOfflineError(query.error);
  return (
    <ErrorState
      isOffline={isOffline}
      message={isOffline ? undefined : getErrorMessage(query.error)}
      isRetrying={query.isFetching}
      onRetry={() => query.refetch()}
    />
  );
}

type RequestErrorBannerProps = { error: unknown; onRetry?: () => unknown };

/** Explains a failed request beside content that stays usable. Renders nothing without an error. */
export function RequestErrorBanner({ error, onRetry }: RequestErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  const isOffline = isOfflineError(error);
  return (
    <Banner
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? 'wifi-off' : undefined}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: () => onRetry() }}
    />
  );
}
