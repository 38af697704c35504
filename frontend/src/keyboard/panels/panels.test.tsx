import { applyFontStyle } from '@keyloom/engine/fonts';
import { fireEvent, screen } from '@testing-library/react-native';

import { CLIP_LIFETIME_MS, listClips } from '@/storage/database/clip-repository';
import { createTestField } from '@/test-support/test-device';

import {
  getCenter,
  openTool,
  pressControl,
  sendTouch,
  tapKey,
  typeText,
} from '../test-support/keyboard-touches';
import { renderKeyboard, setKeyboardWidth, actAndWait } from '../test-support/render-keyboard';

const LANDSCAPE = { screenWidth: 844, screenHeight: 390, isDarkMode: false };
const TABLET = { screenWidth: 1024, screenHeight: 1366, isDarkMode: false };

describe('height', () => {
  test('is the same in every layer and panel', async () => {
    const { host } = await renderKeyboard();
    const setHeight = jest.spyOn(host, 'setHeight');

    await tapKey('layer-symbols');
    for (const toolId of ['search', 'expressions', 'fonts', 'clipboard', 'languages']) {
      await openTool(toolId);
      await actAndWait(() => host.setFocusedField(createTestField({ fieldType: 'phone' })));
    }

    expect(setHeight).not.toHaveBeenCalled();
  });

  test('is stored per orientation', async () => {
    const { host } = await renderKeyboard({ preferences: { heightScale: 1.3, landscapeHeightScale: 0.7 } });
    expect(host.window.getState().height).toBe(364);

    await actAndWait(() => host.setDisplay(LANDSCAPE));

    expect(host.window.getState().height).toBe(147);
  });

  test('can be adjusted with a screen reader, down to 70%', async () => {
    const { host } = await renderKeyboard({ preferences: { heightScale: 0.72 } });
    await openTool('resize');

    await actAndWait(() =>
      fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
      }),
    );
    await pressControl('Done');

    expect(host.window.getState().height).toBe(196);
  });

  test('returns to the default on reset', async () => {
    const { host } = await renderKeyboard({ preferences: { heightScale: 1.2 } });
    await openTool('resize');

    await pressControl('Reset');
    await pressControl('Done');

    expect(host.window.getState().height).toBe(280);
  });
});

describe('modes', () => {
  test('a font style applies to typed and corrected words', async () => {
    const { field } = await renderKeyboard();
    await openTool('fonts');

    await pressControl('Bold');
    await typeText('teh ');

    expect(field.getValue()).toBe(applyFontStyle('the ', 'bold'));
  });

  test('nothing is learned in incognito mode', async () => {
    const { app } = await renderKeyboard();

    await openTool('incognito');
    await typeText('zorb ');

    expect(await app.listLearnedWords()).toEqual([]);
  });

  test('one-handed mode narrows the keys until it is left', async () => {
    await renderKeyboard();

    await openTool('oneHanded');
    expect(screen.getByTestId('key-area')).toHaveStyle({ width: 328 });

    await pressControl('Use the full width');
    expect(screen.getByTestId('key-area')).toHaveStyle({ width: 390 });
  });

  test('a tablet can split the keys into halves', async () => {
    const { host } = await renderKeyboard();
    await actAndWait(() => host.setDisplay(TABLET));
    setKeyboardWidth(TABLET.screenWidth);

    await openTool('split');

    expect(getCenter('key-y').x - getCenter('key-t').x).toBeGreaterThan(400);
  });

  test('a touch between the halves of a split layout types nothing', async () => {
    const { host, field } = await renderKeyboard({ preferences: { splitLayout: true } });
    await actAndWait(() => host.setDisplay(TABLET));
    setKeyboardWidth(TABLET.screenWidth);
    const point = { x: TABLET.screenWidth / 2, y: 100 };

    await actAndWait(() => sendTouch('onTouchesDown', point));
    await actAndWait(() => sendTouch('onTouchesUp', point));

    expect(field.getValue()).toBe('');
  });

  test('where the app cannot be opened, the settings tool says so', async () => {
    await renderKeyboard({ system: { platform: 'ios' } });

    await openTool('settings');

    expect(screen.getByTestId('keyboard-toast')).toHaveTextContent(/Open the Keyloom app/);
  });
});

