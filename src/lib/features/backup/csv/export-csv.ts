import Papa from "papaparse";
import type { DictionaryRepo } from "@/src/lib/database/dictionary/dictionary-repo";
import type { Entry, Root } from "@/src/lib/database/entry";
import { attachEntries, type Repositories } from "@/src/lib/database/repositories";
import { PART_OF_SPEECH_LABELS } from "@/src/lib/esperanto/part-of-speech";
import { createFileName } from "@/src/lib/features/backup/file-name";
import type { TextFile } from "@/src/lib/platform/adapters";
import { CSV_FIELDS, FIELD_TITLES, FORMULA_START, joinGlosses, type CsvField } from "./csv-cells";

async function loadLinkedRoots(
  dictionaryRepo: DictionaryRepo,
  entries: readonly Entry[],
): Promise<Map<number | null, Root | undefined>> {
  const rootIds = [...new Set(entries.flatMap(({ rootId }) => rootId ?? []))];
  const rootById = new Map<number | null, Root | undefined>();
  for (const root of await dictionaryRepo.getRoots(rootIds)) rootById.set(root.id, root);
  // The list has a retired root under the id of its replacement.
  for (const rootId of rootIds.filter((id) => !rootById.has(id))) {
    rootById.set(rootId, (await dictionaryRepo.getRoots([rootId]))[0]);
  }
  return rootById;
}

async function createCsvFile(
  dictionaryRepo: DictionaryRepo,
  entries: readonly Entry[],
  name: string,
): Promise<TextFile> {
  const rootById = await loadLinkedRoots(dictionaryRepo, entries);
  const rows = entries.map((entry): Record<CsvField, string> => ({
    eo: entry.eo,
    en: joinGlosses(entry.en),
    pos: PART_OF_SPEECH_LABELS[entry.pos].name,
    root: rootById.get(entry.rootId)?.text ?? "",
    note: entry.isCustom ? (entry.note ?? "") : "",
  }));
  const table = Papa.unparse([FIELD_TITLES, ...rows], {
    columns: [...CSV_FIELDS],
    header: false,
    escapeFormulae: FORMULA_START,
  });
  // Without the byte order mark, Excel reads the file in a legacy encoding.
  return { name, mimeType: "text/csv", text: `${Papa.BYTE_ORDER_MARK}${table}\r\n` };
}

export async function exportCustomEntries(
  { dictionaryRepo, userDataRepo }: Repositories,
  now: Date,
): Promise<TextFile> {
  const entries = await userDataRepo.listCustomEntries();
  return createCsvFile(dictionaryRepo, entries, createFileName("custom-entries", "csv", now));
}

export async function exportFavorites(repositories: Repositories, now: Date): Promise<TextFile> {
  const { dictionaryRepo, userDataRepo } = repositories;
  const favorites = await attachEntries(repositories, await userDataRepo.listFavorites());
  const entries = favorites.map(({ entry }) => entry);
  return createCsvFile(dictionaryRepo, entries, createFileName("favorites", "csv", now));
}
