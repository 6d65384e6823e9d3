import type { EntryRef } from "@/src/lib/database/entry";
import type { SqlExecutor } from "@/src/lib/database/sql-connection";
import { insertRows, selectTuples } from "@/src/lib/database/sql-statements";

/** The FSRS state of a practice card. Times are ISO strings in UTC. */
export interface PracticeSchedule {
  dueAt: string;
  reviewedAt: string;
  state: "learning" | "review" | "relearning";
  stability: number;
  difficulty: number;
  scheduledDays: number;
  learningStepIndex: number;
  reviewCount: number;
  lapseCount: number;
}

export interface Favorite {
  entryRef: EntryRef;
  addedAt: string;
  /** Null until the first practice grade. */
  schedule: PracticeSchedule | null;
}

async function selectFavorites(
  executor: SqlExecutor,
  source: string,
  parameters: string[] = [],
): Promise<Favorite[]> {
  const tuples = await selectTuples<[EntryRef, string, PracticeSchedule | null]>(
    executor,
    "entryRef, addedAt, json(schedule)",
    source,
    parameters,
  );
  return tuples.map(([entryRef, addedAt, schedule]) => ({ entryRef, addedAt, schedule }));
}

export function listFavorites(executor: SqlExecutor): Promise<Favorite[]> {
  return selectFavorites(executor, "(SELECT * FROM favorite ORDER BY addedAt DESC, entryRef)");
}

export async function getFavorite(
  executor: SqlExecutor,
  entryRef: EntryRef,
): Promise<Favorite | null> {
  const [favorite] = await selectFavorites(executor, "favorite WHERE entryRef = ?", [entryRef]);
  return favorite ?? null;
}

export async function deleteFavorites(
  transaction: SqlExecutor,
  entryRefs: readonly EntryRef[],
): Promise<void> {
  const sql = "DELETE FROM favorite WHERE entryRef IN (SELECT value FROM json_each(?))";
  await transaction.runStatement(sql, [JSON.stringify(entryRefs)]);
}

/** Inserts `favorites`, and replaces those with the same `entryRef`. */
export async function writeFavorites(
  transaction: SqlExecutor,
  favorites: readonly Favorite[],
): Promise<void> {
  await deleteFavorites(
    transaction,
    favorites.map(({ entryRef }) => entryRef),
  );
  const rows = favorites.map(({ entryRef, addedAt, schedule }) => ({
    entryRef,
    addedAt,
    schedule,
  }));
  await insertRows(transaction, "favorite", rows);
}
