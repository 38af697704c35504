import type { DeviceInfo } from '@/services/device';

/** The first system release whose font draws each Emoji version, newest first. Android uses API levels. */
const FIRST_RELEASES: Record<DeviceInfo['platform'], readonly [release: string, emojiVersion: number][]> = {
  android: [
    ['36', 16],
    ['35', 15.1],
    ['34', 15],
    ['33', 14],
    ['31', 13.1],
    ['30', 13],
    ['29', 12],
    ['28', 11],
    ['26', 5],
    ['25', 4],
    ['24', 3],
  ],
  ios: [
    ['26.4', 17],
    ['18.4', 16],
    ['17.4', 15.1],
    ['16.4', 15],
    ['15.4', 14],
    ['14.5', 13.1],
  ],
};

function getReleaseOrder(release: string): number {
  const [major, minor = 0] = release.split('.').map(Number);
  return major * 100 + minor;
}

/** Returns the newest Emoji version that the device draws. Newer emoji would show as empty boxes. */
export function getSystemEmojiVersion({
  platform,
  osVersion,
}: Pick<DeviceInfo, 'platform' | 'osVersion'>): number {
  const releases = FIRST_RELEASES[platform];
  const newestRelease = releases.find(([release]) => getReleaseOrder(release) <= getReleaseOrder(osVersion));
  return (newestRelease ?? releases[releases.length - 1])[1];
}
