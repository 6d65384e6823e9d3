/** Matches the messages of SQLITE_FULL and, for a file write, of ENOSPC. */
export function isStorageFullError(error: unknown): boolean {
  return /disk is full|No space left on device/.test(String(error));
}
