import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';
import { TextField } from './text-field';

type SearchFieldProps = {
  /** Shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('clearSearch')}
      variant="plain"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnify"
      role="searchbox"
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value !== '' && clearButton}
    />
  );
}
