import type { DictionaryRepo } from "./dictionary/dictionary-repo";
import { listCustomEntryIds, listDictEntryIds, type Entry, type EntryRef } from "./entry";
import type { SearchIndex } from "./search-index/search-index";
import type { UserDataRepo } from "./user-data/user-data-repo";

export interface Repositories {
  dictionaryRepo: DictionaryRepo;
  userDataRepo: UserDataRepo;
}

export type WithEntry<Item> = Item & { entry: Entry };

/** Custom entries first, as they rank. */
export function listSearchIndexes({ dictionaryRepo, userDataRepo }: Repositories): SearchIndex[] {
  return [userDataRepo.searchIndex, dictionaryRepo.searchIndex];
}

/** Adds to each item the entry that it refers to. Skips items whose reference does not resolve. */
export async function attachEntries<Item extends { entryRef: EntryRef }>(
  { dictionaryRepo, userDataRepo }: Repositories,
  items: readonly Item[],
): Promise<WithEntry<Item>[]> {
  const entryRefs = [...new Set(items.map(({ entryRef }) => entryRef))];
  const entryLists: Entry[][] = await Promise.all([
    dictionaryRepo.getEntries(listDictEntryIds(entryRefs)),
    userDataRepo.getCustomEntries(listCustomEntryIds(entryRefs)),
  ]);
  const entryByRef = new Map(entryLists.flat().map((entry) => [entry.entryRef, entry]));
  return items.flatMap((item) => {
    const entry = entryByRef.get(item.entryRef);
    return entry ? [{ ...item, entry }] : [];
  });
}

export async function getEntry(
  repositories: Repositories,
  entryRef: EntryRef,
): Promise<Entry | null> {
  const [item] = await attachEntries(repositories, [{ entryRef }]);
  return item?.entry ?? null;
}
