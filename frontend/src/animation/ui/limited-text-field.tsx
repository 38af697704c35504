import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/shared/ui/text-field';

import type { LimitedText } from '../scene/text-limit';

type LimitedTextFieldProps = TextFieldProps & { limitedText: LimitedText; limit: number };

/** The text of a GIF, with its count of visible characters. Text over the limit is kept and marked. */
export function LimitedTextField({
  limitedText,
  limit,
  error,
  ...fieldProps
}: LimitedTextFieldProps): ReactElement {
  const { t } = useTranslation('animation');
  return (
    <TextField
      returnKeyType="done"
      counter={`${limitedText.length}/${limit}`}
      error={limitedText.isTooLong ? t('tooLong', { limit }) : error}
      {...fieldProps}
    />
  );
}
