import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useLaunchSetting } from 'react-native-reanimated';

/** Follows the system setting. Reanimated's hook gives only its value at launch. */
export function useReducedMotion(): boolean {
  const launchValue = useLaunchSetting();
  const [isReduced, setIsReduced] = useState(launchValue);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(currentValue => {
      if (currentValue !== launchValue) {
        setIsReduced(currentValue);
      }
    });
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, [launchValue]);

  return isReduced;
}
