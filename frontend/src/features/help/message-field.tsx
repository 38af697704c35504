import { MAX_SUPPORT_MESSAGE_LENGTH } from '@keyloom/contracts/support';
import type { ReactElement } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/shared/ui/text-field';

type MessageFieldProps = {
  label: string;
  placeholder: string;
  hint?: string;
  value: string;
  error: FieldError | undefined;
  onChangeText: (text: string) => void;
};

/** The field for a support request or a reply. It has no `maxLength`, which would cut pasted text silently. */
export function MessageField({ error, ...fieldProps }: MessageFieldProps): ReactElement {
  const { t } = useTranslation('help');

  function describeError({ type }: FieldError): string {
    if (type === 'too_small') return t('form.messageMissing');
    if (type === 'too_big') return t('form.messageTooLong', { max: MAX_SUPPORT_MESSAGE_LENGTH });
    return t('form.messageInvalid');
  }

  return (
    <TextField
      {...fieldProps}
      multiline
      error={error && describeError(error)}
      counter={`${fieldProps.value.trim().length}/${MAX_SUPPORT_MESSAGE_LENGTH}`}
    />
  );
}
