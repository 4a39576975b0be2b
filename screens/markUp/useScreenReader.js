import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A browser cannot tell, and always answers yes. */
export function useScreenReader() {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'web') AccessibilityInfo.isScreenReaderEnabled().then(setOn);
  }, []);
  return isOn;
}
