import { supportTicketPageSchema, type TicketStatus, ticketStatusSchema } from '@keyloom/contracts/support';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/api/paged-list';
import { usePagedQuery } from '@/api/use-paged-query';
import { Chip } from '@/shared/ui/chip';
import { EmptyState } from '@/shared/ui/empty-state';
import { SPACING } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';

import { INBOX_PATH } from './ticket-requests';
import { TicketSummary } from './ticket-summary';

export function SupportInbox(): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const [status, setStatus] = useState<TicketStatus>('open');
  const tickets = usePagedQuery({ path: INBOX_PATH, query: { status }, schema: supportTicketPageSchema });

  return (
    <>
      <View role="radiogroup" aria-label={t('support.filter')} style={styles.filters}>
        {ticketStatusSchema.options.map((option) => (
          <Chip
            key={option}
            label={t(`support.status.${option}`)}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </View>
      <PagedList
        query={tickets}
        items={tickets.data}
        getKey={(ticket) => ticket.id}
        renderItem={(ticket) => (
          <Touchable onPress={() => navigation.navigate('SupportTicket', { ticketId: ticket.id })}>
            <TicketSummary ticket={ticket} isPreview />
          </Touchable>
        )}
        emptyState={
          <EmptyState
            icon="inbox-outline"
            tint="green"
            title={t(`support.empty.${status}.title`)}
            message={t(`support.empty.${status}.message`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: SPACING.xs, marginVertical: -SPACING.xs },
});
