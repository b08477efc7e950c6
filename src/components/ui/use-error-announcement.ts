import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads each new `message` with VoiceOver, because `aria-live` has no effect on iOS. */
export function useErrorAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
