import type { Session } from '@keyloom/contracts/account';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackendConnection } from '@/api/api-hooks';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { useShowToast } from '@/shared/ui/toast';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { sessions, signInPrompt } = useBackendConnection();
  const [{ step, email }, setProgress] = useState({ step: 'email' as 'email' | 'code', email: '' });

  useEffect(() => () => signInPrompt.resumeActions(), [signInPrompt]);

  async function completeSignIn(session: Session): Promise<void> {
    await sessions.saveSession(session);
    showToast({ message: t('signIn.success', { name: session.user.displayName }) });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen header={<StackHeader title={t('signIn.title')} />} testID="sign-in-screen">
      {step === 'email' ? (
        <EmailStep
          initialEmail={email}
          onCodeSent={(recipient) => setProgress({ step: 'code', email: recipient })}
        />
      ) : (
        <CodeStep
          email={email}
          onChangeEmail={() => setProgress({ step: 'email', email })}
          onVerified={completeSignIn}
        />
      )}
    </Screen>
  );
}
