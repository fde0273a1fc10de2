import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True when the user has asked the system for less motion. */
export function useCalmMotion(): boolean {
  const [calm, setCalm] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setCalm);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setCalm);
    return () => subscription?.remove();
  }, []);
  return calm;
}
