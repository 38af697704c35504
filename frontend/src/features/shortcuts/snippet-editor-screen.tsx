import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePersistedState } from '@/storage/stores/store-hooks';

import { CountedField } from './counted-field';
import { EditorScreen } from './editor-screen';
import { saveSnippet } from './saved-text-edits';
import { LIMITS, snippetDraftSchema } from './saved-text-rules';
import { SAVED_TEXTS_STORE } from './saved-texts-store';

export function SnippetEditorScreen({ route }: StaticScreenProps<{ id?: number }>): ReactElement {
  const { t } = useTranslation('shortcuts');
  const { id } = route.params;
  const text = usePersistedState(SAVED_TEXTS_STORE).snippets.find((item) => item.id === id)?.text ?? '';
  const form = useForm({
    resolver: zodResolver(snippetDraftSchema),
    mode: 'onTouched',
    defaultValues: { text },
  });
  return (
    <EditorScreen kind="snippets" id={id} form={form} saveDraft={saveSnippet}>
      <CountedField
        control={form.control}
        name="text"
        limit={LIMITS.maxSnippetLength}
        label={t('snippets.text')}
        hint={t('snippets.textHint')}
        multiline
        style={styles.text}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 160 },
});
