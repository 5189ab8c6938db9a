import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `message` each time it changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null)
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
