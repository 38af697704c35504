import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { Button } from './button';
import { Sheet } from './sheet';
import { useConfirm } from './use-confirm';

const REQUEST = { title: 'Remove it?', message: 'This is permanent.', confirmLabel: 'Confirm' };

function OptionsSheet() {
  const { requestConfirmation, confirmationContent } = useConfirm();
  return (
    <Sheet isVisible title="Options" onClose={jest.fn()} replacement={confirmationContent}>
      <Button label="Remove" onPress={() => void requestConfirmation(REQUEST)} />
    </Sheet>
  );
}

async function openConfirmation(): Promise<void> {
  await renderScreen(OptionsSheet, createTestAppServices(await createTestDevice()));
  fireEvent.press(await screen.findByText('Remove'));
}

test('a confirmation inside a sheet opens no second modal', async () => {
  await openConfirmation();

  expect(screen.getByText(REQUEST.title)).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('cancelling the confirmation restores the content of the sheet', async () => {
  await openConfirmation();

  fireEvent.press(screen.getByText('Cancel'));

  expect(screen.getByText('Options')).toBeOnTheScreen();
});
