import { expect, type Locator } from '@playwright/test';
import { GifReader } from 'omggif';

import { DEFAULT_PARTS } from '@/features/avatar/artwork/avatar-parts';

import { ExpressionPanel } from './expression-panel';
import type { Phone } from './phone';

/** A GIF takes 20 captures, each of which waits for a browser frame. */
export const RENDERING_TIMEOUT = { timeout: 60_000 };

const createdAt = '2026-01-01T00:00:00.000Z';
const secondParts = { ...DEFAULT_PARTS, skin: '#8f5740', hair: 'headwrap', earrings: 'hoop' };

export const AVATAR_STORES = {
  avatars: {
    avatars: [
      { id: 'first', parts: DEFAULT_PARTS, createdAt },
      { id: 'second', parts: secondParts, createdAt },
    ],
    selectedId: 'first',
  },
};

/** Decodes the GIF at `uri` with omggif, which shares no code with the app's encoder. */
export async function decodeGif({ page }: Phone, uri: string | null | undefined) {
  const base64 = await page.evaluate(async (address) => {
    const bytes = new Uint8Array(await (await fetch(address)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  }, uri ?? '');
  const reader = new GifReader(Buffer.from(base64, 'base64'));
  const canvas = new Uint8Array(reader.width * reader.height * 4);
  const frames = Array.from({ length: reader.numFrames() }, (_, frameIndex) => {
    reader.decodeAndBlitFrameRGBA(frameIndex, canvas);
    return Buffer.from(canvas).toString('base64');
  });
  const { width, height } = reader;
  return {
    width,
    height,
    loopCount: reader.loopCount(),
    frameCount: frames.length,
    distinctFrameCount: new Set(frames).size,
  };
}

export function getOption({ page }: Phone, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** Opens the keyboard's animated message composer over the demo chat. */
export async function openComposer(phone: Phone) {
  const panel = new ExpressionPanel(phone);
  const field = await phone.openChat();
  await panel.open();
  await panel.selectTab('avatar');
  await phone.tapButton(phone.t('animation:title'));
  await expect(getOption(phone, phone.t('animation:effects.bounce'))).toBeVisible();
  return { field, keyboard: panel.keyboard };
}
