import type { SupportTicket } from '@keyloom/contracts/support';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReplyList, ThreadHeader } from '@/features/help/thread-parts';
import { AppText } from '@/shared/ui/app-text';
import { Badge } from '@/shared/ui/badge';
import { Card } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { useColors } from '@/shared/ui/use-colors';

const STATUS_TONES = { open: 'warning', closed: 'primary', answered: 'success' } as const;
const PREVIEW_LINE_COUNT = 2;

type TicketSummaryProps = {
  ticket: SupportTicket;
  /** Shortens the message and omits replies. */
  isPreview?: boolean;
};

export function TicketSummary({ ticket, isPreview = false }: TicketSummaryProps): ReactElement {
  const { t } = useTranslation('moderation');
  const colors = useColors();
  const status = ticket.status === 'closed' && ticket.replies.length > 0 ? 'answered' : ticket.status;
  return (
    <Card>
      <ThreadHeader
        thread={ticket}
        badge={<Badge label={t(`support.status.${status}`)} tone={STATUS_TONES[status]} />}
      />
      <AppText selectable={!isPreview} numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}>
        {ticket.message}
      </AppText>
      <View style={styles.sender}>
        <Icon
          name={ticket.senderName ? 'account-outline' : 'incognito'}
          color={colors.secondaryText}
          size={16}
        />
        <AppText variant="small" color="secondaryText" style={styles.senderName}>
          {ticket.senderName ?? t('support.signedOutSender')}
        </AppText>
      </View>
      {!isPreview && <ReplyList replies={ticket.replies} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  sender: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  senderName: { flex: 1 },
});
