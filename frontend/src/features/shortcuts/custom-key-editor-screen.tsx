import { zodResolver } from '@hookform/resolvers/zod';
import { splitGraphemes } from '@keyloom/engine/text';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LanguageChips } from '@/features/languages/language-chips';
import { Banner } from '@/shared/ui/banner';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { CountedField } from './counted-field';
import { CustomKeysPreview } from './custom-keys-preview';
import { EditorScreen } from './editor-screen';
import { FifthRowNotice } from './fifth-row-notice';
import { saveCustomKey } from './saved-text-edits';
import { type CustomKeyDraft, customKeyDraftSchema, FIELD_CLEANERS, LIMITS } from './saved-text-rules';
import { SAVED_TEXTS_STORE } from './saved-texts-store';

const EMPTY_DRAFT: CustomKeyDraft = { label: '', output: '', slot: 'fifthRow', keyId: null };
const SLOTS = ['fifthRow', 'longPress'] as const;

function getPreviewLabel(text: string): string {
  return splitGraphemes(FIELD_CLEANERS.label(text)).slice(0, LIMITS.maxLabelLength).join('') || '?';
}

export function CustomKeyEditorScreen({ route }: StaticScreenProps<{ id?: number }>): ReactElement {
  const { t } = useTranslation('shortcuts');
  const { id } = route.params;
  const texts = usePersistedState(SAVED_TEXTS_STORE);
  const [languageCode, setLanguageCode] = useState<string>();
  const defaultValues = texts.customKeys.find((item) => item.id === id) ?? EMPTY_DRAFT;
  const form = useForm({ resolver: zodResolver(customKeyDraftSchema), mode: 'onTouched', defaultValues });
  const { control } = form;
  const slot = useController({ control, name: 'slot' }).field;
  const { field: keyId, fieldState: keyIdState } = useController({ control, name: 'keyId' });
  const label = getPreviewLabel(useWatch({ control, name: 'label' }));
  const { customKeys } = saveCustomKey(
    texts,
    { label, output: label, slot: slot.value, keyId: keyId.value },
    id,
  );
  const isLongPress = slot.value === 'longPress';

  const preview = (
    <>
      {isLongPress && <LanguageChips value={languageCode} onChange={setLanguageCode} />}
      {isLongPress ? (
        <Banner
          tone={keyIdState.error ? 'danger' : 'primary'}
          icon="gesture-tap-hold"
          message={keyId.value ? t('customKeys.onKey', { key: keyId.value }) : t('rules.keyMissing')}
        />
      ) : (
        <FifthRowNotice />
      )}
      <CustomKeysPreview
        customKeys={customKeys}
        languageCode={languageCode}
        selection={isLongPress ? { keyId: keyId.value, onSelect: keyId.onChange } : undefined}
      />
    </>
  );
  return (
    <EditorScreen kind="customKeys" id={id} form={form} saveDraft={saveCustomKey} preview={preview}>
      <CountedField
        control={control}
        name="label"
        limit={LIMITS.maxLabelLength}
        label={t('customKeys.label')}
        placeholder={t('customKeys.labelExample')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('output')}
      />
      <CountedField
        control={control}
        name="output"
        limit={LIMITS.maxOutputLength}
        label={t('customKeys.output')}
        placeholder={t('customKeys.outputExample')}
        autoCapitalize="none"
        multiline
        style={styles.output}
      />
      <SegmentedControl
        options={SLOTS.map((value) => ({ value, label: t(`customKeys.slots.${value}`) }))}
        value={slot.value}
        onChange={slot.onChange}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  output: { minHeight: 70 },
});
