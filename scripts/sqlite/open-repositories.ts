import type { Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import { readFileSync } from "node:fs";
import { DICTIONARY_PATH } from "@/scripts/paths";
import { createDictionaryRepo } from "@/src/lib/database/dictionary/dictionary-repo";
import type { Repositories } from "@/src/lib/database/repositories";
import { createSqlConnection } from "@/src/lib/database/sql-connection";
import { MIGRATIONS } from "@/src/lib/database/user-data/migrations";
import { createUserDataRepo } from "@/src/lib/database/user-data/user-data-repo";
import { migrateDatabase } from "@/src/lib/database/user-data/user-database";
import { createWasmDriver, deserializeDatabase } from "./wasm-driver";

/** Opens the app's repositories in memory, over a dictionary file and an empty user database. */
export async function openRepositories(
  sqlite: Sqlite3Static,
  dictionaryBytes: Uint8Array = readFileSync(DICTIONARY_PATH),
): Promise<Repositories> {
  const dictionary = createSqlConnection(
    createWasmDriver(deserializeDatabase(sqlite, dictionaryBytes)),
  );
  const userDatabase = createSqlConnection(createWasmDriver(new sqlite.oo1.DB()));
  await migrateDatabase(userDatabase, MIGRATIONS);
  return {
    dictionaryRepo: createDictionaryRepo(dictionary),
    userDataRepo: createUserDataRepo(userDatabase),
  };
}
