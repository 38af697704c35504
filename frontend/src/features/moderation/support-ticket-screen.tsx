import type { SupportTicket } from '@keyloom/contracts/support';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryErrorState, RequestErrorBanner } from '@/api/query-error-state';
import { DiagnosticsTable } from '@/features/help/diagnostics-table';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { ListGroup } from '@/shared/ui/list-group';
import { Panes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { SkeletonList } from '@/shared/ui/skeleton';

import { ReplyForm } from './reply-form';
import { getTicketPath, useTicket, useTicketMutation } from './ticket-requests';
import { TicketSummary } from './ticket-summary';

export function SupportTicketScreen({ route }: StaticScreenProps<{ ticketId: string }>): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useTicket(route.params.ticketId);
  const placeholder = query.isLoading ? <SkeletonList rowCount={3} /> : <QueryErrorState query={query} />;
  return (
    <Screen header={<StackHeader title={t('ticket.title')} />} width="wide" testID="support-ticket-screen">
      {query.data ? <TicketDetails ticket={query.data} /> : placeholder}
    </Screen>
  );
}

function TicketDetails({ ticket }: { ticket: SupportTicket }): ReactElement {
  const { t } = useTranslation('moderation');
  const statusChange = useTicketMutation();
  const isOpen = ticket.status === 'open';

  function toggleStatus(): void {
    const body = { status: isOpen ? 'closed' : 'open' };
    statusChange.mutate({ method: 'PATCH', path: getTicketPath(ticket.id), body });
  }

  const request = (
    <>
      <TicketSummary ticket={ticket} />
      {ticket.diagnostics && (
        <ListGroup title={t('ticket.diagnostics')}>
          <DiagnosticsTable diagnostics={ticket.diagnostics} />
        </ListGroup>
      )}
    </>
  );
  const actions = (
    <>
      {ticket.senderName === null ? (
        <Banner message={t('ticket.cannotReply')} />
      ) : (
        <ReplyForm ticketId={ticket.id} />
      )}
      <RequestErrorBanner error={statusChange.error} />
      <Button
        label={isOpen ? t('ticket.close') : t('ticket.reopen')}
        variant="secondary"
        icon={isOpen ? 'archive-arrow-down-outline' : 'archive-arrow-up-outline'}
        isLoading={statusChange.isPending}
        onPress={toggleStatus}
      />
    </>
  );
  return <Panes start={request} end={actions} />;
}
