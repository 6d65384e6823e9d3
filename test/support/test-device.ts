import { createWasmDriver, deserializeDatabase } from "@/scripts/sqlite/wasm-driver";
import { createUserDataRepo } from "@/src/lib/database/user-data/user-data-repo";
import {
  openUserDatabase,
  USER_DATABASE_FILE_NAME,
} from "@/src/lib/database/user-data/user-database";
import { sqlite } from "./sqlite";
import { getFixtureDictionary } from "./test-repositories";

function throwIfSet(fault) {
  if (fault) throw new Error(typeof fault === "string" ? fault : "Injected fault");
}

function injectDriverFaults(driver, faults) {
  return {
    ...driver,
    async executeScript(sql) {
      if (sql === "COMMIT") throwIfSet(faults.write);
      return driver.executeScript(sql);
    },
    prepareStatement(sql) {
      const statement = driver.prepareStatement(sql);
      return {
        ...statement,
        async run(parameters) {
          await faults.pendingRead;
          throwIfSet(faults.read);
          return statement.run(parameters);
        },
      };
    },
  };
}

function createMemoryFiles(dictionary, userDatabase, faults) {
  const bytesByFileName = new Map();
  return {
    bundledDataVersion: dictionary.dataVersion,
    async openDatabase(fileName) {
      if (fileName === USER_DATABASE_FILE_NAME) {
        throwIfSet(faults.userDatabaseOpen);
        // The database stays open, so that it survives a restart of the app.
        return injectDriverFaults(
          { ...createWasmDriver(userDatabase), close: async () => {} },
          faults,
        );
      }
      throwIfSet(faults.dictionaryOpen);
      const database = deserializeDatabase(
        sqlite,
        bytesByFileName.get(fileName) ?? new Uint8Array(),
      );
      return injectDriverFaults(createWasmDriver(database), faults);
    },
    listFileNames: async () => [...bytesByFileName.keys()],
    copyBundledDictionary: async (fileName) => bytesByFileName.set(fileName, dictionary.bytes),
    async moveFile(sourceFileName, targetFileName) {
      bytesByFileName.set(targetFileName, bytesByFileName.get(sourceFileName));
      bytesByFileName.delete(sourceFileName);
    },
    deleteFile: async (fileName) => bytesByFileName.delete(fileName),
  };
}

/** In-memory adapters, with direct access to what they store. */
export async function createTestDevice() {
  /** While a flag is true or an error message, that operation throws. */
  const faults = {
    dictionaryOpen: false,
    userDatabaseOpen: false,
    read: false,
    write: false,
    storageRead: false,
    storageWrite: false,
    /** A promise that every statement waits for. */
    pendingRead: null,
  };
  const userDatabase = new sqlite.oo1.DB();
  const storedItems = new Map();
  const adapters = {
    files: createMemoryFiles(await getFixtureDictionary(), userDatabase, faults),
    storage: {
      async getItem(key) {
        throwIfSet(faults.storageRead);
        return storedItems.get(key) ?? null;
      },
      async setItem(key, value) {
        throwIfSet(faults.storageWrite);
        storedItems.set(key, value);
      },
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      takeIncomingText: jest.fn(() => ""),
      readClipboard: jest.fn(async () => ""),
      writeClipboard: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
    },
    triggerHaptic: jest.fn(),
    applyNativeTheme: jest.fn(),
  };
  const userDataRepo = createUserDataRepo(await openUserDatabase(adapters.files));
  return { adapters, faults, storedItems, userDatabase, userDataRepo };
}
