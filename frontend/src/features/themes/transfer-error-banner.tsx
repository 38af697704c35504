import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/api-error';
import { RequestErrorBanner } from '@/api/query-error-state';
import { Banner } from '@/shared/ui/banner';

/** Explains a failed upload or download of a theme. What the API did not cause, the phone's storage did. */
export function TransferErrorBanner({ error }: { error: Error | null }): ReactElement {
  const { t } = useTranslation();
  if (error === null || error instanceof ApiError) return <RequestErrorBanner error={error} />;
  return <Banner tone="danger" message={t('storage.saveFailed')} />;
}
