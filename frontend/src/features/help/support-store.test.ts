import { StoreRegistry } from '@/storage/stores/store-registry';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { saveRequest, saveThreads, SUPPORT_REQUESTS_STORE } from './support-store';

const THREAD = {
  id: 'first',
  topic: 'typing',
  message: 'Hello',
  createdAt: '2026-01-02T00:00:00Z',
  replies: [],
};

async function createStoresWithFailedRequest() {
  const stores = await StoreRegistry.load(createTestAppServices(await createTestDevice()).keyValueStorage);
  await saveRequest(stores, { ...THREAD, userId: 'writer', status: 'failed' });
  return stores;
}

test('a failed request that the server did receive is stored once, as sent', async () => {
  const stores = await createStoresWithFailedRequest();

  await saveThreads(stores, 'writer', [THREAD]);

  expect(stores.getStore(SUPPORT_REQUESTS_STORE).getState()).toMatchObject([{ id: 'first', status: 'sent' }]);
});

test("a failed request is kept beside other devices' requests", async () => {
  const stores = await createStoresWithFailedRequest();

  await saveThreads(stores, 'writer', [{ ...THREAD, id: 'second' }]);

  expect(stores.getStore(SUPPORT_REQUESTS_STORE).getState()).toMatchObject([
    { id: 'first', status: 'failed' },
    { id: 'second', status: 'sent' },
  ]);
});
