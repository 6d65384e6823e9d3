import { createSqlConnection, type SqlConnection } from "@/src/lib/database/sql-connection";
import { getUserVersion } from "@/src/lib/database/sql-statements";
import type { DatabaseFiles } from "@/src/lib/platform/adapters";
import { MIGRATIONS } from "./migrations";

export const USER_DATABASE_FILE_NAME = "user.db";

export class NewerUserDatabaseError extends Error {}

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const version = await getUserVersion(connection);
  if (version > migrations.length) {
    throw new NewerUserDatabaseError(
      `user_version is ${version}, and the highest supported one is ${migrations.length}`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await connection.runTransaction((transaction) =>
      transaction.executeScript(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/** Opens and migrates the user database. On failure the file stays as it is. */
export async function openUserDatabase(files: DatabaseFiles): Promise<SqlConnection> {
  const connection = createSqlConnection(await files.openDatabase(USER_DATABASE_FILE_NAME));
  try {
    await migrateDatabase(connection, MIGRATIONS);
    // Parses the schema, which PRAGMA user_version alone does not.
    await connection.executeScript("SELECT 1 FROM custom_entry LIMIT 1");
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
