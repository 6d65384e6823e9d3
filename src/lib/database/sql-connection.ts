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
