import type { UserDataRepo } from "@/src/lib/database/user-data/user-data-repo";
import type { TextFile } from "@/src/lib/platform/adapters";
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  preferencesSchema,
  type BackupJson,
  type Preferences,
} from "./backup-schema";
import { createFileName } from "./file-name";
import { FileRefusalError } from "./file-refusal";
import { BYTES_PER_MEGABYTE, MAX_BACKUP_MEGABYTES } from "./limits";

/** Rejects with a `FileRefusalError` instead of writing a file that restore would refuse. */
export async function createBackupFile(
  userDataRepo: UserDataRepo,
  settings: Preferences,
  now: Date,
): Promise<TextFile> {
  const { customEntries, favorites, history } = await userDataRepo.readUserData();
  const backup: BackupJson = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: now.toISOString(),
    settings: preferencesSchema.parse(settings),
    customEntries: customEntries.map((entry) => {
      const { id, eo, en, pos, rootId, note, createdAt, updatedAt } = entry;
      return { id, eo, en, pos, rootId, note, createdAt, updatedAt };
    }),
    favorites,
    history,
  };
  const text = JSON.stringify(backup);
  if (new TextEncoder().encode(text).length > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new FileRefusalError(
      "Too much for one backup",
      `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB. Export your custom entries and favorites as CSV instead.`,
    );
  }
  return { name: createFileName("backup", "json", now), mimeType: "application/json", text };
}
