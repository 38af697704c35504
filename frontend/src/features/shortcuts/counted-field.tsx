import { countGraphemes } from '@keyloom/engine/text';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/shared/ui/text-field';

import { useRuleMessage } from './use-rule-message';

type CountedFieldProps<Draft extends FieldValues> = TextFieldProps & {
  control: Control<Draft>;
  name: Path<Draft>;
  limit: number;
};

/** A form's text field with its count of visible characters and its failed rule. */
export function CountedField<Draft extends FieldValues>({
  control,
  name,
  limit,
  ...fieldProps
}: CountedFieldProps<Draft>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const getRuleMessage = useRuleMessage();
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={getRuleMessage(fieldState.error?.message)}
      counter={`${countGraphemes(field.value.trim())}/${limit}`}
      {...fieldProps}
    />
  );
}
