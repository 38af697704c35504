import { NativeTextInputHost } from './native-text-input-host';
import { createFakeKeyboardModule, VISIBLE_ENVIRONMENT } from './test-support/fake-keyboard-module';

function connectHost() {
  const system = createFakeKeyboardModule();
  const host = new NativeTextInputHost(system.nativeModule);
  const onReady = jest.fn();
  const disconnect = host.connect(onReady);
  system.runMainQueue();
  const listener = jest.fn();
  host.subscribe(listener);
  return { system, host, onReady, listener, disconnect };
}

test('a host is not ready before the native side has sent its environment', () => {
  const onReady = jest.fn();

  new NativeTextInputHost(createFakeKeyboardModule().nativeModule).connect(onReady);

  expect(onReady).not.toHaveBeenCalled();
});

test('a host becomes ready only once', () => {
  const { system, onReady } = connectHost();

  system.emit('onEnvironmentChange', { ...VISIBLE_ENVIRONMENT, isDarkMode: true });

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('an unchanged environment is not passed on', () => {
  const { system, listener } = connectHost();

  system.emit('onEnvironmentChange', { ...VISIBLE_ENVIRONMENT });

  expect(listener).not.toHaveBeenCalled();
});

test('a field carries its interpreted traits and the image types that it accepts', () => {
  const { system, host } = connectHost();

  system.focusEmptyField({ inputType: 0x21, contentMimeTypes: ['image/gif'] });

  expect(host.getFocusedField()).toMatchObject({
    traits: { fieldType: 'email' },
    acceptedMimeTypes: ['image/gif'],
  });
});

test('the focused field holds the latest snapshot', () => {
  const { system, host } = connectHost();

  host.applyEdit({ type: 'insert', text: 'hi', sessionId: 1, editNumber: 1 });
  system.runMainQueue();

  expect(host.getFocusedField()?.snapshot).toMatchObject({ editNumber: 1, text: { textBefore: 'hi' } });
});

test("a previous field's snapshot is dropped", () => {
  const { system, listener } = connectHost();
  system.focusEmptyField();
  listener.mockClear();

  system.emit('onTextChange', { sessionId: 1, editNumber: 0, text: null });

  expect(listener).not.toHaveBeenCalled();
});

test('no field has focus after its end', () => {
  const { system, host } = connectHost();

  system.emit('onFieldEnd');

  expect(host.getFocusedField()).toBeNull();
});

test('a disconnected host passes on no event', () => {
  const { system, listener, disconnect } = connectHost();

  disconnect();
  system.emit('onMemoryWarning');

  expect(listener).not.toHaveBeenCalled();
});
