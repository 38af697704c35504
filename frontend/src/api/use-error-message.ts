import { useTranslation } from 'react-i18next';

import { ApiError } from './api-error';

const SECONDS_PER_MINUTE = 60;

/** Returns a function that explains a failed request in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('account');
  return (error) => {
    if (!(error instanceof ApiError)) return t('errors.unexpected');
    if (error.kind === 'offline') return t('errors.offline');
    if (error.status === 401) return t('errors.signInNeeded');
    if (error.status === 403) return t('errors.forbidden');
    if (error.status === 404) return t('errors.notFound');
    if (error.status === 429) {
      return t('errors.rateLimited', {
        count: Math.ceil((error.retryAfterSeconds ?? 1) / SECONDS_PER_MINUTE),
      });
    }
    return (error.status ?? 0) >= 500 ? t('errors.unavailable') : t('errors.unexpected');
  };
}
