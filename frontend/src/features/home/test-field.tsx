import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/ui/icon-button';
import { TextField } from '@/shared/ui/text-field';

export function TestField(): ReactElement {
  const { t } = useTranslation('home');
  const [text, setText] = useState('');
  const clearButton = (
    <IconButton icon="close-circle" label={t('clearTestField')} variant="plain" onPress={() => setText('')} />
  );
  return (
    <TextField
      label={t('testField')}
      isLabelHidden
      placeholder={t('testField')}
      icon="cursor-text"
      maxFontSizeMultiplier={1.6}
      autoCapitalize="none"
      value={text}
      onChangeText={setText}
      trailing={text !== '' && clearButton}
      testID="test-field"
    />
  );
}
