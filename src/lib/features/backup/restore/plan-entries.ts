import { addMilliseconds } from "date-fns/addMilliseconds";
import { max } from "date-fns/max";
import difference from "lodash/difference";
import isEqual from "lodash/isEqual";
import { toCustomEntryRef, type CustomEntryRecord, type EntryRef } from "@/src/lib/database/entry";
import { getDuplicateKey } from "@/src/lib/database/user-data/custom-entry-queries";
import {
  customEntrySchema,
  toFormValues,
} from "@/src/lib/features/custom-entries/custom-entry-schema";

export interface EntryPlan {
  added: CustomEntryRecord[];
  /** Newer versions of stored entries. */
  updated: CustomEntryRecord[];
  /** Stored entries, extended by a backup entry of another id for the same word. */
  combined: CustomEntryRecord[];
  /** Backup entries that are left out, because combining would exceed the limits of an entry. */
  oversized: CustomEntryRecord[];
  /** Maps a backup entry whose id is not stored to the stored entry for the same word. */
  storedRefByBackupRef: Map<EntryRef, EntryRef>;
}

/** Selects the backup entries that replace their stored version: newer, and with a free headword. */
function selectUpdates(
  storedById: ReadonlyMap<string, CustomEntryRecord>,
  newerEntries: readonly CustomEntryRecord[],
): CustomEntryRecord[] {
  const newerIds = new Set(newerEntries.map(({ id }) => id));
  const updateByKey = new Map(newerEntries.map((entry) => [getDuplicateKey(entry), entry]));
  for (const storedEntry of storedById.values()) {
    // An entry whose rename is blocked keeps its headword, which can block another rename.
    let keptEntry = newerIds.has(storedEntry.id) ? undefined : storedEntry;
    while (keptEntry) {
      const key = getDuplicateKey(keptEntry);
      const blockedUpdate = updateByKey.get(key);
      updateByKey.delete(key);
      keptEntry = blockedUpdate && storedById.get(blockedUpdate.id);
    }
  }
  return [...updateByKey.values()];
}

function combineNotes(storedNote: string | null, backupNote: string | null): string | null {
  if (backupNote === null || storedNote?.includes(backupNote)) return storedNote;
  if (storedNote === null || backupNote.includes(storedNote)) return backupNote;
  return `${storedNote}\n\n${backupNote}`;
}

/** Returns null when `backupEntry` holds nothing that `storedEntry` lacks. */
function combineEntries(
  storedEntry: CustomEntryRecord,
  backupEntry: CustomEntryRecord,
): CustomEntryRecord | null {
  const entry = {
    ...storedEntry,
    en: [...storedEntry.en, ...difference(backupEntry.en, storedEntry.en)],
    note: combineNotes(storedEntry.note, backupEntry.note),
    rootId: storedEntry.rootId ?? backupEntry.rootId,
  };
  if (isEqual(entry, storedEntry)) return null;
  // The result is newer than both sources, so it replaces either one in a later restore.
  const updateTime = addMilliseconds(max([storedEntry.updatedAt, backupEntry.updatedAt]), 1);
  return { ...entry, updatedAt: updateTime.toISOString() };
}

/** Within each list, ids and duplicate keys must be unique. */
export function planEntries(
  storedEntries: readonly CustomEntryRecord[],
  backupEntries: readonly CustomEntryRecord[],
): EntryPlan {
  const storedById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  const candidates = backupEntries.filter(({ id, updatedAt }) => {
    const storedVersion = storedById.get(id);
    return !storedVersion || updatedAt > storedVersion.updatedAt;
  });
  const updated = selectUpdates(
    storedById,
    candidates.filter(({ id }) => storedById.has(id)),
  );
  const updatedIds = new Set(updated.map(({ id }) => id));
  const keptEntries = storedEntries.filter(({ id }) => !updatedIds.has(id));
  const keptByKey = new Map(keptEntries.map((entry) => [getDuplicateKey(entry), entry]));

  const plan: EntryPlan = {
    added: [],
    updated,
    combined: [],
    oversized: [],
    storedRefByBackupRef: new Map(),
  };
  for (const entry of candidates.filter(({ id }) => !updatedIds.has(id))) {
    const duplicate = keptByKey.get(getDuplicateKey(entry));
    if (!duplicate) {
      plan.added.push(entry);
      continue;
    }
    if (!storedById.has(entry.id)) {
      plan.storedRefByBackupRef.set(toCustomEntryRef(entry.id), toCustomEntryRef(duplicate.id));
    }
    const combinedEntry = combineEntries(duplicate, entry);
    if (!combinedEntry) continue;
    const isWithinLimits = customEntrySchema.safeParse(toFormValues(combinedEntry)).success;
    if (isWithinLimits) plan.combined.push(combinedEntry);
    else plan.oversized.push(entry);
  }
  return plan;
}
