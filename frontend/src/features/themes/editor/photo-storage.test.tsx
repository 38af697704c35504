import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { createImageEditor } from '../test-support/image-editor';
import { IMAGE_NAME, PHOTO_THEME, storeThemes } from '../test-support/photo-theme';
import { THEME_STORE } from '../theme-store';
import { ThemeEditorScreen } from './theme-editor-screen';

/** Opens the stored photo theme in the editor, and another photo in its crop sheet. */
async function cropAnotherPhoto() {
  const device = await createTestDevice();
  const services = createTestAppServices(device, {
    imagePicker: { pickImage: async () => ({ uri: 'file:///gallery/photo.jpg', width: 60, height: 40 }) },
    imageEditor: createImageEditor([16, 32, 64, 255]),
  });
  await storeThemes(services, [PHOTO_THEME]);
  const { stores } = await renderScreen(ThemeEditorScreen, services, {
    params: { themeId: PHOTO_THEME.id },
    otherScreens: { Tabs: () => <Text>Closed</Text> },
  });
  fireEvent.press(await screen.findByLabelText('Change photo'));
  await screen.findByLabelText('Use photo');
  return { device, stores, listImages: () => services.files.list('themes') };
}

async function acceptPhoto(): Promise<void> {
  fireEvent.press(screen.getByLabelText('Use photo'));
  await waitFor(() => expect(screen.queryByLabelText('Use photo')).toBeNull());
}

test('a photo that full storage refuses is explained, and leaves no file', async () => {
  const { device, listImages } = await cropAnotherPhoto();
  device.state.setState({ isStorageFull: true });

  fireEvent.press(screen.getByLabelText('Use photo'));

  await screen.findByText(/The photo couldn't be saved/);
  expect(await listImages()).toEqual([IMAGE_NAME]);
});

test('a save that failed can be repeated, and then replaces the earlier photo', async () => {
  const { device, stores, listImages } = await cropAnotherPhoto();
  await acceptPhoto();
  device.state.setState({ isStorageFull: true });
  fireEvent.press(screen.getByLabelText('Save theme'));
  await waitFor(() => expect(stores.problems.getState().latest).toBe('saveFailed'));
  device.state.setState({ isStorageFull: false });

  fireEvent.press(screen.getByLabelText('Save theme'));

  await screen.findByText('Closed');
  const imageName = stores.getStore(THEME_STORE).getState().themes[0].background.value;
  expect(imageName).not.toBe(IMAGE_NAME);
  await waitFor(async () => expect(await listImages()).toEqual([imageName]));
});

test('leaving without saving keeps only the earlier photo', async () => {
  const { listImages } = await cropAnotherPhoto();
  await acceptPhoto();

  screen.unmount();

  expect(await listImages()).toEqual([IMAGE_NAME]);
});
