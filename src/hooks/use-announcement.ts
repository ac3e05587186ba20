import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` when it appears. Browsers do this for `role="alert"`; phones do not. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
