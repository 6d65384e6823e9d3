import type { SqlConnection, SqlReader } from "@/src/lib/database/sql-connection";
import type { DatabaseFiles } from "@/src/lib/platform/adapters";
import {
  assertDictionaryIntegrity,
  extractDictionary,
  openDictionaryFile,
} from "./dictionary-file";

/** Reads the dictionary, and repeats a statement on a new copy when the copy is corrupt. */
export interface DictionaryConnection extends SqlReader {
  /** Runs the slow integrity check, unless the copy was just extracted. Never rejects. */
  verifyIntegrity(): Promise<void>;
  close(): Promise<void>;
}

interface DictionaryOptions {
  files: DatabaseFiles;
  /** The `dataVersion` that an earlier launch extracted. */
  extractedDataVersion: number;
  /** Receives the error when corruption found after opening cannot be repaired. */
  onRecoveryFailure(error: unknown): void;
}

/** Matches the messages of SQLITE_CORRUPT, SQLITE_CORRUPT_VTAB and SQLITE_NOTADB. */
function isCorruptionError(error: unknown): boolean {
  return /malformed|corrupt|not a database|vtable constructor failed/i.test(String(error));
}

/** Opens the dictionary. Extracts it, at most once, when the copy is outdated or damaged. */
export async function openDictionary(options: DictionaryOptions): Promise<DictionaryConnection> {
  const { files } = options;
  /** Null while the copy is being replaced. */
  let connection: SqlConnection | null = null;
  let extraction: Promise<SqlConnection> | null = null;
  let isClosed = false;

  async function closeConnection(): Promise<void> {
    const openConnection = connection;
    connection = null;
    await openConnection?.close();
  }

  async function replaceCopy(): Promise<SqlConnection> {
    await closeConnection();
    await extractDictionary(files);
    connection = await openDictionaryFile(files);
    return connection;
  }

  /** Runs `task` on a newly extracted copy. A failure here is final. */
  async function runOnNewCopy<Result>(
    task: (newConnection: SqlConnection) => Result | Promise<Result>,
  ): Promise<Result> {
    // A late query must not delete the copy that a retry has opened since.
    if (isClosed) throw new Error("The dictionary connection is closed");
    try {
      extraction ??= replaceCopy();
      return await task(await extraction);
    } catch (error) {
      options.onRecoveryFailure(error);
      throw error;
    }
  }

  /** `onRecoveryFailure` reports a failure, so the returned promise never rejects. */
  function recoverInBackground(): Promise<void> {
    return runOnNewCopy(() => undefined).catch(() => undefined);
  }

  if (options.extractedDataVersion === files.bundledDataVersion) {
    connection = await openDictionaryFile(files).catch(() => null);
  }
  if (!connection) {
    extraction = replaceCopy();
    await extraction;
  }

  return {
    async runStatement(sql, parameters) {
      try {
        if (connection) return await connection.runStatement(sql, parameters);
      } catch (error) {
        if (!isCorruptionError(error)) throw error;
      }
      return runOnNewCopy((newConnection) => newConnection.runStatement(sql, parameters));
    },
    hasRowSync(sql, parameters) {
      try {
        return connection?.hasRowSync(sql, parameters) ?? false;
      } catch (error) {
        if (isCorruptionError(error)) void recoverInBackground();
        throw error;
      }
    },
    async verifyIntegrity() {
      if (!extraction) await assertDictionaryIntegrity(files).catch(recoverInBackground);
    },
    async close() {
      isClosed = true;
      // A replacement in progress ends by opening a connection.
      await extraction?.catch(() => undefined);
      await closeConnection();
    },
  };
}
