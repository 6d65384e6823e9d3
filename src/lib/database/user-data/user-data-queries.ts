import type { CustomEntryRecord } from "@/src/lib/database/entry";
import type { SqlExecutor } from "@/src/lib/database/sql-connection";
import { processInBatches, type ReportProgress } from "./batches";
import { deleteCustomEntries, listCustomEntries, writeCustomEntries } from "./custom-entry-queries";
import { listFavorites, writeFavorites, type Favorite } from "./favorite-queries";
import { listHistory, writeHistoryItems, type HistoryItem } from "./history-queries";

export interface UserData {
  customEntries: CustomEntryRecord[];
  favorites: Favorite[];
  history: HistoryItem[];
}

export interface WordCounts {
  customEntries: number;
  favorites: number;
}

export async function countWords(executor: SqlExecutor): Promise<WordCounts> {
  const [row] = await executor.runStatement<WordCounts>(`SELECT
    (SELECT count(*) FROM custom_entry) AS customEntries,
    (SELECT count(*) FROM favorite) AS favorites`);
  return row ?? { customEntries: 0, favorites: 0 };
}

/** The three reads enter the connection's queue together, so no write comes between them. */
export async function readUserData(executor: SqlExecutor): Promise<UserData> {
  const [customEntries, favorites, history] = await Promise.all([
    listCustomEntries(executor),
    listFavorites(executor),
    listHistory(executor),
  ]);
  return { customEntries, favorites, history };
}

/** Creates or replaces every item of `changes`. */
export async function writeUserData(
  transaction: SqlExecutor,
  changes: UserData,
  reportProgress?: ReportProgress,
): Promise<void> {
  // An entry may take the former headword of an entry in a later batch.
  await deleteCustomEntries(
    transaction,
    changes.customEntries.map(({ id }) => id),
  );
  await processInBatches(
    changes.customEntries,
    (records) => writeCustomEntries(transaction, records),
    reportProgress,
  );
  await writeFavorites(transaction, changes.favorites);
  await writeHistoryItems(transaction, changes.history);
}
