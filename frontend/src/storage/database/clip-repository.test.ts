import { createTestDevice } from '@/test-support/test-device';

import { markClipSeen } from './clip-repository';
import { KeyboardDatabase } from './keyboard-database';

test('a clip that an earlier process saw is not new, but another one is', async () => {
  const device = await createTestDevice();
  await markClipSeen(new KeyboardDatabase(device.database), 'first');
  const database = new KeyboardDatabase(device.database);

  expect([await markClipSeen(database, 'first'), await markClipSeen(database, 'second')]).toEqual([
    false,
    true,
  ]);
});
