import { type Session, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@keyloom/contracts/account';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isRefusalError } from '@/api/api-error';
import { RequestErrorBanner } from '@/api/query-error-state';
import { useAppServices } from '@/services/services-context';
import { Button } from '@/shared/ui/button';
import { useShowToast } from '@/shared/ui/toast';

import { CodeField } from './code-field';
import { extractCode } from './extract-code';
import { SignInIntroduction } from './sign-in-introduction';
import { useFieldErrorMessage, useRequestCode, useVerifyCode } from './sign-in-requests';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SECONDS = 30;

type CodeStepProps = {
  email: string;
  onChangeEmail: () => void;
  onVerified: (session: Session) => Promise<void>;
};

export function CodeStep({ email, onChangeEmail, onVerified }: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const { clipboard } = useAppServices();
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const verification = useVerifyCode(email, onVerified);
  const codeRequest = useRequestCode();
  const codeError = useFieldErrorMessage(verification.error);
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;

  function submitCode(completeCode: string): void {
    verification.mutate(completeCode, { onError: (error) => isRefusalError(error) && setCode('') });
  }

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractCode((await clipboard.readClip())?.text ?? '');
    if (pastedCode.length === SIGN_IN_CODE_LENGTH) changeCode(pastedCode);
    else showToast({ message: t('signIn.nothingToPaste'), isError: true });
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        verification.reset();
        restartCountdown();
        showToast({ message: t('signIn.codeResent') });
      },
    });
  }

  return (
    <>
      <SignInIntroduction
        icon="email-fast-outline"
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', { email, count: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
      <CodeField code={code} error={codeError} onChangeText={changeCode} />
      {!codeError && <RequestErrorBanner error={verification.error} onRetry={() => submitCode(code)} />}
      <RequestErrorBanner error={codeRequest.error} />
      {isComplete ? (
        <Button
          label={t('signIn.title')}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      ) : (
        <Button label={t('signIn.pasteCode')} variant="secondary" icon="content-paste" onPress={pasteCode} />
      )}
      <View style={styles.links}>
        <Button
          label={
            remainingSeconds > 0
              ? t('signIn.resendCountdown', { seconds: remainingSeconds })
              : t('signIn.resend')
          }
          variant="text"
          isCompact
          isDisabled={remainingSeconds > 0}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button label={t('signIn.changeEmail')} variant="text" isCompact onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
