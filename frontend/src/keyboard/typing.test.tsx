import { act, screen } from '@testing-library/react-native';

import * as keyCapStyle from './keys/key-cap-style';
import {
  drawPath,
  getCenter,
  getSuggestions,
  pressKey,
  sendTouch,
  tapKey,
  typeText,
} from './test-support/keyboard-touches';
import { renderKeyboard, actAndWait } from './test-support/render-keyboard';

describe('keys', () => {
  test('a space corrects the typed word', async () => {
    const { field } = await renderKeyboard();

    await typeText('teh ');

    expect(field.getValue()).toBe('the ');
  });

  test('a key press renders no other key', async () => {
    await renderKeyboard();
    const getKeyCapStyle = jest.spyOn(keyCapStyle, 'getKeyCapStyle');

    await tapKey('t');

    expect(getKeyCapStyle.mock.calls.map(([frame]) => frame.key.id)).toEqual(['t', 't']);
    getKeyCapStyle.mockRestore();
  });

  test('a character reaches the field before the suggestions change', async () => {
    const { field } = await renderKeyboard();
    const previousSuggestions = getSuggestions();

    act(() => {
      sendTouch('onTouchesDown', getCenter('key-p'));
      sendTouch('onTouchesUp', getCenter('key-p'));
    });
    expect([field.getValue(), getSuggestions()]).toEqual(['p', previousSuggestions]);

    await actAndWait();
    expect(getSuggestions()).toContain('pizza');
  });

  test('a touch in the gap beside a row types the nearest key', async () => {
    const { field } = await renderKeyboard();
    const point = { ...getCenter('key-a'), x: 2 };

    await actAndWait(() => sendTouch('onTouchesDown', point));
    await actAndWait(() => sendTouch('onTouchesUp', point));

    expect(field.getValue()).toBe('a');
  });

  test('a second finger gets a symbol even before the symbol layer is drawn', async () => {
    const { field } = await renderKeyboard();
    const [layerKey, firstKey] = [getCenter('key-layer-symbols'), getCenter('key-q')];

    await actAndWait(() => {
      sendTouch('onTouchesDown', layerKey, 0);
      sendTouch('onTouchesDown', firstKey, 1);
      sendTouch('onTouchesUp', firstKey, 1);
      sendTouch('onTouchesUp', layerKey, 0);
    });
    await tapKey('q');

    expect(field.getValue()).toBe('1q');
  });

  test('a long-press and a slide type an accented letter', async () => {
    const { field } = await renderKeyboard();
    const finger = await pressKey('e');

    await finger.hold();
    await finger.moveTo(getCenter('alternate-é'));
    await finger.release();

    expect(field.getValue()).toBe('é');
  });

  test('a drag on the space bar moves the cursor', async () => {
    const { field } = await renderKeyboard();
    await typeText('cat');
    const finger = await pressKey('space');

    await finger.moveBy(-30);
    await finger.release();

    expect(field.readText()).toMatchObject({ textBefore: 'c', textAfter: 'at' });
  });

  test('a drag on backspace previews words and then deletes them', async () => {
    const { field } = await renderKeyboard();
    await typeText('see the cat');
    const finger = await pressKey('backspace');

    await finger.moveBy(-60);
    expect(screen.getByTestId('deletion-preview')).toHaveTextContent(/the cat$/);

    await finger.release();
    expect(field.getValue()).toBe('see ');
  });

  test('the enter key names and performs the action of the field', async () => {
    const { field } = await renderKeyboard({ traits: { enterAction: 'send' } });

    await tapKey('enter');

    expect(screen.getByTestId('key-enter')).toHaveAccessibleName('Send');
    expect(field.performAction).toHaveBeenCalledWith('send');
  });

  test.each([
    ['text', true],
    ['password', false],
  ] as const)('a %s field shows a key preview: %s', async (fieldType, hasPreview) => {
    await renderKeyboard({ traits: { fieldType } });

    await pressKey('g');

    expect(screen.queryByTestId('key-preview') !== null).toBe(hasPreview);
  });

  test('hiding the keyboard stops a repeating backspace', async () => {
    const { field, host } = await renderKeyboard();
    await typeText('cat');
    const finger = await pressKey('backspace');

    await actAndWait(() => host.setFocusedField(null));
    await actAndWait(() => host.setFocusedField(field));
    await finger.hold(1000);

    expect(field.getValue()).toBe('cat');
  });
});

describe('swipe', () => {
  test.each([
    [true, 'cat'],
    [false, 't'],
  ])('with swipe set to %s, a stroke over c, a and t types "%s"', async (swipe, expectedText) => {
    const { field } = await renderKeyboard({ configuration: { settings: { swipe } } });

    await (await drawPath('cat')).release();

    expect(field.getValue().trim()).toBe(expectedText);
  });

  test('the strip shows the candidate for where an unfinished swipe has stopped', async () => {
    const { field } = await renderKeyboard();

    await (await drawPath('pizza')).hold();

    expect([field.getValue(), getSuggestions()]).toEqual(['', ['pizza']]);
  });

  test('a swipe follows the geometry of a custom layout', async () => {
    const customLayouts = { en: { arrangement: 'dvorak' as const, swaps: [] } };
    const { field } = await renderKeyboard({ configuration: { customLayouts } });

    await (await drawPath('pizza')).release();

    expect(field.getValue().trim()).toBe('pizza');
  });
});
