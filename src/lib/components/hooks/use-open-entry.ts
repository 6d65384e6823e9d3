import { useCallback, useEffect, useRef } from "react";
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
  // A ref, so that a new query leaves the function, and every memoized row, unchanged.
  const latestQuery = useRef(query);
  useEffect(() => {
    latestQuery.current = query;
  }, [query]);

  return useCallback(
    (entryRef) => {
      const didOpen = openScreen({ pathname: "/entry/[entryRef]", params: { entryRef } });
      if (!didOpen || !useSettings.getState().historyEnabled) return;
      void attemptAction("Couldn’t save this word to your history.", () =>
        userDataRepo.recordView(entryRef, latestQuery.current, new Date()),
      );
    },
    [openScreen, userDataRepo],
  );
}
