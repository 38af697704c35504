import type { Phone } from './phone';

/** Picks a file with `content` on the open Typing screen. */
export async function importSettingsFile(phone: Phone, content: string) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(phone.t('typing:backup.import'));
  await (
    await fileChooser
  ).setFiles({ name: 'settings.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

/** Until the next restart, makes each query of the keyboard database wait without end, or fail. */
export function setQueryFault({ page }: Phone, fault: 'stall' | 'fail') {
  return page.evaluate(async (mode) => {
    const connection = await window.phone.device.database.open('shared');
    Object.getPrototypeOf(connection).getAll = () =>
      mode === 'stall' ? new Promise(() => {}) : Promise.reject(new Error('disk I/O error'));
  }, fault);
}
