import type { Database, Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import memoize from "lodash/memoize";
import zipObject from "lodash/zipObject";
import type { SqlDriver, SqlParameters } from "@/src/lib/platform/adapters";

/** Opens a writable in-memory database that starts as a copy of the file content `bytes`. */
export function deserializeDatabase(sqlite: Sqlite3Static, bytes: Uint8Array): Database {
  const { capi, oo1, wasm } = sqlite;
  const database = new oo1.DB();
  if (bytes.length === 0) return database;
  // wasm.allocFromTypedArray rejects a Buffer, and typed arrays from Jest's realm.
  const pointer = wasm.alloc(bytes.length);
  wasm.heap8u().set(bytes, pointer);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  database.checkRc(
    capi.sqlite3_deserialize(database, "main", pointer, bytes.length, bytes.length, flags),
  );
  return database;
}

/** Adapts sqlite-wasm, which has the phone's SQLite version, for scripts, tests and the preview. */
export function createWasmDriver(database: Database): SqlDriver {
  return {
    prepareStatement(sql) {
      const statement = database.prepare(sql);
      const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : [];
      // Resolving a name costs as much as binding its value. Positions count from 1.
      const getParameterIndex = memoize(
        (key: string) => statement.getParamIndex(key) || Number(key) + 1,
      );

      function runSync(parameters: SqlParameters): unknown[] {
        const rows: unknown[] = [];
        try {
          for (const [key, value] of Object.entries(parameters)) {
            statement.bind(getParameterIndex(key), value);
          }
          while (statement.step()) rows.push(zipObject(columnNames, statement.get([])));
        } finally {
          statement.reset();
        }
        return rows;
      }

      return {
        run: async (parameters) => runSync(parameters),
        runSync,
        async finalize() {
          statement.finalize();
        },
      };
    },
    async executeScript(sql) {
      database.exec(sql);
    },
    close: async () => database.close(),
  };
}
