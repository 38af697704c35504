import type { ModerationItem } from '@keyloom/contracts/market';
import { THEME_IMAGE_ASPECT_RATIO } from '@keyloom/contracts/theme';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApiRequest } from '@/api/api-client';
import { useApi } from '@/api/api-hooks';
import { RequestErrorBanner } from '@/api/query-error-state';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { AppText } from '@/shared/ui/app-text';
import { Badge } from '@/shared/ui/badge';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { useShowToast } from '@/shared/ui/toast';
import { SPACING } from '@/shared/ui/tokens';

import { getThemePath, MARKET_PATH } from '../market-paths';
import { RemoteImage } from '../remote-image';
import { RejectionSheet } from './rejection-sheet';

export type QueueName = 'themes' | 'reports';

type ModerationCardProps = { item: ModerationItem; queueName: QueueName; onHandled: () => Promise<unknown> };

export function ModerationCard({ item, queueName, onHandled }: ModerationCardProps): ReactElement {
  const { t } = useTranslation('market');
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [isRejecting, setIsRejecting] = useState(false);
  const { isWide } = useContentLayout();
  const paneStyle = [styles.pane, isWide && styles.widePane];
  const path = `/moderation${getThemePath(item.remoteId)}`;
  const approvalRequest: ApiRequest =
    queueName === 'themes'
      ? { method: 'POST', path: `${path}/accept` }
      : { method: 'DELETE', path: `${path}/reports` };

  function finishDecision(decision: 'approved' | 'rejected'): Promise<unknown> {
    setIsRejecting(false);
    showToast({ message: t(`moderation.${queueName}.${decision}`, { name: item.name }) });
    void queryClient.invalidateQueries({ queryKey: [MARKET_PATH] });
    return onHandled();
  }

  const approval = useMutation({
    mutationFn: () => api.sendRequest(approvalRequest),
    onSuccess: () => finishDecision('approved'),
  });
  const rejection = useMutation({
    mutationFn: (reason: string) =>
      api.sendRequest({ method: 'POST', path: `${path}/reject`, body: { reason } }),
    onSuccess: () => finishDecision('rejected'),
  });

  return (
    <Card testID={`moderation-card-${item.remoteId}`} style={isWide && styles.wideCard}>
      <View style={paneStyle}>
        <RemoteImage path={item.previewUrl} isPrivate />
        {item.imageUrl !== null && (
          <RemoteImage path={item.imageUrl} aspectRatio={THEME_IMAGE_ASPECT_RATIO} isPrivate />
        )}
      </View>
      <View style={paneStyle}>
        <View>
          <AppText variant="heading">{item.name}</AppText>
          <AppText variant="small" color="secondaryText">
            {item.status === 'unlisted'
              ? t('moderation.unlisted')
              : t('moderation.creator', { name: item.creatorName })}
          </AppText>
        </View>
        {item.reports.map(({ reason, details }, index) => (
          <View key={index} style={styles.report}>
            <Badge label={t(`report.reasons.${reason}`)} tone="warning" icon="flag-outline" />
            {details !== '' && <AppText variant="small">{details}</AppText>}
          </View>
        ))}
        <RequestErrorBanner error={approval.error} />
        <View style={styles.buttons}>
          <Button
            label={t(`moderation.${queueName}.reject`)}
            variant="danger"
            isCompact
            onPress={() => setIsRejecting(true)}
            style={styles.button}
          />
          <Button
            label={t(`moderation.${queueName}.approve`)}
            isCompact
            isLoading={approval.isPending}
            onPress={() => approval.mutate()}
            style={styles.button}
          />
        </View>
      </View>
      <RejectionSheet
        isVisible={isRejecting}
        title={t(`moderation.${queueName}.rejectTitle`, { name: item.name })}
        confirmLabel={t(`moderation.${queueName}.reject`)}
        rejection={rejection}
        onClose={() => setIsRejecting(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row', gap: SPACING.md },
  pane: { gap: SPACING.sm },
  widePane: { flex: 1 },
  report: { gap: SPACING.xxs },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
  button: { flex: 1 },
});
