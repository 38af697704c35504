import { zodResolver } from '@hookform/resolvers/zod';
import { type ReplySubmission, replySubmissionSchema } from '@keyloom/contracts/support';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RequestErrorBanner } from '@/api/query-error-state';
import { MessageField } from '@/features/help/message-field';
import { useAppServices } from '@/services/services-context';
import { useDiscardGuard } from '@/shared/hooks/use-discard-guard';
import { Button } from '@/shared/ui/button';
import { useShowToast } from '@/shared/ui/toast';

import { getTicketPath, useTicketMutation } from './ticket-requests';

export function ReplyForm({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation('moderation');
  const { crypto } = useAppServices();
  const showToast = useShowToast();
  const reply = useTicketMutation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(replySubmissionSchema),
    defaultValues: { message: '' },
  });
  const { field, fieldState } = useController({ control, name: 'message' });
  const discardSheet = useDiscardGuard(field.value.trim() !== '');

  function sendReply(body: ReplySubmission): void {
    // A retry of the same text keeps its key, because the failed attempt may have reached the server.
    const isRetry = reply.isError && (reply.variables.body as ReplySubmission).message === body.message;
    const idempotencyKey = isRetry ? reply.variables.idempotencyKey : crypto.createUuid();
    reply.mutate(
      { method: 'POST', path: `${getTicketPath(ticketId)}/replies`, body, idempotencyKey },
      {
        onSuccess: () => {
          reset();
          showToast({ message: t('ticket.replySent') });
        },
      },
    );
  }

  return (
    <>
      <MessageField
        label={t('ticket.replyLabel')}
        placeholder={t('ticket.replyPlaceholder')}
        hint={t('ticket.replyHint')}
        value={field.value}
        error={fieldState.error}
        onChangeText={field.onChange}
      />
      <RequestErrorBanner error={reply.error} />
      <Button
        label={t('ticket.sendReply')}
        icon="send"
        isLoading={reply.isPending}
        onPress={() => handleSubmit(sendReply)()}
      />
      {discardSheet}
    </>
  );
}
