import { zodResolver } from '@hookform/resolvers/zod';
import {
  accountUpdateSchema,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
} from '@keyloom/contracts/account';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RequestErrorBanner } from '@/api/query-error-state';
import { useDiscardGuard } from '@/shared/hooks/use-discard-guard';
import { Button } from '@/shared/ui/button';
import { TextField } from '@/shared/ui/text-field';
import { useShowToast } from '@/shared/ui/toast';

import { useUpdateAccount } from './account-requests';

const NAME_LIMITS = { min: MIN_DISPLAY_NAME_LENGTH, max: MAX_DISPLAY_NAME_LENGTH };

export function DisplayNameForm({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation('account');
  const showToast = useShowToast();
  const update = useUpdateAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accountUpdateSchema),
    values: { displayName },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const trimmedName = field.value.trim();
  const hasChanged = trimmedName !== displayName;
  const discardSheet = useDiscardGuard(hasChanged);

  const saveName = handleSubmit((values) => {
    if (hasChanged) update.mutate(values, { onSuccess: () => showToast({ message: t('name.saved') }) });
  });

  return (
    <>
      <TextField
        label={t('name.label')}
        hint={t('name.hint')}
        error={fieldState.error && t('name.invalid', NAME_LIMITS)}
        counter={`${trimmedName.length}/${MAX_DISPLAY_NAME_LENGTH}`}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => saveName()}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {hasChanged && <RequestErrorBanner error={update.error} />}
      {hasChanged && (
        <Button label={t('name.save')} isLoading={update.isPending} onPress={() => saveName()} />
      )}
      {discardSheet}
    </>
  );
}
