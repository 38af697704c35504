import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@keyloom/contracts/account';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isUnreachableError } from '@/api/api-error';
import { RequestErrorBanner } from '@/api/query-error-state';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { TextField } from '@/shared/ui/text-field';

import { SignInIntroduction } from './sign-in-introduction';
import { useFieldErrorMessage, useRequestCode } from './sign-in-requests';

type EmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const codeRequest = useRequestCode();
  const rejectionMessage = useFieldErrorMessage(codeRequest.error);

  const submitEmail = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <>
      <SignInIntroduction
        icon="key-variant"
        title={t('signIn.emailTitle')}
        message={t('signIn.emailMessage')}
      />
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        icon="email-outline"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitEmail()}
        error={fieldState.error ? t('signIn.emailInvalid') : rejectionMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      {!rejectionMessage && (
        <RequestErrorBanner
          error={codeRequest.error}
          onRetry={isUnreachableError(codeRequest.error) ? submitEmail : undefined}
        />
      )}
      <Button label={t('signIn.sendCode')} isLoading={codeRequest.isPending} onPress={() => submitEmail()} />
      <AppText variant="small" color="secondaryText" isCentered>
        {t('signIn.privacyNote')}
      </AppText>
    </>
  );
}
