import { isStorageFullError } from "./storage-errors";

test.each([
  ["database or disk is full", true],
  ["write failed: ENOSPC (No space left on device)", true],
  ["disk I/O error", false],
])("isStorageFullError for the message %j is %s", (message, expected) => {
  expect(isStorageFullError(new Error(message))).toBe(expected);
});
