import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queues the message, because VoiceOver drops one that arrives while it reads the pressed control. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Has the screen reader speak `message` when it appears or changes. `aria-live` works only on Android. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
