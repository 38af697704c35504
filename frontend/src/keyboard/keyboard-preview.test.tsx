import { DEFAULT_DARK_THEME } from '@keyloom/contracts/theme';
import { getLanguage } from '@keyloom/engine/languages';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/create-i18n';
import { KEYBOARD_RESOURCES } from '@/i18n/keyboard-resources';

import { InteractiveKeyboardPreview } from './interactive-keyboard-preview';
import { KeyboardPreview } from './keyboard-preview';

test('a preview draws the layout of its language, hidden from screen readers', () => {
  render(
    <KeyboardPreview
      theme={DEFAULT_DARK_THEME}
      width={160}
      layoutOptions={{ language: getLanguage('ru') }}
    />,
  );

  expect(screen.getByText('й', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText('й')).not.toBeOnTheScreen();
});

test('an interactive preview applies shift to one character', () => {
  const onKeyPress = jest.fn();
  render(
    <I18nextProvider i18n={createI18n(KEYBOARD_RESOURCES, ['en'])}>
      <InteractiveKeyboardPreview theme={DEFAULT_DARK_THEME} width={360} onKeyPress={onKeyPress} />
    </I18nextProvider>,
  );

  ['shift', 'h', 'i'].forEach((keyId) => fireEvent.press(screen.getByTestId(`preview-key-${keyId}`)));

  expect(onKeyPress.mock.calls.map(([action]) => action.text)).toEqual(['H', 'i']);
});
