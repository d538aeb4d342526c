import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `text` when it appears or changes. `aria-live` is Android only. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
