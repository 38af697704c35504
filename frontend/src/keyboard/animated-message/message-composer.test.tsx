import { fireEvent, screen } from '@testing-library/react-native';

import { resetCapture } from '@/animation/test-support/fake-svg';
import { createTestField } from '@/test-support/test-device';

import { openPanel, selectTab } from '../expressions/test-support/open-panel';
import { tapKey, typeText } from '../test-support/keyboard-touches';
import { actAndWait } from '../test-support/render-keyboard';

jest.mock('react-native-svg', () =>
  jest.requireActual('@/animation/test-support/fake-svg').createSvgModule(),
);

const pressControl = (label: string) => actAndWait(() => fireEvent.press(screen.getByLabelText(label)));

async function openComposer(options?: Parameters<typeof openPanel>[0]) {
  resetCapture();
  const keyboard = await openPanel(options);
  await selectTab('avatar');
  await pressControl('Animated message');
  return keyboard;
}

async function startSending(text: string) {
  await typeText(text);
  await tapKey('enter');
  await pressControl('Send');
}

test('an empty message is refused with its reason', async () => {
  await openComposer();

  await tapKey('enter');

  expect(screen.getByText('Type a message first.')).toBeOnTheScreen();
});

test('the text survives a cancelled rendering', async () => {
  await openComposer();
  await startSending('hi');

  await pressControl('Cancel');
  await pressControl('Edit text');

  expect(screen.getByLabelText('Type a short message: hi')).toBeOnTheScreen();
});

test('moving to another field during the rendering ends it', async () => {
  const { host } = await openComposer();
  await startSending('hi');

  await actAndWait(() => host.setFocusedField(createTestField({}, ['image/gif'])));

  expect(screen.queryByText('Making your GIF…')).toBeNull();
});

test('without Full Access the composer says so before a message is typed', async () => {
  await openComposer({ system: { platform: 'ios', hasFullAccess: false } });

  expect(screen.getByText(/needs it to copy your GIF/)).toBeOnTheScreen();
});
