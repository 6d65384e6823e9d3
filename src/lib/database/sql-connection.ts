import type { SqlDriver, SqlParameters, SqlStatement } from "@/src/lib/platform/adapters";
import { createTaskQueue } from "@/src/lib/platform/task-queue";

export interface SqlExecutor {
  /** Runs one statement and returns its rows. */
  runStatement<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
}

export interface SqlReader extends SqlExecutor {
  /** Blocks the JavaScript thread, so `sql` must be an indexed lookup. */
  hasRowSync(sql: string, parameters: SqlParameters): boolean;
}

export interface SqlTransaction extends SqlExecutor {
  executeScript(sql: string): Promise<void>;
}

export interface SqlConnection extends SqlReader {
  executeScript(sql: string): Promise<void>;
  /** Commits if `task` resolves and rolls back otherwise. `task` must use only `transaction`. */
  runTransaction<Result>(task: (transaction: SqlTransaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/**
 * Prepares each SQL text once and runs asynchronous operations one at a time, so that no
 * unrelated statement becomes part of an open transaction.
 */
export function createSqlConnection(driver: SqlDriver): SqlConnection {
  const enqueueTask = createTaskQueue();
  const statementBySql = new Map<string, SqlStatement>();

  function getStatement(sql: string): SqlStatement {
    const statement = statementBySql.get(sql) ?? driver.prepareStatement(sql);
    statementBySql.set(sql, statement);
    return statement;
  }

  const transaction: SqlTransaction = {
    runStatement: async <Row>(sql: string, parameters: SqlParameters = []) =>
      (await getStatement(sql).run(parameters)) as Row[],
    executeScript: (sql) => driver.executeScript(sql),
  };

  async function runTransaction<Result>(
    task: (transaction: SqlTransaction) => Promise<Result>,
  ): Promise<Result> {
    await driver.executeScript("BEGIN IMMEDIATE");
    try {
      const result = await task(transaction);
      await driver.executeScript("COMMIT");
      return result;
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as it may after SQLITE_FULL.
      await driver.executeScript("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }

  async function close(): Promise<void> {
    const statements = [...statementBySql.values()];
    statementBySql.clear();
    // sqlite3_finalize frees the statement, then repeats the error of its last run.
    await Promise.allSettled(statements.map((statement) => statement.finalize()));
    await driver.close();
  }

  return {
    runStatement: (sql, parameters) => enqueueTask(() => transaction.runStatement(sql, parameters)),
    hasRowSync: (sql, parameters) => getStatement(sql).runSync(parameters).length > 0,
    executeScript: (sql) => enqueueTask(() => driver.executeScript(sql)),
    runTransaction: (task) => enqueueTask(() => runTransaction(task)),
    close: () => enqueueTask(close),
  };
}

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
