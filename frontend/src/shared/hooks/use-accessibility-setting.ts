import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SETTINGS = {
  reduceMotion: { getterName: 'isReduceMotionEnabled', eventName: 'reduceMotionChanged' },
  screenReader: { getterName: 'isScreenReaderEnabled', eventName: 'screenReaderChanged' },
} as const;

/** Whether the system setting is on. False until the system has answered. */
export function useAccessibilitySetting(name: keyof typeof SETTINGS): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const { getterName, eventName } = SETTINGS[name];
    void AccessibilityInfo[getterName]().then((value) => value && setIsEnabled(true));
    const subscription = AccessibilityInfo.addEventListener(eventName, setIsEnabled);
    return () => subscription.remove();
  }, [name]);
  return isEnabled;
}
