import { renderHook } from "@testing-library/react-native";
import { useExclusiveAction } from "./use-exclusive-action";

beforeEach(() => jest.useFakeTimers());

test.each([
  ["ignores a second call within 300 ms", { durationMs: 0, delayMs: 299 }, 1],
  ["accepts a second call after 300 ms", { durationMs: 0, delayMs: 300 }, 2],
  ["ignores a second call while the first runs", { durationMs: 1000, delayMs: 999 }, 1],
])("%s", async (_, { durationMs, delayMs }, expectedCallCount) => {
  const action = jest.fn(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
  const { result } = renderHook(() => useExclusiveAction(action));
  result.current();
  await jest.advanceTimersByTimeAsync(delayMs);
  result.current();
  expect(action).toHaveBeenCalledTimes(expectedCallCount);
});
