import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { AvatarEditorScreen } from './avatar-editor-screen';

jest.useFakeTimers();

async function openEditor() {
  await renderScreen(AvatarEditorScreen, createTestAppServices(await createTestDevice()), { params: {} });
  await screen.findByLabelText('Round face');
}

const pressControl = (label: string) => fireEvent.press(screen.getByLabelText(label));

test('Undo steps back through a shuffle and a choice', async () => {
  await openEditor();
  pressControl('Square face');
  pressControl('Shuffle');

  pressControl('Undo');
  expect(screen.getByLabelText('Square face')).toBeChecked();

  pressControl('Undo');
  expect(screen.getByLabelText('Round face')).toBeChecked();
});

test('choosing the current option adds nothing to undo', async () => {
  await openEditor();

  pressControl('Round face');

  expect(screen.getByLabelText('Undo')).toBeDisabled();
});
