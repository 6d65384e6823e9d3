import type { SqlParameters } from "@/src/lib/platform/adapters";
import type { SqlExecutor } from "./sql-connection";

/**
 * Returns `columns` of each row of `source`, the text after FROM. The rows leave SQLite as one
 * JSON string, which is several times faster than one conversion per value.
 */
export async function selectTuples<Tuple extends unknown[]>(
  executor: SqlExecutor,
  columns: string,
  source: string,
  parameters?: SqlParameters,
): Promise<Tuple[]> {
  const sql = `SELECT json_group_array(json_array(${columns})) AS json FROM ${source}`;
  const [row] = await executor.runStatement<{ json: string }>(sql, parameters);
  return JSON.parse(row?.json ?? "[]") as Tuple[];
}

/** Bounds the size of one JSON parameter, and with it the memory of a large import. */
const INSERT_BATCH_SIZE = 5000;

/** Inserts `rows`, which all have the same column names of `table` as keys, in the same order. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: readonly object[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map((_, index) => `value ->> '$[${index}]'`);
  const sql = `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`;
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const tuples = rows.slice(start, start + INSERT_BATCH_SIZE).map(Object.values);
    await executor.runStatement(sql, [JSON.stringify(tuples)]);
  }
}

/** Returns an SQL condition that can use an index: `column` starts with `parameter`. */
export function getPrefixCondition(column: string, parameter: string): string {
  return `${column} >= ${parameter} AND ${column} < ${parameter} || char(0x10FFFF)`;
}

export async function getUserVersion(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.runStatement<{ user_version: number }>("PRAGMA user_version");
  return row?.user_version ?? 0;
}
