import uuid from "react-native-uuid";
import { getDuplicateKey } from "@/src/lib/database/user-data/custom-entry-queries";
import type { UserData } from "@/src/lib/database/user-data/user-data-queries";
import type { CsvEntry } from "./csv-entries";

export interface CsvImportPlan {
  changes: UserData;
  newEntries: CsvEntry[];
  /** `earlierLine` is unset when `entry` repeats a stored entry rather than an earlier row. */
  duplicates: { entry: CsvEntry; earlierLine: number | undefined }[];
}

/** Plans to add each entry whose headword and part of speech are new. Stored entries never change. */
export function planCsvImport(
  storedData: UserData,
  entries: readonly CsvEntry[],
  now: Date,
): CsvImportPlan {
  const storedKeys = new Set(storedData.customEntries.map(getDuplicateKey));
  const newEntryByKey = new Map<string, CsvEntry>();
  const duplicates: CsvImportPlan["duplicates"] = [];
  for (const entry of entries) {
    const key = getDuplicateKey(entry);
    const earlierLine = newEntryByKey.get(key)?.row.firstLine;
    if (storedKeys.has(key) || earlierLine !== undefined) duplicates.push({ entry, earlierLine });
    else newEntryByKey.set(key, entry);
  }

  const newEntries = [...newEntryByKey.values()];
  const times = { createdAt: now.toISOString(), updatedAt: now.toISOString() };
  const customEntries = newEntries.map((entry) => ({ ...entry, ...times, id: uuid.v4() }));
  return { changes: { customEntries, favorites: [], history: [] }, newEntries, duplicates };
}
