import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import { AccessibilityInfo } from 'react-native';

/** Supplies the screen reader functions that react-native-web lacks. An announcement becomes a system call. */
export function installScreenReader(device: SimulatedDevice): void {
  const recordAnnouncement = (value: string): void => device.recordCall({ name: 'announce', value });
  Object.assign(AccessibilityInfo, {
    isScreenReaderEnabled: async () => false,
    announceForAccessibility: recordAnnouncement,
    announceForAccessibilityWithOptions: recordAnnouncement,
    // The browser's dialogs keep the focus themselves.
    sendAccessibilityEvent: () => {},
  });
}
