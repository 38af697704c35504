import { moderationListSchema } from '@keyloom/contracts/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/api/paged-list';
import { usePagedQuery } from '@/api/use-paged-query';
import { EmptyState } from '@/shared/ui/empty-state';

import { ModerationCard, type QueueName } from './moderation-card';

function ModerationQueue({ queueName }: { queueName: QueueName }): ReactElement {
  const { t } = useTranslation('market');
  const query = usePagedQuery({ path: `/moderation/${queueName}`, schema: moderationListSchema });
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={({ remoteId }) => remoteId}
      renderItem={(item) => <ModerationCard item={item} queueName={queueName} onHandled={query.refetch} />}
      emptyState={
        <EmptyState
          icon="check-all"
          tint="green"
          title={t(`moderation.${queueName}.emptyTitle`)}
          message={t(`moderation.${queueName}.emptyMessage`)}
        />
      }
    />
  );
}

export function PendingThemeQueue(): ReactElement {
  return <ModerationQueue queueName="themes" />;
}

export function ReportedThemeQueue(): ReactElement {
  return <ModerationQueue queueName="reports" />;
}
