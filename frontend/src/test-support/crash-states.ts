import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import { SimulatedDisk } from '@keyloom/stand-ins/simulated-disk';

import { createTestDevice } from './test-device';

function copyDisk(disk: SimulatedDisk): SimulatedDisk {
  return new SimulatedDisk(new Map(disk.listPaths().map((path) => [path, disk.read(path)!])));
}

/**
 * Runs `operation`, and returns the devices that a process would leave if it were killed before the operation and
 * after each change to the disk. One write or one SQLite commit is atomic, as on a phone.
 */
export async function recordCrashStates(device: SimulatedDevice, operation: () => Promise<unknown>) {
  const { disk } = device.options;
  const disks = [copyDisk(disk)];
  const spies = (['write', 'remove'] as const).map((method) => {
    const changeDisk = disk[method].bind(disk);
    return jest.spyOn(disk, method).mockImplementation((path, content = '') => {
      const change = changeDisk(path, content);
      disks.push(copyDisk(disk));
      return change;
    });
  });
  await operation();
  spies.forEach((spy) => spy.mockRestore());
  return Promise.all(disks.map((copy) => createTestDevice({ ...device.options, disk: copy })));
}
