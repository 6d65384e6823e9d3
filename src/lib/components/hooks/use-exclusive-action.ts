import { useRef } from "react";

/** The longest gap between the taps of a double tap on Android. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Wraps `action` so that a call is ignored while one runs, or as the second of a double tap. */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => void {
  const isRunning = useRef(false);
  const lastStartTime = useRef(-Infinity);
  return (...actionArguments) => {
    const now = performance.now();
    if (isRunning.current || now - lastStartTime.current < DOUBLE_TAP_TIMEOUT_MS) return;
    isRunning.current = true;
    lastStartTime.current = now;
    void action(...actionArguments).finally(() => {
      isRunning.current = false;
    });
  };
}
