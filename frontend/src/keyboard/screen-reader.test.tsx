import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { typeText } from './test-support/keyboard-touches';
import { renderKeyboard, actAndWait } from './test-support/render-keyboard';

describe('screen readers', () => {
  function performAction(name: string, actionName: string) {
    return actAndWait(() =>
      fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } }),
    );
  }

  test('can activate letters, shift and layer keys by name', async () => {
    const { field } = await renderKeyboard();

    for (const name of ['Shift', 'C', 'a', 't', 'Numbers and symbols', '!'])
      await performAction(name, 'activate');

    expect(field.getValue()).toBe('Cat!');
  });

  test('get the alternates of a key as its actions', async () => {
    const { field } = await renderKeyboard();
    const actions: { name: string; label?: string }[] = screen.getByLabelText('e').props.accessibilityActions;

    await performAction('e', actions.find(({ label }) => label === 'é')!.name);

    expect(field.getValue()).toBe('é');
  });

  test('can ask to remove a suggestion', async () => {
    await renderKeyboard();
    await typeText('pi');

    await performAction('pizza', 'remove');

    expect(screen.getByText('Stop suggesting “pizza”?')).toBeOnTheScreen();
  });

  test('get a name for the invisible key of Persian', async () => {
    await renderKeyboard({ configuration: { activeLanguages: ['fa'] } });

    expect(screen.getByTestId('key-\u200c')).toHaveAccessibleName('Zero-width non-joiner');
  });

  test.each([
    ['Shift', 'Shift, on'],
    ['Numbers and symbols', 'Numbers and symbols'],
    ['Switch language', 'Русский'],
    ['Emoji, GIFs and stickers', 'Emoji and GIFs'],
  ])('hear what the %s key changed', async (keyName, expectedAnnouncement) => {
    await renderKeyboard({ configuration: { activeLanguages: ['en', 'ru'] } });
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

    await performAction(keyName, 'activate');

    expect(announce.mock.calls.map(([message]) => message)).toEqual([expectedAnnouncement]);
  });
});
