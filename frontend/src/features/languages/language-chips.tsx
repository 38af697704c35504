import { getLanguage } from '@keyloom/engine/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/shared/ui/chip-group';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { LANGUAGES_STORE } from './languages-store';

type LanguageChipsProps = { /** Defaults to the first. */ value?: string; onChange: (code: string) => void };

/** A choice among the active languages. Renders nothing when there is only one. */
export function LanguageChips({ value, onChange }: LanguageChipsProps): ReactElement | null {
  const { t } = useTranslation('languages');
  const { activeLanguages } = usePersistedState(LANGUAGES_STORE);
  if (activeLanguages.length < 2) return null;
  const options = activeLanguages.map((code) => ({ value: code, label: getLanguage(code).nativeName }));
  return (
    <ChipGroup
      label={t('chooseLanguage')}
      options={options}
      value={value ?? activeLanguages[0]}
      onChange={onChange}
    />
  );
}
