import { zodResolver } from '@hookform/resolvers/zod';
import { type Diagnostics, supportSubmissionSchema } from '@keyloom/contracts/support';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/api/api-hooks';
import { useErrorMessage } from '@/api/use-error-message';
import { useAppServices } from '@/services/services-context';
import { useShowToast } from '@/shared/ui/toast';
import { usePersistedStore, useStoreRegistry } from '@/storage/stores/store-hooks';

import { useSendRequest } from './support-requests';
import {
  EMPTY_DRAFT,
  saveRequest,
  SUPPORT_DRAFT_STORE,
  type SupportDraft,
  supportDraftSchema,
  type SupportRequest,
} from './support-store';

const formSchema = supportDraftSchema.extend(supportSubmissionSchema.omit({ diagnostics: true }).shape);

type SupportForm = { control: Control<SupportDraft>; isSubmitting: boolean; submitForm: () => Promise<void> };

/** Saves every change as the draft. Submitting turns the draft into a request and opens the request list. */
export function useSupportForm(diagnostics: Diagnostics | undefined): SupportForm {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const { crypto } = useAppServices();
  const stores = useStoreRegistry();
  const draftStore = usePersistedStore(SUPPORT_DRAFT_STORE);
  const user = useUser();
  const sending = useSendRequest();
  const { control, handleSubmit, subscribe, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: draftStore.getState(),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change') void draftStore.update(() => ({ ...values }));
        },
      }),
    [subscribe, draftStore],
  );

  async function submitDraft({ topic, message, hasDiagnostics }: SupportDraft): Promise<void> {
    const request: SupportRequest = {
      id: crypto.createUuid(),
      userId: user?.id ?? null,
      topic,
      message,
      diagnostics: hasDiagnostics ? diagnostics : undefined,
      status: 'failed',
      createdAt: new Date().toISOString(),
      replies: [],
    };
    if (!(await saveRequest(stores, request))) return;
    await draftStore.update(() => EMPTY_DRAFT);
    await sending.mutateAsync(request).then(
      () => showToast({ message: t('form.sent') }),
      (error: unknown) =>
        showToast({ message: t('form.failed', { reason: getErrorMessage(error) }), isError: true }),
    );
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('SupportRequests'));
  }

  // The invalid field may be scrolled out of view.
  const reportInvalidForm = () => showToast({ message: t('form.incomplete'), isError: true });

  return {
    control,
    isSubmitting: formState.isSubmitting,
    submitForm: () => handleSubmit(submitDraft, reportInvalidForm)(),
  };
}
