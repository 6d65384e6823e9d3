import orderBy from "lodash/orderBy";
import type { EntryRef } from "@/src/lib/database/entry";
import type { Favorite } from "@/src/lib/database/user-data/favorite-queries";
import { MAX_HISTORY_ITEM_COUNT } from "@/src/lib/database/user-data/history-queries";
import type { UserData } from "@/src/lib/database/user-data/user-data-queries";
import { planEntries, type EntryPlan } from "./plan-entries";

export interface RestorePlan {
  /** The items to create or replace. */
  changes: UserData;
  entries: EntryPlan;
  addedFavoriteCount: number;
  /** The number of history items for which the stored history has no room. */
  omittedHistoryCount: number;
}

/** Lists the new favorites, and the stored ones for which the backup has a later review. */
function planFavorites(
  storedByRef: ReadonlyMap<EntryRef, Favorite>,
  backupFavorites: readonly Favorite[],
): Favorite[] {
  const changeByRef = new Map<EntryRef, Favorite>();
  for (const favorite of backupFavorites) {
    const { entryRef, schedule } = favorite;
    const current = changeByRef.get(entryRef) ?? storedByRef.get(entryRef);
    if (!current) {
      changeByRef.set(entryRef, favorite);
    } else if (schedule && schedule.reviewedAt > (current.schedule?.reviewedAt ?? "")) {
      changeByRef.set(entryRef, { ...current, schedule });
    }
  }
  return [...changeByRef.values()];
}

/** Plans a merge that deletes nothing of `storedData`, and that is empty when planned again. */
export function planRestore(storedData: UserData, backup: UserData): RestorePlan {
  const entries = planEntries(storedData.customEntries, backup.customEntries);

  function redirectItem<Item extends { entryRef: EntryRef }>(item: Item): Item {
    return { ...item, entryRef: entries.storedRefByBackupRef.get(item.entryRef) ?? item.entryRef };
  }

  const storedFavoriteByRef = new Map(storedData.favorites.map((item) => [item.entryRef, item]));
  const favorites = planFavorites(storedFavoriteByRef, backup.favorites.map(redirectItem));
  const addedFavorites = favorites.filter(({ entryRef }) => !storedFavoriteByRef.has(entryRef));

  const storedHistoryIds = new Set(storedData.history.map(({ id }) => id));
  const newHistory = backup.history.filter(({ id }) => !storedHistoryIds.has(id));
  const history = orderBy(newHistory, "viewedAt", "desc")
    .slice(0, MAX_HISTORY_ITEM_COUNT - storedData.history.length)
    .map(redirectItem);

  const customEntries = [...entries.added, ...entries.updated, ...entries.combined];
  return {
    changes: { customEntries, favorites, history },
    entries,
    addedFavoriteCount: addedFavorites.length,
    omittedHistoryCount: newHistory.length - history.length,
  };
}
