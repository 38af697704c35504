import { act, render, screen } from '@testing-library/react-native';

import { deleteWord } from '@/storage/database/word-list-repository';
import { CONFIGURATION_FILE_NAME } from '@/storage/keyboard-configuration';
import { createTestField, createTestKeyboardServices } from '@/test-support/test-device';

import { KeyboardRoot } from '../keyboard-root';
import { STORAGE_TIMEOUT_MS } from '../keyboard-surface';
import * as keyCapStyle from '../keys/key-cap-style';
import { getSuggestions, pressControl, tapKey, typeText } from '../test-support/keyboard-touches';
import {
  createKeyboardDevice,
  launchKeyboard,
  renderKeyboard,
  setKeyboardWidth,
  actAndWait,
} from '../test-support/render-keyboard';
import { TEST_PACKS } from '../test-support/test-packs';

function getReadFileNames(readBytes: jest.SpyInstance): string[] {
  return readBytes.mock.calls.map(([name]) => name);
}

describe('loading', () => {
  test('keys type while storage has not answered', async () => {
    const services = createTestKeyboardServices((await createKeyboardDevice()).device);
    services.files.readText = () => new Promise(() => undefined);
    const field = createTestField({ capitalization: 'none' });
    services.textInputHost.setFocusedField(field);
    render(<KeyboardRoot services={services} />);
    setKeyboardWidth(390);

    await actAndWait(undefined, STORAGE_TIMEOUT_MS);
    await typeText('hi');

    expect(field.getValue()).toBe('hi');
  });

  test('the default layout is never drawn before the stored one', async () => {
    const getKeyCapStyle = jest.spyOn(keyCapStyle, 'getKeyCapStyle');

    await renderKeyboard({ configuration: { activeLanguages: ['ru'] } });

    const drawnKeyIds = getKeyCapStyle.mock.calls.map(([frame]) => frame.key.id);
    getKeyCapStyle.mockRestore();
    expect([drawnKeyIds.includes('й'), drawnKeyIds.includes('q')]).toEqual([true, false]);
  });

  test('a new configuration does not wait for a pack that is still loading', async () => {
    const { app, readBytes } = await renderKeyboard();
    readBytes.mockReturnValue(new Promise(() => undefined));
    await actAndWait(() => app.configure({ activeLanguages: ['ru'] }));

    await actAndWait(() => app.configure({ settings: { fifthRow: true } }));

    expect(screen.getByTestId('key-fifth-1')).toBeOnTheScreen();
  });

  test('a setting that the app changes applies to a running keyboard', async () => {
    const { app, field } = await renderKeyboard();

    await actAndWait(() => app.configure({ settings: { autocorrect: false } }));
    await typeText('teh ');

    expect(field.getValue()).toBe('teh ');
  });
});

describe('faults', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => [console.warn, console.error].forEach((log) => jest.mocked(log).mockRestore()));

  test('a truncated pack is reported and keys still type', async () => {
    const { field } = await renderKeyboard({
      configuration: { activeLanguages: ['ru'] },
      files: { 'packs/ru.pack': TEST_PACKS.ru.slice(0, 100) },
    });

    await typeText('да');

    expect(screen.getByText(/language pack for Русский is damaged/)).toBeOnTheScreen();
    expect(field.getValue()).toBe('да');
  });

  test('a damaged pack is opened again once the app has repaired it', async () => {
    const { app, host, field } = await renderKeyboard({
      configuration: { activeLanguages: ['ru'] },
      files: { 'packs/ru.pack': 'damaged' },
    });

    await app.files.write('packs/ru.pack', TEST_PACKS.ru);
    await actAndWait(() => host.setFocusedField(field));
    await typeText('при');

    expect(getSuggestions()).toContain('привет');
  });

  test('a truncated English pack is replaced by the bundled one', async () => {
    const { field } = await renderKeyboard({ files: { 'packs/en.pack': TEST_PACKS.en.slice(0, 100) } });

    await typeText('teh ');

    expect(field.getValue()).toBe('the ');
  });

  test('an unreadable configuration is reported and keys still type', async () => {
    const { field } = await renderKeyboard({ files: { [CONFIGURATION_FILE_NAME]: '{"formatVers' } });

    await typeText('hi');

    expect(screen.getByTestId('keyboard-toast')).toHaveTextContent(/settings couldn’t be read/);
    expect(field.getValue()).toBe('hi');
  });

  test('a full disk is reported once and correction still works', async () => {
    const { device, field } = await renderKeyboard();
    device.state.setState({ isStorageFull: true });

    await typeText('teh ');
    expect(screen.getByTestId('keyboard-toast')).toHaveTextContent(/can’t be saved/);

    await actAndWait(undefined, 10_000);
    await typeText('teh ');
    expect(screen.queryByTestId('keyboard-toast')).not.toBeOnTheScreen();
    expect(field.getValue()).toBe('the the ');
  });

  test('after a render error the keyboard can be restarted', async () => {
    const { field } = await renderKeyboard();
    const getKeyCapStyle = jest.spyOn(keyCapStyle, 'getKeyCapStyle').mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    await actAndWait(() =>
      screen.getByLabelText('Shift').props.onAccessibilityAction({ nativeEvent: { actionName: 'activate' } }),
    );
    getKeyCapStyle.mockRestore();

    await pressControl('Restart');
    setKeyboardWidth(390);
    await typeText('hi');

    expect(field.getValue()).toBe('hi');
  });
});

