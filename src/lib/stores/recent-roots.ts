import { z } from "zod";
import type { KeyValueStorage } from "@/src/lib/platform/adapters";
import { readStoredJson } from "./stored-json";

const STORAGE_KEY = "recentRootIds";
/** As many as fit above the keyboard in the root picker. */
const MAX_RECENT_ROOT_COUNT = 5;

const rootIdsSchema = z.array(z.int()).catch([]);

/** Lists the ids of the last-opened roots, newest first. */
export async function listRecentRootIds(storage: KeyValueStorage): Promise<number[]> {
  return rootIdsSchema.parse(await readStoredJson(storage, STORAGE_KEY));
}

export async function recordRecentRoot(storage: KeyValueStorage, rootId: number): Promise<void> {
  const rootIds = new Set([rootId, ...(await listRecentRootIds(storage))]);
  await storage.setItem(STORAGE_KEY, JSON.stringify([...rootIds].slice(0, MAX_RECENT_ROOT_COUNT)));
}

export function clearRecentRoots(storage: KeyValueStorage): Promise<void> {
  return storage.setItem(STORAGE_KEY, "[]");
}
