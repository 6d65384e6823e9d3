import { subMinutes } from "date-fns/subMinutes";
import { toCustomEntryRef } from "@/src/lib/database/entry";
import { SETTINGS_STORAGE_KEY } from "@/src/lib/stores/settings-store";
import { getEntryRef } from "@/test/fixtures/dictionary-source";
import { createTestDevice } from "./test-device";
import { createCustomEntryRecord } from "./test-repositories";

/**
 * Creates a device that already holds user data. `favorites` and `history` are newest first, and
 * each item is a headword, or an object with `headword` and the stored fields to override.
 */
export async function createSeededDevice(seed) {
  const { customEntries = [], favorites = [], history = [], settings, faults } = seed;
  const device = await createTestDevice();
  const records = customEntries.map(createCustomEntryRecord);

  function resolveItem(item) {
    const { headword, ...fields } = typeof item === "string" ? { headword: item } : item;
    if (fields.entryRef) return fields;
    const record = records.find(({ eo }) => eo === headword);
    return { entryRef: record ? toCustomEntryRef(record.id) : getEntryRef(headword), ...fields };
  }

  const getItemTime = (index) => subMinutes(new Date(), index + 1).toISOString();
  await device.userDataRepo.saveCustomEntries(records);
  await device.userDataRepo.saveFavorites(
    favorites.map((item, index) => ({
      addedAt: getItemTime(index),
      schedule: null,
      ...resolveItem(item),
    })),
  );
  await device.userDataRepo.saveHistoryItems(
    history.map((item, index) => ({
      id: `history-item-${index}`,
      query: "",
      viewedAt: getItemTime(index),
      ...resolveItem(item),
    })),
  );
  if (settings) device.storedItems.set(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
  Object.assign(device.faults, faults);
  return device;
}

/** Blocks every SQL statement until the returned function is called. */
export function suspendReads({ faults }) {
  let resumeReads;
  faults.pendingRead = new Promise((resolve) => (resumeReads = resolve));
  return resumeReads;
}
