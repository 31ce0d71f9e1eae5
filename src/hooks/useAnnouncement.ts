import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes the screen reader speak `message` whenever it changes. `aria-live` is not enough:
 * VoiceOver has no live regions, and React Native's `Text` ignores the prop on Android too.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
