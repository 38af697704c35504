import { decodeGif, getOption, openComposer, RENDERING_TIMEOUT } from './support/avatars';
import { expect, test } from './support/fixtures';

test('a message typed on the keyboard is sent as a GIF and never leaves the device', async ({
  phone,
  page,
}) => {
  await phone.launch();
  const { field, keyboard } = await openComposer(phone);
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));

  await keyboard.typeText('zebra');
  await getOption(phone, 'Confetti').tap();
  await phone.tapButton('Add 🎉');
  await page.locator('#keyboard').getByRole('button', { name: 'Send' }).tap();

  const sentImage = page.getByTestId('chat-messages').getByAltText('zebra 🎉');
  await expect(sentImage).toBeVisible(RENDERING_TIMEOUT);
  expect(requests.filter((request) => /^\w+ http/.test(request) && /^POST|zebra/.test(request))).toEqual([]);
  expect(await decodeGif(phone, await sentImage.getAttribute('src'))).toMatchObject({
    distinctFrameCount: 20,
  });
  await expect(field).toHaveValue('');
});

test('a field that takes no images gets the GIF through the clipboard', async ({ phone, page }) => {
  await phone.launch({ system: { acceptsImages: false } });
  const { keyboard } = await openComposer(phone);

  await keyboard.typeText('hi');
  await keyboard.tapKey('enter');
  await page.locator('#keyboard').getByRole('button', { name: 'Send' }).tap();

  await expect.poll(() => phone.getCalls('copyImage'), RENDERING_TIMEOUT).toHaveLength(1);
});

test('the app shares a message with Arabic, emoji and markup characters', async ({ phone, page }) => {
  await phone.launch({ path: '/animated-message' });
  await page.getByRole('textbox', { name: 'Message' }).fill('صباح الخير 👩🏽‍🚀 <b> & 100% #1');

  await phone.tapButton('Share');

  await expect.poll(() => phone.getCalls('shareFile'), RENDERING_TIMEOUT).toHaveLength(1);
  const [{ value: uri }] = await phone.getCalls('shareFile');
  expect(await decodeGif(phone, uri)).toMatchObject({ frameCount: 20, distinctFrameCount: 20 });
});
