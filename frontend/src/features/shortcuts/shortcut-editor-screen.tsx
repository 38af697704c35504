import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePersistedState } from '@/storage/stores/store-hooks';

import { CountedField } from './counted-field';
import { EditorScreen } from './editor-screen';
import { saveShortcut } from './saved-text-edits';
import { LIMITS, shortcutDraftSchema } from './saved-text-rules';
import { SAVED_TEXTS_STORE } from './saved-texts-store';

export function ShortcutEditorScreen({ route }: StaticScreenProps<{ id?: number }>): ReactElement {
  const { t } = useTranslation('shortcuts');
  const { id } = route.params;
  const { trigger = '', expansion = '' } =
    usePersistedState(SAVED_TEXTS_STORE).shortcuts.find((item) => item.id === id) ?? {};
  const form = useForm({
    resolver: zodResolver(shortcutDraftSchema),
    mode: 'onTouched',
    defaultValues: { trigger, expansion },
  });
  return (
    <EditorScreen kind="shortcuts" id={id} form={form} saveDraft={saveShortcut}>
      <CountedField
        control={form.control}
        name="trigger"
        limit={LIMITS.maxTriggerLength}
        label={t('shortcuts.trigger')}
        hint={t('shortcuts.triggerHint')}
        placeholder={t('shortcuts.triggerExample')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('expansion')}
      />
      <CountedField
        control={form.control}
        name="expansion"
        limit={LIMITS.maxExpansionLength}
        label={t('shortcuts.expansion')}
        hint={t('shortcuts.expansionHint')}
        placeholder={t('shortcuts.expansionExample')}
        multiline
      />
    </EditorScreen>
  );
}
