import { countGraphemes } from '@keyloom/engine/text';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/shared/ui/text-field';

import { FIELD_CLEANERS } from './saved-text-rules';
import { useRuleMessage } from './use-rule-message';

type CountedFieldProps<Draft extends FieldValues> = TextFieldProps & {
  control: Control<Draft>;
  name: Path<Draft> & keyof typeof FIELD_CLEANERS;
  limit: number;
};

/** A form's text field with its count of visible characters and its failed rule. */
export function CountedField<Draft extends FieldValues>({
  control,
  name,
  limit,
  ...fieldProps
}: CountedFieldProps<Draft>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const getRuleMessage = useRuleMessage();
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getRuleMessage(fieldState.error?.message)}
      counter={`${countGraphemes(FIELD_CLEANERS[name](value))}/${limit}`}
      {...fieldProps}
    />
  );
}
