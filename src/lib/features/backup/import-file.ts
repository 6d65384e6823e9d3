import type { Repositories } from "@/src/lib/database/repositories";
import type { ReportProgress } from "@/src/lib/database/user-data/batches";
import type { UserData } from "@/src/lib/database/user-data/user-data-queries";
import type { PickedFile } from "@/src/lib/platform/adapters";
import { readWordList, type WordList } from "./csv/csv-entries";
import { planCsvImport, type CsvImportPlan } from "./csv/plan-csv-import";
import { FileRefusalError } from "./file-refusal";
import { BYTES_PER_MEGABYTE, MAX_BACKUP_MEGABYTES, MAX_CSV_MEGABYTES } from "./limits";
import { planRestore, type RestorePlan } from "./restore/plan-restore";
import { readBackup, type Backup } from "./restore/read-backup";

/** The content of a picked file, and what importing it would change. */
export type PreparedImport =
  | { kind: "backup"; backup: Backup; plan: RestorePlan }
  | { kind: "csv"; wordList: WordList; plan: CsvImportPlan };

/** Some file managers append a counter to a copy: "backup.json (1)". */
const JSON_FILE_NAME = /\.json[^.]*$/i;

function assertFileSize(name: string, byteCount: number): void {
  const maxMegabytes = JSON_FILE_NAME.test(name) ? MAX_BACKUP_MEGABYTES : MAX_CSV_MEGABYTES;
  if (byteCount <= maxMegabytes * BYTES_PER_MEGABYTE) return;
  throw new FileRefusalError(
    "This file is too large",
    `Vortero reads word lists of up to ${MAX_CSV_MEGABYTES} MB and .json backups of up to ${MAX_BACKUP_MEGABYTES} MB. Split a long list into smaller files.`,
  );
}

function createEncodingError(): FileRefusalError {
  return new FileRefusalError(
    "This file isn’t UTF-8 text",
    "In Excel, choose Save As, then “CSV UTF-8”. In other apps, export as CSV with the encoding UTF-8. That keeps letters such as ĉ and ŭ intact.",
  );
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingError();
  }
}

/** Reads a backup or a CSV file and stores nothing. Rejects with a `FileRefusalError`. */
export async function prepareImport(
  { dictionaryRepo, userDataRepo }: Repositories,
  file: PickedFile,
  reportProgress?: ReportProgress,
): Promise<PreparedImport> {
  assertFileSize(file.name, file.byteCount);
  const bytes = await file.readBytes();
  // A cloud provider can report a size of 0.
  assertFileSize(file.name, bytes.length);
  const text = decodeText(bytes);
  // Esperanto in UTF-16 without a byte order mark is valid UTF-8, with NUL between the letters.
  if (text.includes("\0")) throw createEncodingError();

  if (JSON_FILE_NAME.test(file.name) || /^\s*\{/.test(text)) {
    const backup = await readBackup(dictionaryRepo, text, reportProgress);
    return { kind: "backup", backup, plan: planRestore(await userDataRepo.readUserData(), backup) };
  }
  const wordList = await readWordList(dictionaryRepo, text, reportProgress);
  const plan = planCsvImport(await userDataRepo.readUserData(), wordList.entries, new Date());
  return { kind: "csv", wordList, plan };
}

/**
 * Stores `prepared` in one transaction, and resolves to the items that it wrote. It plans again,
 * because the stored data may have changed since the preview. Settings are not in the database.
 */
export async function commitImport(
  { userDataRepo }: Repositories,
  prepared: PreparedImport,
  reportProgress?: ReportProgress,
): Promise<UserData> {
  const { changes } = await userDataRepo.mergeUserData(
    (storedData) =>
      prepared.kind === "backup"
        ? planRestore(storedData, prepared.backup)
        : planCsvImport(storedData, prepared.wordList.entries, new Date()),
    reportProgress,
  );
  return changes;
}
