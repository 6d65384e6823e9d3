import type { DatabaseFiles } from "@/src/lib/platform/adapters";
import { openDictionary } from "./dictionary/dictionary-connection";
import { createDictionaryRepo } from "./dictionary/dictionary-repo";
import type { Repositories } from "./repositories";
import { isStorageFullError } from "./storage-errors";
import { createUserDataRepo } from "./user-data/user-data-repo";
import { NewerUserDatabaseError, openUserDatabase } from "./user-data/user-database";

export type StartupFailure = "dictionary" | "userDataUnreadable" | "userDataNewer" | "storageFull";

export class StartupError extends Error {
  readonly failure: StartupFailure;

  constructor(failure: StartupFailure, cause: unknown) {
    super(`Startup failed (${failure}): ${String(cause)}`, { cause });
    this.failure = failure;
  }
}

export interface Databases extends Repositories {
  /** Checks the dictionary copy and replaces it if it is corrupt. Call after the first screen. */
  verifyDictionary(): Promise<void>;
  close(): Promise<void>;
}

interface StartupOptions {
  files: DatabaseFiles;
  /** The `dataVersion` that an earlier launch extracted. */
  extractedDataVersion: number;
  /** Called when the dictionary becomes unusable after startup. */
  onDictionaryFailure(error: StartupError): void;
}

function classifyUserDatabaseError(error: unknown): StartupFailure {
  if (error instanceof NewerUserDatabaseError) return "userDataNewer";
  return isStorageFullError(error) ? "storageFull" : "userDataUnreadable";
}

/** Opens both databases. Rejects with a `StartupError`, and then leaves no connection open. */
export async function openDatabases(options: StartupOptions): Promise<Databases> {
  const dictionary = await openDictionary({
    files: options.files,
    extractedDataVersion: options.extractedDataVersion,
    onRecoveryFailure: (error) =>
      options.onDictionaryFailure(new StartupError("dictionary", error)),
  }).catch((error: unknown) => {
    throw new StartupError("dictionary", error);
  });

  const userDatabase = await openUserDatabase(options.files).catch(async (error: unknown) => {
    await dictionary.close();
    throw new StartupError(classifyUserDatabaseError(error), error);
  });

  return {
    dictionaryRepo: createDictionaryRepo(dictionary),
    userDataRepo: createUserDataRepo(userDatabase),
    verifyDictionary: () => dictionary.verifyIntegrity(),
    async close() {
      await Promise.all([dictionary.close(), userDatabase.close()]);
    },
  };
}
