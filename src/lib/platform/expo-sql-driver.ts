import { openDatabaseAsync, type SQLiteOpenOptions } from "expo-sqlite";
import type { SqlDriver } from "./adapters";

const OPEN_OPTIONS: SQLiteOpenOptions = {
  // The default also finalizes FTS5's internal statements, a use-after-free (expo/expo#38168).
  finalizeUnusedStatementsBeforeClosing: false,
  // The default shares one connection per path, so the integrity check would block searches.
  useNewConnection: true,
};

export async function openExpoDatabase(fileName: string, directoryUri: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(fileName, OPEN_OPTIONS, directoryUri);
  return {
    prepareStatement(sql) {
      const statement = database.prepareSync(sql);
      return {
        run: async (parameters) => (await statement.executeAsync(parameters)).getAllAsync(),
        runSync: (parameters) => statement.executeSync(parameters).getAllSync(),
        finalize: () => statement.finalizeAsync(),
      };
    },
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
