import { toCustomEntryRef } from "@/src/lib/database/entry";
import { openDatabases } from "@/src/lib/database/startup";
import { getEntryRef } from "@/test/fixtures/dictionary-source";
import { searchHeadwords } from "@/test/support/test-dictionary";
import { createCustomEntryRecord } from "@/test/support/test-repositories";

export const SAVED_RECORD = createCustomEntryRecord();
export const SAVE_TIME = new Date("2026-01-01T12:00:00.000Z");

export function createFavorite(entryRef) {
  return { entryRef, addedAt: SAVE_TIME.toISOString(), schedule: null };
}

/** Opens the databases as an ordinary launch does, unless `options` says otherwise. */
export function launchDatabases(files, options) {
  return openDatabases({
    files,
    extractedDataVersion: files.bundledDataVersion,
    onDictionaryFailure: jest.fn(),
    ...options,
  });
}

export async function readUserData(databases) {
  return {
    ...(await databases.userDataRepo.readUserData()),
    indexedHeadwords: await searchHeadwords(databases, "mem"),
  };
}

/** Runs a first launch that saves data of every kind. Returns the result of `readUserData`. */
export async function installWithUserData(files) {
  const databases = await launchDatabases(files, { extractedDataVersion: 0 });
  await databases.userDataRepo.saveCustomEntries([SAVED_RECORD]);
  for (const entryRef of [getEntryRef("hundo"), toCustomEntryRef(SAVED_RECORD.id)]) {
    await databases.userDataRepo.saveFavorites([createFavorite(entryRef)]);
    await databases.userDataRepo.recordView(entryRef, "", SAVE_TIME);
  }
  const userData = await readUserData(databases);
  await databases.close();
  return userData;
}
