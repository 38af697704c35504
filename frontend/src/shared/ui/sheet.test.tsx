import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { Button } from './button';
import { Sheet } from './sheet';
import { useShowToast } from './toast';

async function renderSheet() {
  const onClose = jest.fn();
  function OptionsSheet() {
    const showToast = useShowToast();
    return (
      <Sheet isVisible title="Options" onClose={onClose}>
        <Button label="Copy" onPress={() => showToast({ message: 'Copied' })} />
      </Sheet>
    );
  }
  await renderScreen(OptionsSheet, createTestAppServices(await createTestDevice()));
  return onClose;
}

test('a toast appears once, inside the window of the open sheet', async () => {
  await renderSheet();

  fireEvent.press(screen.getByText('Copy'));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied')).toBe(screen.getByText('Copied'));
});

test.each(['requestClose', 'accessibilityEscape'])('%s closes the sheet', async (eventName) => {
  const onClose = await renderSheet();

  fireEvent(screen.getByText('Options'), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
