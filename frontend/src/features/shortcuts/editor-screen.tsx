import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, type Path, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/shared/hooks/use-discard-guard';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { IconButton } from '@/shared/ui/icon-button';
import { Panes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { useConfirm } from '@/shared/ui/use-confirm';
import type { SavedTexts } from '@/storage/models/saved-texts';
import { usePersistedStore } from '@/storage/stores/store-hooks';

import { deleteSavedText, findBrokenRule, type SavedTextKind } from './saved-text-edits';
import { SAVED_TEXTS_STORE } from './saved-texts-store';
import { useRuleMessage } from './use-rule-message';

type EditorScreenProps<Draft extends FieldValues> = {
  kind: SavedTextKind;
  /** Undefined for a new item. */
  id: number | undefined;
  form: UseFormReturn<Draft>;
  saveDraft: (texts: SavedTexts, draft: Draft, id?: number) => SavedTexts;
  /** Shown beside the fields on a wide screen, and otherwise below them. */
  preview?: ReactNode;
  children: ReactNode;
};

/** What the three editors share: saving, deleting and the guard against losing a draft. */
export function EditorScreen<Draft extends FieldValues>(props: EditorScreenProps<Draft>): ReactElement {
  const { kind, id, form, saveDraft, preview, children } = props;
  const { t } = useTranslation(['shortcuts', 'common']);
  const navigation = useNavigation();
  const store = usePersistedStore(SAVED_TEXTS_STORE);
  const getRuleMessage = useRuleMessage();
  const { requestConfirmation, confirmationSheet } = useConfirm();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [isFinished, setIsFinished] = useState(false);
  const discardSheet = useDiscardGuard(isDirty && !isFinished);
  const listError = getRuleMessage(errors.root?.message);

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const submitDraft = form.handleSubmit(async (draft) => {
    const texts = saveDraft(store.getState(), draft, id);
    const brokenRule = findBrokenRule(texts);
    if (!brokenRule) setIsFinished(await store.update(() => texts));
    else
      form.setError(brokenRule === 'triggerTaken' ? ('trigger' as Path<Draft>) : 'root', {
        message: brokenRule,
      });
  });

  async function confirmDeletion(itemId: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`${kind}.deleteTitle`),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) setIsFinished(await store.update((texts) => deleteSavedText(texts, kind, itemId)));
  }

  const deleteButton = id !== undefined && (
    <IconButton
      icon="trash-can-outline"
      color="danger"
      label={t('common:delete')}
      onPress={() => confirmDeletion(id)}
    />
  );
  return (
    <Screen
      width={preview ? 'wide' : 'reading'}
      header={
        <StackHeader title={t(id === undefined ? `${kind}.add` : `${kind}.edit`)} actions={deleteButton} />
      }
      footer={
        <>
          {listError && <Banner tone="danger" message={listError} />}
          <Button label={t('common:save')} isLoading={isSubmitting} onPress={() => submitDraft()} />
        </>
      }
    >
      {preview ? <Panes start={children} end={preview} /> : children}
      {discardSheet}
      {confirmationSheet}
    </Screen>
  );
}
