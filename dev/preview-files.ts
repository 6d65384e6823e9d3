import type { Database, Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import wasmAsset from "@sqlite.org/sqlite-wasm/sqlite3.wasm";
import { Asset } from "expo-asset";
import once from "lodash/once";
import dictionaryAsset from "@/assets/generated/dictionary.db";
import dictionaryManifest from "@/assets/generated/dictionary-manifest.json";
import { createWasmDriver, deserializeDatabase } from "@/scripts/sqlite/wasm-driver";
import { USER_DATABASE_FILE_NAME } from "@/src/lib/database/user-data/user-database";
import type { DatabaseFiles } from "@/src/lib/platform/adapters";
// Metro cannot resolve the Worker URLs in the package's ES module. This build defines a global.
import "../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js";

declare const sqlite3InitModule: (options: { wasmBinary: ArrayBuffer }) => Promise<Sqlite3Static>;

// sqlite-wasm warns that its OPFS storage is unavailable, which the preview does not use.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

function fetchAsset(assetId: number): Promise<Response> {
  return fetch(Asset.fromModule(assetId).uri);
}

const loadSqlite = once(async () =>
  sqlite3InitModule({ wasmBinary: await (await fetchAsset(wasmAsset)).arrayBuffer() }),
);

/** The browser's Cache Storage stands in for the document directory. */
function openDirectory(): Promise<Cache> {
  return caches.open("documents");
}

async function readFile(fileName: string): Promise<Response> {
  return (await (await openDirectory()).match(`/${fileName}`)) ?? new Response();
}

async function deleteFile(fileName: string): Promise<void> {
  await (await openDirectory()).delete(`/${fileName}`);
}

async function openWasmDatabase(fileName: string): Promise<Database> {
  const sqlite = await loadSqlite();
  // JsStorageDb keeps its pages in localStorage, so user data survives a reload.
  if (fileName === USER_DATABASE_FILE_NAME) return new sqlite.oo1.JsStorageDb("local");
  return deserializeDatabase(
    sqlite,
    new Uint8Array(await (await readFile(fileName)).arrayBuffer()),
  );
}

export const previewFiles: DatabaseFiles = {
  bundledDataVersion: dictionaryManifest.dataVersion,
  openDatabase: async (fileName) => createWasmDriver(await openWasmDatabase(fileName)),
  async listFileNames() {
    const requests = await (await openDirectory()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async copyBundledDictionary(fileName) {
    await (await openDirectory()).put(`/${fileName}`, await fetchAsset(dictionaryAsset));
  },
  async moveFile(sourceFileName, targetFileName) {
    await (await openDirectory()).put(`/${targetFileName}`, await readFile(sourceFileName));
    await deleteFile(sourceFileName);
  },
  deleteFile,
};
