import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queued, because the focus change that follows a tap would interrupt it. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Speaks a non-empty `message` through the screen reader on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (message !== '') announceMessage(message);
  }, [message]);
}