describe('learned words', () => {
  test('are saved without a timer', async () => {
    const { app, host } = await renderKeyboard();
    await typeText('zorb');

    await act(async () => {
      screen.getByLabelText('Space').props.onAccessibilityAction({ nativeEvent: { actionName: 'activate' } });
      host.setFocusedField(null);
      await new Promise(setImmediate);
    });

    expect(await app.listLearnedWords()).toEqual(['zorb']);
  });

  test('are offered after the process restarts', async () => {
    const { device } = await renderKeyboard();
    await typeText('zorb zorb ');
    screen.unmount();

    await launchKeyboard(device);
    await typeText('zo');

    expect(getSuggestions()).toContain('zorb');
  });

  test('leave a running keyboard when the app deletes them', async () => {
    const { app } = await renderKeyboard();
    await typeText('zorb zorb zo');

    await actAndWait(() => deleteWord(app.database, 'zorb'));

    expect(getSuggestions()).not.toContain('zorb');
  });
});

describe('without Full Access', () => {
  const system = { platform: 'ios', hasFullAccess: false } as const;

  test('words stay in the private database until access is granted', async () => {
    const { app, device } = await renderKeyboard({ system });
    await typeText('zorb ');
    expect(await app.listLearnedWords()).toEqual([]);

    await actAndWait(() => device.state.setState({ hasFullAccess: true }));

    expect(await app.listLearnedWords()).toEqual(['zorb']);
  });

  test('a clear operation of the app reaches the private database', async () => {
    const { app } = await renderKeyboard({ system });
    await typeText('zorb zorb zo');
    expect(getSuggestions()).toContain('zorb');

    await actAndWait(() => app.configure({ operations: [{ number: 1, type: 'clearLearnedData' }] }));

    expect(getSuggestions()).not.toContain('zorb');
  });
});

describe('packs in memory', () => {
  const configuration = { activeLanguages: ['en', 'id', 'ru'] };

  test('a word of another enabled language of the same script is not corrected', async () => {
    const { field } = await renderKeyboard({ configuration });

    await typeText('teh ');

    expect(field.getValue()).toBe('teh ');
  });

  test('a pack of another script is read only when its language is selected', async () => {
    const { readBytes } = await renderKeyboard({ configuration });
    expect(getReadFileNames(readBytes)).toEqual(['packs/en.pack', 'packs/id.pack']);

    await tapKey('globe');
    await tapKey('globe');

    expect(getReadFileNames(readBytes).slice(2)).toEqual(['packs/ru.pack']);
  });

  test('hiding releases the secondary packs and keeps the current one', async () => {
    const { host, field, readBytes } = await renderKeyboard({ configuration });
    readBytes.mockClear();

    await actAndWait(() => host.setFocusedField(null));
    await actAndWait(() => host.setFocusedField(field));

    expect(getReadFileNames(readBytes)).toEqual(['packs/id.pack']);
  });

  test('a memory warning while hidden releases the current pack too', async () => {
    const { host, field, readBytes } = await renderKeyboard();
    readBytes.mockClear();

    await actAndWait(() => host.setFocusedField(null));
    await actAndWait(() => host.emit({ type: 'memoryWarning' }));
    await actAndWait(() => host.setFocusedField(field));

    expect(getReadFileNames(readBytes)).toEqual(['packs/en.pack']);
  });
});
