import type { KeyValueStorage } from "@/src/lib/platform/adapters";

/** Resolves to null when `key` is missing or holds no valid JSON. Rejects when the read fails. */
export async function readStoredJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  const text = await storage.getItem(key);
  try {
    return JSON.parse(text ?? "null");
  } catch {
    return null;
  }
}
