import type { Entry } from "@/src/lib/database/entry";

/** Resolves to a map that has each of `entryIds` that exists, and may have other entries. */
export type LoadEntries = (entryIds: readonly number[]) => Promise<ReadonlyMap<number, Entry>>;

/** About 4 MB. */
const MAX_CACHED_ENTRY_COUNT = 8000;

export interface EntryCache {
  loadEntries: LoadEntries;
  clearEntryCache: () => void;
}

/** Successive keystrokes list mostly the same entries, and loading them is half of a search. */
export function createEntryCache(loadUncachedEntries: LoadEntries): EntryCache {
  let cachedEntries = new Map<number, Entry>();

  // Replaces the map, so that a load in progress cannot add an outdated entry to the cache.
  function clearEntryCache(): void {
    cachedEntries = new Map();
  }

  async function loadEntries(entryIds: readonly number[]): Promise<ReadonlyMap<number, Entry>> {
    if (cachedEntries.size > MAX_CACHED_ENTRY_COUNT) clearEntryCache();
    const entryById = cachedEntries;
    const missingIds = entryIds.filter((entryId) => !entryById.has(entryId));
    if (missingIds.length === 0) return entryById;
    for (const [entryId, entry] of await loadUncachedEntries(missingIds)) {
      entryById.set(entryId, entry);
    }
    return entryById;
  }

  return { loadEntries, clearEntryCache };
}
