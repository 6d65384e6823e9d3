import { create } from "zustand";
import { isStorageFullError } from "@/src/lib/database/storage-errors";

export interface SnackbarMessage {
  text: string;
  onUndo?: () => void;
}

export const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({
  message: null,
}));

export function showSnackbar(text: string, onUndo?: () => void): void {
  useSnackbarStore.setState({ message: { text, onUndo } });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}

/** Runs `action` and resolves to whether it succeeded. A failure shows `failureText`. */
export async function attemptAction(
  failureText: string,
  action: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    const advice = isStorageFullError(error) ? "Free some space and try again." : "Try again.";
    showSnackbar(`${failureText} ${advice}`);
    return false;
  }
}
