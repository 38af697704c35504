import { screen } from '@testing-library/react-native';

import { getSuggestions, pressControl, pressKey, tapKey, typeText } from './test-support/keyboard-touches';
import { launchKeyboard, renderKeyboard } from './test-support/render-keyboard';

const CUSTOM_KEY = { id: 1, label: 'Hi', output: 'Hi there', position: 0 };

describe('typing settings', () => {
  test('without prediction the strip offers no word', async () => {
    await renderKeyboard({ configuration: { settings: { prediction: false, autocorrect: false } } });

    await typeText('pi');

    expect(getSuggestions()).toEqual([]);
  });

  test('a shortcut expands', async () => {
    const shortcuts = [{ id: 1, trigger: 'omw', expansion: 'On my way', createdAt: '2026-01-01T00:00:00Z' }];
    const { field } = await renderKeyboard({ configuration: { shortcuts } });

    await typeText('omw ');

    expect(field.getValue()).toBe('On my way ');
  });

  test.each([
    [{ keySound: true, vibration: false }, [{ sound: 'space', vibrates: false }]],
    [{ keySound: false, vibration: true }, [{ sound: null, vibrates: true }]],
    [{ keySound: false, vibration: false }, []],
  ])('key feedback follows %j', async (settings, expectedFeedback) => {
    const { device } = await renderKeyboard({ configuration: { settings } });

    await tapKey('space');

    expect(device.getCalls('playKeyFeedback').map(({ details }) => details)).toEqual(expectedFeedback);
  });
});

describe('custom keys and layouts', () => {
  test('the last page of the fifth row holds the custom keys', async () => {
    const customKeys = [{ ...CUSTOM_KEY, slot: 'fifthRow' as const, keyId: null }];
    const { field } = await renderKeyboard({ configuration: { customKeys, settings: { fifthRow: true } } });
    const finger = await pressKey('fifth-5');

    await finger.moveBy(50);
    await finger.release();
    await tapKey('fifth-custom-0');

    expect(field.getValue()).toBe('Hi there');
  });

  test('the fifth row keeps its page across a restart', async () => {
    const { device } = await renderKeyboard({ configuration: { settings: { fifthRow: true } } });
    await (await pressKey('fifth-5')).moveBy(-50);

    screen.unmount();
    await launchKeyboard(device);

    expect(screen.getByTestId('key-fifth-emoji-0')).toBeOnTheScreen();
  });

  test('a custom key in a long-press slot types its output', async () => {
    const customKeys = [{ ...CUSTOM_KEY, slot: 'longPress' as const, keyId: 'h' }];
    const { field } = await renderKeyboard({ configuration: { customKeys } });
    const finger = await pressKey('h');

    await finger.hold();
    await finger.release();

    expect(field.getValue()).toBe('Hi there');
  });
});

describe('languages', () => {
  const configuration = { activeLanguages: ['en', 'ru'] };

  test('the globe key selects the next language, which survives a restart', async () => {
    const { device } = await renderKeyboard({ configuration });

    await tapKey('globe');
    screen.unmount();
    await launchKeyboard(device);

    expect(screen.getByText('Русский', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a long-press on the globe key lists the languages', async () => {
    const { field } = await renderKeyboard({ configuration });

    await (await pressKey('globe')).hold();
    await pressControl('Russian');
    await typeText('да');

    expect(field.getValue()).toBe('да');
  });

  test('with one language a long-press on the comma key lists the languages', async () => {
    await renderKeyboard();

    await (await pressKey(',')).hold();

    expect(screen.getByLabelText('Other keyboards')).toBeOnTheScreen();
  });

  test('with one language the globe key of iOS switches keyboards', async () => {
    const { device } = await renderKeyboard({ system: { platform: 'ios' } });

    await tapKey('globe');

    expect(device.getCalls('switchToNextKeyboard')).toHaveLength(1);
  });

  test('a language without a pack still types', async () => {
    const { field } = await renderKeyboard({ configuration: { activeLanguages: ['el'] } });

    await typeText('ναι');

    expect(field.getValue()).toBe('ναι');
    expect(screen.queryByText(/is damaged/)).not.toBeOnTheScreen();
  });
});

describe('narration', () => {
  const configuration = { settings: { narration: true, speechRate: 1.5 } };

  test('speaks each committed word at the chosen rate', async () => {
    const { device } = await renderKeyboard({ configuration });

    await typeText('teh ');

    expect(device.getCalls('speak')).toEqual([
      { name: 'speak', value: 'the', details: { language: 'en', rate: 1.5 } },
    ]);
  });

  test('is silent in a password field', async () => {
    const { device } = await renderKeyboard({ configuration, traits: { fieldType: 'password' } });

    await typeText('cat ');

    expect(device.getCalls('speak')).toEqual([]);
  });

  test('reports a missing voice once, also across a restart', async () => {
    const { device } = await renderKeyboard({ configuration, system: { voiceLanguages: ['fr-FR'] } });
    await typeText('cat ');
    expect(screen.getByTestId('keyboard-toast')).toHaveTextContent(/no voice for English/);
    screen.unmount();

    await launchKeyboard(device);
    await typeText('cat ');

    expect(screen.queryByTestId('keyboard-toast')).not.toBeOnTheScreen();
  });
});
