import { fireEvent, screen } from '@testing-library/react-native';

import { getSuggestions, pressControl, pressKey, typeText } from '../test-support/keyboard-touches';
import { renderKeyboard, actAndWait } from '../test-support/render-keyboard';

describe('strip', () => {
  test('a tap on a suggestion completes the word', async () => {
    const { field } = await renderKeyboard();
    await typeText('pi');

    await pressControl('pizza');

    expect(field.getValue()).toBe('pizza ');
  });

  test('a suggested emoji becomes a recent emoji of the fifth row', async () => {
    await renderKeyboard({ configuration: { settings: { fifthRow: true } } });
    await typeText('pizza');

    await pressControl('🍕');
    await (await pressKey('fifth-5')).moveBy(-50);

    expect(screen.getByTestId('key-fifth-emoji-0')).toHaveAccessibleName('🍕');
  });

  test('a suggested emoji takes the default skin tone', async () => {
    const { field } = await renderKeyboard({ configuration: { settings: { skinTone: 'medium' } } });
    await typeText('good ');

    await pressControl('👍🏽');

    expect(field.getValue()).toContain('👍🏽');
  });

  test('removing the suggestion of a learned word forgets the word', async () => {
    const { app } = await renderKeyboard();
    await typeText('zorb zorb zo');

    await actAndWait(() => fireEvent(screen.getByText('zorb'), 'longPress'));
    await pressControl('Remove');

    expect([getSuggestions().includes('zorb'), await app.listLearnedWords()]).toEqual([false, []]);
  });

  test('a removed word of the language pack is no longer suggested', async () => {
    await renderKeyboard();
    await typeText('pi');

    await actAndWait(() => fireEvent(screen.getByText('pizza'), 'longPress'));
    await pressControl('Remove');

    expect(getSuggestions()).not.toContain('pizza');
  });

  test('a suggestion stays when its removal is declined', async () => {
    await renderKeyboard();
    await typeText('pi');

    await actAndWait(() => fireEvent(screen.getByText('pizza'), 'longPress'));
    await pressControl('Keep');

    expect(getSuggestions()).toContain('pizza');
  });

  test.each([
    ['Search', 'Search your texts'],
    ['Fonts', 'Bold italic'],
  ])('the %s key beside the suggestions opens its panel', async (keyName, panelControlName) => {
    await renderKeyboard();
    await typeText('th');

    await pressControl(keyName);

    expect(screen.getByLabelText(panelControlName)).toBeOnTheScreen();
  });

  test('a right-to-left language orders the suggestions from the right', async () => {
    await renderKeyboard({ configuration: { activeLanguages: ['ar'] } });

    expect(screen.getByTestId('suggestion-row')).toHaveStyle({ flexDirection: 'row-reverse' });
  });
});
