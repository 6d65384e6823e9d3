import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Follows the system setting. Reanimated reads it by itself, but the native stack does not. */
export function usePrefersReducedMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
