import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestErrorBanner } from '@/api/query-error-state';
import { AppText } from '@/shared/ui/app-text';
import { Badge } from '@/shared/ui/badge';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { useShowToast } from '@/shared/ui/toast';
import { SPACING } from '@/shared/ui/tokens';
import { useStoreRegistry } from '@/storage/stores/store-hooks';

import { useSendRequest } from './support-requests';
import { removeRequest, saveRequest, type SupportRequest } from './support-store';
import { ReplyList, ThreadHeader } from './thread-parts';

const BADGES = {
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  sent: { tone: 'primary', icon: 'check' },
  answered: { tone: 'success', icon: 'message-reply-text-outline' },
} as const;

function getStatus(request: SupportRequest): keyof typeof BADGES {
  if (request.status === 'failed') return 'failed';
  return request.replies.length > 0 ? 'answered' : 'sent';
}

export function RequestCard({ request }: { request: SupportRequest }): ReactElement {
  const { t } = useTranslation('help');
  const status = getStatus(request);
  return (
    <Card testID="support-request">
      <ThreadHeader
        thread={request}
        badge={<Badge label={t(`requests.status.${status}`)} {...BADGES[status]} />}
      />
      <AppText selectable>{request.message}</AppText>
      <ReplyList replies={request.replies} />
      {status === 'sent' && request.userId === null && (
        <AppText variant="small" color="secondaryText">
          {t('requests.sentSignedOut')}
        </AppText>
      )}
      {status === 'failed' && <FailedRequestActions request={request} />}
    </Card>
  );
}

function FailedRequestActions({ request }: { request: SupportRequest }): ReactElement {
  const { t } = useTranslation(['help', 'common']);
  const stores = useStoreRegistry();
  const showToast = useShowToast();
  const sending = useSendRequest();

  async function deleteRequest(): Promise<void> {
    if (!(await removeRequest(stores, request.id))) return;
    showToast({
      message: t('requests.deleted'),
      action: { label: t('common:undo'), onPress: () => saveRequest(stores, request) },
    });
  }

  return (
    <>
      <RequestErrorBanner error={sending.error} />
      <View style={styles.actions}>
        <Button
          label={t('requests.resend')}
          icon="refresh"
          isCompact
          isLoading={sending.isPending}
          onPress={() => sending.mutate(request)}
        />
        <Button
          label={t('common:delete')}
          variant="text"
          isCompact
          isDisabled={sending.isPending}
          onPress={deleteRequest}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
