import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader speak a message when it appears or changes. Browsers use the element's role. */
export function useAnnouncement(message, { atFirst = true } = {}) {
  const spoken = useRef(atFirst ? null : message);
  useEffect(() => {
    if (message && message !== spoken.current) AccessibilityInfo.announceForAccessibility(message);
    spoken.current = message;
  }, [message]);
}
