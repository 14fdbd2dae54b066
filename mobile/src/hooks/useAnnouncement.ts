import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` when it appears or changes. iOS has neither live regions nor an alert role. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
