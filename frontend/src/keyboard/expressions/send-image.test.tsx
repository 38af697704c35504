import { screen } from '@testing-library/react-native';

import { createTestField } from '@/test-support/test-device';

import { pressControl } from '../test-support/keyboard-touches';
import { actAndWait } from '../test-support/render-keyboard';
import { getCellLabels, openPanel, pressCell, selectTab, showPanel } from './test-support/open-panel';

const AVATAR_GIF = {
  id: 'a',
  avatarId: 'b',
  animation: 'wave',
  filePath: 'avatars/a.gif',
  description: 'Me waving',
};

async function openGifTab(acceptedMimeTypes: string[]) {
  const keyboard = await openPanel();
  keyboard.field.acceptedMimeTypes.push(...acceptedMimeTypes);
  await selectTab('gif');
  return keyboard;
}

test.each(['image/gif', 'image/*'])(
  'a field that accepts %s receives the downloaded GIF',
  async (mimeType) => {
    const { field } = await openGifTab([mimeType]);

    await pressCell('featured gif');

    expect(field.receiveContent).toHaveBeenCalledWith({
      uri: 'file:///keyboard-cache/expressions/gif-featured.gif',
      mimeType: 'image/gif',
      description: 'featured gif',
    });
  },
);

test('a field that accepts only another image type gets the link copied, with a reason', async () => {
  const { device } = await openGifTab(['image/png']);

  await pressCell('featured gif');

  expect(device.state.getState().clip?.text).toBe('https://api.test/full/gif-featured');
  expect(screen.getByText("Link copied, as images can't be added here")).toBeOnTheScreen();
});

test('a field that refuses the content gets the link copied', async () => {
  const { device, host } = await openGifTab(['image/gif']);
  jest.spyOn(host, 'commitContent').mockResolvedValue(false);

  await pressCell('featured gif');

  expect(device.getCalls('copyText')).toHaveLength(1);
});

test('an avatar GIF has no link, so the image itself is copied', async () => {
  const { device } = await openPanel({ configuration: { avatarGifs: [AVATAR_GIF] } });
  await selectTab('avatar');

  await pressCell('Me waving');

  expect(device.getCalls('copyImage')).toMatchObject([
    { value: 'file:///shared/avatars/a.gif', details: 'image/gif' },
  ]);
});

test('a failed download is reported', async () => {
  const { fetch } = await openGifTab(['image/gif']);
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));

  await pressCell('featured gif');

  expect(screen.getByText("You're offline, so that wasn't sent.")).toBeOnTheScreen();
});

test('a GIF is not sent to a field that gains focus during its download', async () => {
  const { fetch, host } = await openGifTab(['image/gif']);
  const otherField = createTestField({}, ['image/gif']);
  fetch.mockImplementationOnce(async () => {
    host.setFocusedField(otherField);
    return new Response(new Uint8Array(1));
  });

  await pressCell('featured gif');

  expect(otherField.receiveContent).not.toHaveBeenCalled();
});

test('a sent GIF is listed first when the panel opens again', async () => {
  await openGifTab(['image/gif']);
  await pressCell('featured gif');

  await pressControl('Back to the letters');
  await showPanel();
  await selectTab('gif');

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Recently used');
  expect(getCellLabels('gif')[0]).toBe('featured gif');
});

test('a deleted avatar GIF leaves the recents', async () => {
  const { app } = await openPanel({ configuration: { avatarGifs: [AVATAR_GIF] } });
  await selectTab('avatar');
  await pressCell('Me waving');

  await actAndWait(() => app.configure({ avatarGifs: [] }));

  expect(getCellLabels('avatar')).toEqual([]);
});

test('full storage is named as the reason for a failed send', async () => {
  const { device } = await openGifTab(['image/gif']);
  device.state.setState({ isStorageFull: true });

  await pressCell('featured gif');

  expect(screen.getByText(/no room for that image/)).toBeOnTheScreen();
});