describe('Keyboard Search', () => {
  const createdAt = '2026-01-01T00:00:00Z';
  const configuration = {
    snippets: [{ id: 1, text: 'Meet me at Café Zoë', createdAt }],
    shortcuts: [{ id: 1, trigger: 'omw', expansion: 'On my way', createdAt }],
  };

  test.each([
    ['a snippet, ignoring case and accents', 'zoe cafe', 'Meet me at Café Zoë'],
    ['a shortcut by its trigger', 'omw ', 'On my way'],
  ])('finds and inserts %s', async (_description, query, expectedText) => {
    const { field } = await renderKeyboard({ configuration });
    await openTool('search');

    await typeText(query);
    await actAndWait(() => fireEvent.press(screen.getByTestId('search-result')));

    expect(field.getValue()).toBe(expectedText);
  });

  test('lists learned words after the enter key', async () => {
    await renderKeyboard();
    await typeText('zorb ');
    await openTool('search');

    await typeText('orb\n');

    expect(screen.getByTestId('search-result')).toHaveTextContent(/zorbLearned word/);
  });

  test('a query is neither sent to the field nor learned', async () => {
    const { app, field } = await renderKeyboard();
    await openTool('search');

    await typeText('zorb zorb ');

    expect([field.getValue(), await app.listLearnedWords()]).toEqual(['', []]);
  });
});

describe('clipboard history', () => {
  const clip = { text: 'Gate B12', isSensitive: false };
  const preferences = { clipboardHistory: true };

  async function reopenPanel() {
    await pressControl('Back to the keys');
    await openTool('clipboard');
  }

  test('lists nothing until it is turned on, and then inserts a clip', async () => {
    const { field } = await renderKeyboard({ system: { clip } });
    await openTool('clipboard');
    expect(screen.queryByText(clip.text)).not.toBeOnTheScreen();

    await pressControl('Turn on clipboard history');
    await pressControl(clip.text);

    expect(field.getValue()).toBe(clip.text);
  });

  test.each([
    ['a sensitive clip', { system: { clip: { ...clip, isSensitive: true } } }],
    ['a clip in a password field', { system: { clip }, traits: { fieldType: 'password' as const } }],
    ['a clip in an incognito field', { system: { clip }, traits: { isIncognito: true } }],
  ])('skips %s', async (_description, options) => {
    await renderKeyboard({ ...options, preferences });

    await openTool('clipboard');

    expect(screen.getByText('Nothing copied yet')).toBeOnTheScreen();
  });

  test.each([
    [false, 0],
    [true, 1],
  ])('after an hour, with pinned set to %s, it lists %d clips', async (isPinned, expectedCount) => {
    await renderKeyboard({ system: { clip }, preferences });
    await openTool('clipboard');
    if (isPinned) await pressControl('Pin');

    jest.setSystemTime(Date.now() + CLIP_LIFETIME_MS);
    await reopenPanel();

    expect(screen.queryAllByTestId('clip')).toHaveLength(expectedCount);
  });

  test('a removed clip stays out while it is still on the clipboard', async () => {
    await renderKeyboard({ system: { clip }, preferences });
    await openTool('clipboard');

    await pressControl('Remove from history');
    await reopenPanel();

    expect(screen.queryByTestId('clip')).not.toBeOnTheScreen();
  });

  test('a pinned clip cannot be removed', async () => {
    await renderKeyboard({ system: { clip }, preferences });
    await openTool('clipboard');

    await pressControl('Pin');

    expect(screen.queryByLabelText('Remove from history')).not.toBeOnTheScreen();
  });

  test('the strip offers a new clip until the next edit', async () => {
    await renderKeyboard({ system: { clip }, preferences });
    expect(screen.getByTestId('clip-offer')).toHaveAccessibleName(clip.text);

    await typeText('a');

    expect(screen.queryByTestId('clip-offer')).not.toBeOnTheScreen();
  });

  test('iOS does not read the pasteboard before the panel opens', async () => {
    await renderKeyboard({ system: { clip, platform: 'ios' }, preferences });

    expect(screen.queryByTestId('clip-offer')).not.toBeOnTheScreen();
  });

  test('turning it off deletes the unpinned clips', async () => {
    const { app } = await renderKeyboard({ system: { clip }, preferences });
    await openTool('clipboard');

    await pressControl('Turn off');

    expect(await listClips(app.database)).toEqual([]);
  });

  test('explains Full Access on iOS', async () => {
    await renderKeyboard({ system: { platform: 'ios', hasFullAccess: false } });

    await openTool('clipboard');

    expect(screen.getByText(/Allow Full Access/)).toBeOnTheScreen();
  });
});
