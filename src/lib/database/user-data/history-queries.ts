import { subMinutes } from "date-fns/subMinutes";
import uuid from "react-native-uuid";
import type { EntryRef } from "@/src/lib/database/entry";
import type { SqlExecutor } from "@/src/lib/database/sql-connection";
import { insertRows, selectTuples } from "@/src/lib/database/sql-statements";

export interface HistoryItem {
  id: string;
  entryRef: EntryRef;
  /** The search text from which the entry was opened, or "". */
  query: string;
  viewedAt: string;
}

export const MAX_HISTORY_ITEM_COUNT = 500;
/** Reopening an entry within this time counts as the same lookup. */
const REOPEN_WINDOW_MINUTES = 5;
const NEWEST_FIRST = "ORDER BY viewedAt DESC, id";

export async function listHistory(executor: SqlExecutor): Promise<HistoryItem[]> {
  const tuples = await selectTuples<[string, EntryRef, string, string]>(
    executor,
    "id, entryRef, query, viewedAt",
    `(SELECT * FROM history_item ${NEWEST_FIRST})`,
  );
  return tuples.map(([id, entryRef, query, viewedAt]) => ({ id, entryRef, query, viewedAt }));
}

export async function deleteHistoryItems(
  transaction: SqlExecutor,
  column: "id" | "entryRef",
  values: readonly string[],
): Promise<void> {
  const sql = `DELETE FROM history_item WHERE ${column} IN (SELECT value FROM json_each(?))`;
  await transaction.runStatement(sql, [JSON.stringify(values)]);
}

/** Inserts `items`, replaces those with the same `id`, and drops the oldest beyond the limit. */
export async function writeHistoryItems(
  transaction: SqlExecutor,
  items: readonly HistoryItem[],
): Promise<void> {
  await deleteHistoryItems(
    transaction,
    "id",
    items.map(({ id }) => id),
  );
  const rows = items.map(({ id, entryRef, query, viewedAt }) => ({
    id,
    entryRef,
    query,
    viewedAt,
  }));
  await insertRows(transaction, "history_item", rows);
  await transaction.runStatement(`
    DELETE FROM history_item
    WHERE id IN (SELECT id FROM history_item ${NEWEST_FIRST} LIMIT -1 OFFSET ${MAX_HISTORY_ITEM_COUNT})`);
}

export async function recordView(
  transaction: SqlExecutor,
  entryRef: EntryRef,
  query: string,
  now: Date,
): Promise<void> {
  const [recentItem] = await transaction.runStatement<HistoryItem>(
    `SELECT * FROM history_item WHERE entryRef = ? AND viewedAt >= ? ${NEWEST_FIRST} LIMIT 1`,
    [entryRef, subMinutes(now, REOPEN_WINDOW_MINUTES).toISOString()],
  );
  const item = recentItem ?? { id: uuid.v4(), entryRef, query };
  await writeHistoryItems(transaction, [{ ...item, viewedAt: now.toISOString() }]);
}
