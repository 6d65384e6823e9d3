import { createSqlConnection, type SqlConnection } from "@/src/lib/database/sql-connection";
import { getUserVersion } from "@/src/lib/database/sql-statements";
import type { DatabaseFiles } from "@/src/lib/platform/adapters";

const FILE_NAME_PREFIX = "dictionary";
const TEMPORARY_FILE_NAME = `${FILE_NAME_PREFIX}.tmp`;

export function getDictionaryFileName(dataVersion: number): string {
  return `${FILE_NAME_PREFIX}-${dataVersion}.db`;
}

/** Opens a copy read-only. Rejects if it is empty, truncated or of another `dataVersion`. */
export async function openDictionaryFile(
  files: DatabaseFiles,
  fileName = getDictionaryFileName(files.bundledDataVersion),
): Promise<SqlConnection> {
  const connection = createSqlConnection(await files.openDatabase(fileName));
  try {
    await connection.executeScript("PRAGMA query_only = ON; SELECT 1 FROM entry LIMIT 1");
    const dataVersion = await getUserVersion(connection);
    if (dataVersion !== files.bundledDataVersion) {
      throw new Error(
        `${fileName} has dataVersion ${dataVersion}, expected ${files.bundledDataVersion}`,
      );
    }
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Rejects unless the copy passes `PRAGMA integrity_check`, which runs on its own connection. */
export async function assertDictionaryIntegrity(
  files: DatabaseFiles,
  fileName?: string,
): Promise<void> {
  const connection = await openDictionaryFile(files, fileName);
  try {
    const sql = "PRAGMA integrity_check(1)";
    const [row] = await connection.runStatement<{ integrity_check: string }>(sql);
    if (row?.integrity_check !== "ok") {
      throw new Error(`The dictionary failed integrity_check: ${row?.integrity_check}`);
    }
  } finally {
    await connection.close();
  }
}

/** Replaces every copy. The final file name only ever holds a complete, verified copy. */
export async function extractDictionary(files: DatabaseFiles): Promise<void> {
  for (const fileName of await files.listFileNames()) {
    if (fileName.startsWith(FILE_NAME_PREFIX)) await files.deleteFile(fileName);
  }
  await files.copyBundledDictionary(TEMPORARY_FILE_NAME);
  await assertDictionaryIntegrity(files, TEMPORARY_FILE_NAME);
  await files.moveFile(TEMPORARY_FILE_NAME, getDictionaryFileName(files.bundledDataVersion));
}
