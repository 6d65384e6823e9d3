import {
  toCustomEntryRef,
  type CustomEntry,
  type CustomEntryInput,
  type CustomEntryRecord,
  type EntryRef,
} from "@/src/lib/database/entry";
import { createSearchIndex, type SearchIndex } from "@/src/lib/database/search-index/search-index";
import type { SqlConnection, SqlTransaction } from "@/src/lib/database/sql-connection";
import type { ReportProgress } from "./batches";
import {
  deleteCustomEntries,
  findCustomEntries,
  getDuplicateKey,
  listCustomEntries,
  writeCustomEntries,
} from "./custom-entry-queries";
import {
  deleteFavorites,
  getFavorite,
  listFavorites,
  writeFavorites,
  type Favorite,
  type PracticeSchedule,
} from "./favorite-queries";
import {
  deleteHistoryItems,
  listHistory,
  recordView,
  writeHistoryItems,
  type HistoryItem,
} from "./history-queries";
import {
  countWords,
  readUserData,
  writeUserData,
  type UserData,
  type WordCounts,
} from "./user-data-queries";

export type UserCollection = keyof UserData;
type ChangeListener = (changedCollections: readonly UserCollection[]) => void;

/** Lists are newest first. Each write is one transaction. */
export interface UserDataRepo {
  searchIndex: SearchIndex;
  /** Calls `listener` after each committed write. Returns a function that unsubscribes. */
  subscribeToChanges(listener: ChangeListener): () => void;

  listCustomEntries(): Promise<CustomEntry[]>;
  /** Skips ids that do not exist. */
  getCustomEntries(ids: readonly string[]): Promise<CustomEntry[]>;
  listCustomEntriesByRoot(rootIds: readonly number[]): Promise<CustomEntry[]>;
  /** Finds the entry with the same headword, ignoring case, and the same part of speech. */
  findDuplicate(input: Pick<CustomEntryInput, "eo" | "pos">): Promise<CustomEntry | null>;
  /** Creates or replaces entries by `id`. Rejects if that would store a duplicate. */
  saveCustomEntries(records: readonly CustomEntryRecord[]): Promise<void>;
  /** Also deletes the entry's favorite and history items. */
  deleteCustomEntry(id: string): Promise<void>;

  listFavorites(): Promise<Favorite[]>;
  getFavorite(entryRef: EntryRef): Promise<Favorite | null>;
  /** Creates or replaces favorites by `entryRef`. */
  saveFavorites(favorites: readonly Favorite[]): Promise<void>;
  /** Does nothing if `entryRef` is no longer a favorite. */
  saveSchedule(entryRef: EntryRef, schedule: PracticeSchedule): Promise<void>;
  deleteFavorite(entryRef: EntryRef): Promise<void>;
  clearFavorites(): Promise<void>;

  listHistory(): Promise<HistoryItem[]>;
  recordView(entryRef: EntryRef, query: string, now: Date): Promise<void>;
  /** Creates or replaces items by `id`. */
  saveHistoryItems(items: readonly HistoryItem[]): Promise<void>;
  deleteHistoryItem(id: string): Promise<void>;
  clearHistory(): Promise<void>;

  countWords(): Promise<WordCounts>;
  readUserData(): Promise<UserData>;
  /**
   * Passes the stored data to `planMerge`, and creates or replaces the items of the plan's
   * `changes` in the same transaction. Resolves to the plan.
   */
  mergeUserData<Plan extends { changes: UserData }>(
    planMerge: (storedData: UserData) => Plan,
    reportProgress?: ReportProgress,
  ): Promise<Plan>;
}

export function createUserDataRepo(connection: SqlConnection): UserDataRepo {
  const listeners = new Set<ChangeListener>();
  const searchIndex = createSearchIndex(connection, (entryIds) =>
    findCustomEntries(connection, "entryId", entryIds),
  );

  function notifyListeners(collections: readonly UserCollection[]): void {
    if (collections.includes("customEntries")) searchIndex.clearEntryCache();
    for (const listener of listeners) listener(collections);
  }

  async function runWrite(
    collections: readonly UserCollection[],
    task: (transaction: SqlTransaction) => Promise<unknown>,
  ): Promise<void> {
    await connection.runTransaction(task);
    notifyListeners(collections);
  }

  async function findEntries(
    column: "id" | "rootId" | "duplicateKey",
    values: readonly (string | number)[],
  ): Promise<CustomEntry[]> {
    return [...(await findCustomEntries(connection, column, values)).values()];
  }

  return {
    searchIndex,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    listCustomEntries: () => listCustomEntries(connection),
    getCustomEntries: (ids) => findEntries("id", ids),
    listCustomEntriesByRoot: (rootIds) => findEntries("rootId", rootIds),
    findDuplicate: async (input) =>
      (await findEntries("duplicateKey", [getDuplicateKey(input)]))[0] ?? null,
    saveCustomEntries: (records) =>
      runWrite(["customEntries"], (transaction) => writeCustomEntries(transaction, records)),
    deleteCustomEntry: (id) =>
      runWrite(["customEntries", "favorites", "history"], async (transaction) => {
        await deleteCustomEntries(transaction, [id]);
        await deleteFavorites(transaction, [toCustomEntryRef(id)]);
        await deleteHistoryItems(transaction, "entryRef", [toCustomEntryRef(id)]);
      }),

    listFavorites: () => listFavorites(connection),
    getFavorite: (entryRef) => getFavorite(connection, entryRef),
    saveFavorites: (favorites) =>
      runWrite(["favorites"], (transaction) => writeFavorites(transaction, favorites)),
    saveSchedule: (entryRef, schedule) =>
      runWrite(["favorites"], async (transaction) => {
        const favorite = await getFavorite(transaction, entryRef);
        if (favorite) await writeFavorites(transaction, [{ ...favorite, schedule }]);
      }),
    deleteFavorite: (entryRef) =>
      runWrite(["favorites"], (transaction) => deleteFavorites(transaction, [entryRef])),
    clearFavorites: () =>
      runWrite(["favorites"], (transaction) => transaction.runStatement("DELETE FROM favorite")),

    listHistory: () => listHistory(connection),
    recordView: (entryRef, query, now) =>
      runWrite(["history"], (transaction) => recordView(transaction, entryRef, query, now)),
    saveHistoryItems: (items) =>
      runWrite(["history"], (transaction) => writeHistoryItems(transaction, items)),
    deleteHistoryItem: (id) =>
      runWrite(["history"], (transaction) => deleteHistoryItems(transaction, "id", [id])),
    clearHistory: () =>
      runWrite(["history"], (transaction) => transaction.runStatement("DELETE FROM history_item")),

    countWords: () => countWords(connection),
    readUserData: () => readUserData(connection),
    async mergeUserData(planMerge, reportProgress) {
      const appliedPlan = await connection.runTransaction(async (transaction) => {
        const plan = planMerge(await readUserData(transaction));
        await writeUserData(transaction, plan.changes, reportProgress);
        return plan;
      });
      notifyListeners(["customEntries", "favorites", "history"]);
      return appliedPlan;
    },
  };
}
