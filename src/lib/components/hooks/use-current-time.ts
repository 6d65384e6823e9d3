import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the time, updated while the screen has the focus and when the app comes back. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNow(new Date());
      updateTime();
      const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
      const subscription = AppState.addEventListener("change", updateTime);
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    }, []),
  );
  return now;
}
