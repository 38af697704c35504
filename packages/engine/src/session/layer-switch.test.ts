import { expect, test } from 'vitest';
import { createTestSession } from './test-support/test-session';

const PRESS = { type: 'layer', layer: 'symbols' } as const;
const RELEASE = { type: 'layerRelease' } as const;

test('the symbols key acts on touch-down', () => {
  expect(createTestSession().dispatch(PRESS).session.getState().layer).toBe('symbols');
});

test('holding the symbols key is momentary', () => {
  expect(createTestSession().dispatch(PRESS).typeText('1').dispatch(RELEASE).session.getState().layer).toBe(
    'letters',
  );
});

test.each([
  ['12', 'symbols'],
  [' ', 'symbols'],
  ['12 ', 'letters'],
  ["'", 'letters'],
])('after %j on the symbols the layer is %s', (keys, expectedLayer) => {
  expect(createTestSession().dispatch(PRESS, RELEASE).typeText(keys).session.getState().layer).toBe(
    expectedLayer,
  );
});

test.each(['number', 'phone', 'date'] as const)('a %s field stays on its own layer', (fieldType) => {
  expect(createTestSession({ traits: { fieldType } }).typeText('1 2').session.getState().layer).toBe(
    fieldType,
  );
});

test('a numeric password shows the number layer', () => {
  const { session } = createTestSession({ traits: { fieldType: 'password', isNumericPassword: true } });
  expect(session.getState().layer).toBe('number');
});

test('a new field starts on the letters', () => {
  const { host, session } = createTestSession().dispatch(PRESS, RELEASE);
  host.focusField();
  expect(session.getState().layer).toBe('letters');
});
