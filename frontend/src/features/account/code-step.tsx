import { type Session, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@keyloom/contracts/account';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isRefusalError } from '@/api/api-error';
import { RequestErrorBanner } from '@/api/query-error-state';
import { useAppServices } from '@/services/services-context';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { isolateDirection } from '@/shared/ui/text-direction';
import { useShowToast } from '@/shared/ui/toast';
import { SPACING } from '@/shared/ui/tokens';

import { CodeField } from './code-field';
import { extractCode } from './extract-code';
import { SignInIntroduction } from './sign-in-introduction';
import { isUnusableCodeError, useFieldErrorMessage, useRequestCode, useVerifyCode } from './sign-in-requests';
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
  const needsNewCode = isUnusableCodeError(verification.error);

  function submitCode(completeCode: string): void {
    codeRequest.reset();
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
      },
    });
  }

  function renderMainButton(): ReactElement {
    if (needsNewCode) {
      return (
        <Button
          label={t('signIn.resend')}
          icon="refresh"
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
      );
    }
    if (isComplete) {
      return (
        <Button
          label={t('signIn.title')}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      );
    }
    return (
      <Button label={t('signIn.pasteCode')} variant="secondary" icon="content-paste" onPress={pasteCode} />
    );
  }

  function renderResendLink(): ReactElement {
    if (remainingSeconds > 0) {
      return (
        <AppText variant="small" color="secondaryText" style={styles.countdown}>
          {t('signIn.resendCountdown', { seconds: remainingSeconds })}
        </AppText>
      );
    }
    return (
      <Button
        label={t('signIn.resend')}
        variant="text"
        isCompact
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
    );
  }

  return (
    <>
      <SignInIntroduction
        icon="email-fast-outline"
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', {
          email: isolateDirection(email),
          count: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
      />
      <CodeField
        code={code}
        error={codeError}
        confirmation={codeRequest.isSuccess ? t('signIn.codeResent') : undefined}
        onChangeText={changeCode}
      />
      {!codeError && <RequestErrorBanner error={verification.error} onRetry={() => submitCode(code)} />}
      <RequestErrorBanner error={codeRequest.error} />
      {renderMainButton()}
      <View style={styles.links}>
        {!needsNewCode && renderResendLink()}
        <Button label={t('signIn.changeEmail')} variant="text" isCompact onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  countdown: { paddingHorizontal: SPACING.md },
});
