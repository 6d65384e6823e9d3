import type { z } from "zod";
import type { DictionaryRepo } from "@/src/lib/database/dictionary/dictionary-repo";
import type { CustomEntryRecord } from "@/src/lib/database/entry";
import { processInBatches, type ReportProgress } from "@/src/lib/database/user-data/batches";
import type { UserData } from "@/src/lib/database/user-data/user-data-queries";
import { attachMorphemes } from "@/src/lib/features/backup/attach-morphemes";
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  backupHeaderSchema,
  backupSchema,
  type BackupJson,
  type Preferences,
} from "@/src/lib/features/backup/backup-schema";
import { FileRefusalError } from "@/src/lib/features/backup/file-refusal";

export interface Backup extends UserData {
  createdAt: string;
  settings: Preferences;
}

const ITEM_LABELS: Record<string, string> = {
  customEntries: "custom entry",
  favorites: "favorite",
  history: "history item",
};

/** Returns, for example, "Vortero can’t read favorite 3 (schedule.stability)." */
function describeIssue({ path, code, message }: z.core.$ZodIssue): string {
  const [field, index, ...itemPath] = path;
  const subject =
    typeof index === "number" ? `${ITEM_LABELS[String(field)]} ${index + 1}` : `“${String(field)}”`;
  const itemField = itemPath.length > 0 ? ` (${itemPath.join(".")})` : "";
  return `Vortero can’t read ${subject}${itemField}.${code === "custom" ? ` ${message}` : ""}`;
}

/** An object that names the format is a damaged backup. Any other text is no backup. */
function createInvalidFileError(text: string, cause: string): FileRefusalError {
  return text.trimStart().startsWith("{") && text.includes(`"${BACKUP_FORMAT}"`)
    ? new FileRefusalError("This backup is damaged", `${cause} Try another copy of the file.`)
    : new FileRefusalError(
        "This isn’t a Vortero backup",
        "Choose a file made with “Back up or export”, or a word list saved as CSV.",
      );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createInvalidFileError(text, "It was cut short or changed after it was made.");
  }
}

function parseBackup(text: string): BackupJson {
  const json = parseJson(text);
  const header = backupHeaderSchema.safeParse(json);
  if (header.success && header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new FileRefusalError(
      "This backup is from a newer version",
      "Update Vortero, then choose the file again.",
    );
  }
  const result = backupSchema.safeParse(json);
  if (result.success) return result.data;
  const [firstIssue] = result.error.issues;
  throw createInvalidFileError(text, firstIssue ? describeIssue(firstIssue) : "");
}

/** Validates `text` and tokenizes its custom entries. Rejects with a `FileRefusalError`. */
export async function readBackup(
  dictionaryRepo: DictionaryRepo,
  text: string,
  reportProgress?: ReportProgress,
): Promise<Backup> {
  const backup = parseBackup(text);
  const customEntries: CustomEntryRecord[] = [];
  await processInBatches(
    backup.customEntries,
    async (entries) => {
      customEntries.push(...(await attachMorphemes(dictionaryRepo, entries)));
    },
    reportProgress,
  );
  return { ...backup, customEntries };
}
