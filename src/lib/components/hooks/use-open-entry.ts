import { useCallback } from "react";
import type { EntryRef } from "@/src/lib/database/entry";
import { useRepositories } from "@/src/lib/stores/repositories-context";
import { useSettings } from "@/src/lib/stores/settings-store";
import { attemptAction } from "@/src/lib/stores/snackbar-store";
import { useScreenNavigation } from "./use-screen-navigation";

export type OpenEntry = (entryRef: EntryRef) => void;

/** Returns a function that opens Word Detail and records the lookup, with `query`, in history. */
export function useOpenEntry(query = ""): OpenEntry {
  const { userDataRepo } = useRepositories();
  const { openScreen } = useScreenNavigation();
  return useCallback(
    (entryRef) => {
      const didOpen = openScreen({ pathname: "/entry/[entryRef]", params: { entryRef } });
      if (!didOpen || !useSettings.getState().historyEnabled) return;
      void attemptAction("Couldn’t save this word to your history.", () =>
        userDataRepo.recordView(entryRef, query, new Date()),
      );
    },
    [openScreen, userDataRepo, query],
  );
}
