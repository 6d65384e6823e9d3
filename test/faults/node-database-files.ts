import { mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createWasmDriver, deserializeDatabase } from "@/scripts/sqlite/wasm-driver";
import { sqlite } from "@/test/support/sqlite";

/**
 * `DatabaseFiles` on a new temporary directory. sqlite-wasm cannot open a path, so a connection
 * works on the file's bytes and writes them back after each COMMIT or ROLLBACK.
 */
export function createNodeDatabaseFiles(bundledDictionary) {
  const directory = mkdtempSync(join(tmpdir(), "vortero-databases-"));

  const files = {
    bundledDictionary,
    /** The `PRAGMA max_page_count` of new connections. SQLite raises it to the file's size. */
    maxPageCount: null,
    /** While set, COMMIT rejects with it. */
    commitError: null,
    openConnectionCount: 0,
    getPath: (fileName) => join(directory, fileName),
    deleteDirectory: () => rmSync(directory, { recursive: true }),

    get bundledDataVersion() {
      return files.bundledDictionary.dataVersion;
    },
    async openDatabase(fileName) {
      const filePath = files.getPath(fileName);
      const database = deserializeDatabase(sqlite, readFileSync(filePath, { flag: "a+" }));
      if (files.maxPageCount) database.exec(`PRAGMA max_page_count = ${files.maxPageCount}`);
      const driver = createWasmDriver(database);
      files.openConnectionCount += 1;
      return {
        ...driver,
        async executeScript(sql) {
          if (sql === "COMMIT" && files.commitError) throw files.commitError;
          await driver.executeScript(sql).finally(() => {
            if (sql !== "COMMIT" && sql !== "ROLLBACK") return;
            writeFileSync(filePath, sqlite.capi.sqlite3_js_db_export(database));
          });
        },
        async close() {
          files.openConnectionCount -= 1;
          await driver.close();
        },
      };
    },
    listFileNames: async () => readdirSync(directory).sort(),
    copyBundledDictionary: async (fileName) =>
      writeFileSync(files.getPath(fileName), files.bundledDictionary.bytes),
    moveFile: async (sourceFileName, targetFileName) =>
      renameSync(files.getPath(sourceFileName), files.getPath(targetFileName)),
    deleteFile: async (fileName) => rmSync(files.getPath(fileName)),
  };
  return files;
}
