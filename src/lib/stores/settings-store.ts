import { useCallback } from "react";
import { z } from "zod";
import { create } from "zustand";
import type { KeyValueStorage } from "@/src/lib/platform/adapters";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { createTaskQueue } from "@/src/lib/platform/task-queue";
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "./settings";
import { attemptAction } from "./snackbar-store";
import { readStoredJson } from "./stored-json";

export const SETTINGS_STORAGE_KEY = "settings";
const SETTINGS_FORMAT_VERSION = 1;

const storedFieldsSchema = z.record(z.string(), z.unknown()).catch({});
const enqueueWrite = createTaskQueue();

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

async function readStoredFields(storage: KeyValueStorage): Promise<Record<string, unknown>> {
  return storedFieldsSchema.parse(await readStoredJson(storage, SETTINGS_STORAGE_KEY));
}

export async function loadSettings(storage: KeyValueStorage): Promise<void> {
  useSettings.setState(settingsSchema.parse(await readStoredFields(storage)));
}

/**
 * Stores `changes`, then applies them, so the screen never shows a value that is not stored.
 * The other stored fields stay as they are, including those that this version does not know.
 */
export function saveSettings(storage: KeyValueStorage, changes: Partial<Settings>): Promise<void> {
  return enqueueWrite(async () => {
    const storedFields = await readStoredFields(storage);
    const fields = { formatVersion: SETTINGS_FORMAT_VERSION, ...storedFields, ...changes };
    await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(fields));
    useSettings.setState(settingsSchema.parse(fields));
  });
}

/** Returns a function that saves settings, reports a failure, and resolves to whether it succeeded. */
export function useChangeSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { storage } = useAdapters();
  return useCallback(
    (changes) =>
      attemptAction("Couldn’t save your settings.", () => saveSettings(storage, changes)),
    [storage],
  );
}
