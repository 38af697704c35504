import {
  type CodeResponse,
  codeResponseSchema,
  type Session,
  sessionSchema,
} from '@keyloom/contracts/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/api-error';
import { useBackendConnection } from '@/api/api-hooks';

const FIELD_ERROR_CODES = [
  'email_rejected',
  'code_incorrect',
  'code_expired',
  'code_attempts_exceeded',
] as const;

/** The mutation's variable is the email. */
export function useRequestCode(): UseMutationResult<CodeResponse, Error, string> {
  const { i18n } = useTranslation();
  const { anonymousApi, signInPrompt } = useBackendConnection();
  return useMutation({
    mutationFn: (email: string) =>
      anonymousApi.requestJson({
        method: 'POST',
        path: '/auth/code',
        body: { email, language: i18n.language },
        schema: codeResponseSchema,
      }),
    onSettled: (_response, error) => signInPrompt.recordOutcome(error),
  });
}

/** The mutation's variable is the code. */
export function useVerifyCode(
  email: string,
  onVerified: (session: Session) => Promise<void>,
): UseMutationResult<Session, Error, string> {
  const { anonymousApi, signInPrompt } = useBackendConnection();
  return useMutation({
    mutationFn: (code: string) =>
      anonymousApi.requestJson({
        method: 'POST',
        path: '/auth/verify',
        body: { email, code },
        schema: sessionSchema,
      }),
    onSuccess: onVerified,
    onSettled: (_session, error) => signInPrompt.recordOutcome(error),
  });
}

/** True when only a new code can sign the user in. */
export function isUnusableCodeError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.code === 'code_expired' || error.code === 'code_attempts_exceeded')
  );
}

/** The message for an error that belongs beside the email or code field. Undefined for any other error. */
export function useFieldErrorMessage(error: unknown): string | undefined {
  const { t } = useTranslation('account');
  const code = FIELD_ERROR_CODES.find((candidate) => error instanceof ApiError && error.code === candidate);
  return code && t(`signIn.errors.${code}`);
}
