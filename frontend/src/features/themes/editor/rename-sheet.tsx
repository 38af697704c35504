import { zodResolver } from '@hookform/resolvers/zod';
import {
  normalizeThemeName,
  THEME_NAME_MAX_LENGTH,
  THEME_NAME_MIN_LENGTH,
  themeSchema,
} from '@keyloom/contracts/theme';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/button';
import { Sheet } from '@/shared/ui/sheet';
import { TextField } from '@/shared/ui/text-field';

const nameFormSchema = themeSchema.pick({ name: true });

type RenameSheetProps = { name: string; onRename: (name: string) => void; onClose: () => void };

export function RenameSheet({ name, onRename, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation(['themes', 'common']);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submitName = handleSubmit((values) => {
    onRename(values.name);
    onClose();
  });

  return (
    <Sheet isVisible title={t('editor.rename')} onClose={onClose}>
      <TextField
        label={t('editor.name')}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitName()}
        counter={`${Array.from(normalizeThemeName(field.value)).length}/${THEME_NAME_MAX_LENGTH}`}
        error={
          fieldState.error &&
          t('editor.nameLength', { minimum: THEME_NAME_MIN_LENGTH, maximum: THEME_NAME_MAX_LENGTH })
        }
      />
      <Button label={t('common:done')} onPress={() => submitName()} />
    </Sheet>
  );
}
