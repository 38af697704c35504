import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { AnimatedMessageScreen } from './animated-message-screen';

jest.useFakeTimers();

test.each([
  ['   ', 'Type a message first.'],
  ['a'.repeat(61), 'Use at most 60 characters.'],
])('message %# is refused with its reason', async (text, expectedError) => {
  await renderScreen(AnimatedMessageScreen, createTestAppServices(await createTestDevice()));
  fireEvent.changeText(await screen.findByPlaceholderText('Type a short message'), text);

  fireEvent.press(screen.getByText('Share'));

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.queryByText('Making your GIF…')).toBeNull();
});
