import { join } from "node:path";
import { z } from "zod";
import { listGlossSpellings } from "@/src/lib/database/search-index/terms";
import type { SourceEntry } from "./source-entries";
import { indexByColumn, readTsv, RowError } from "./tsv";

const rowSchema = z.object({ english: z.string(), headword: z.string() });

/** Maps each English word of first-translations.tsv to the id of the entry that ranks first. */
export function readFirstTranslations(
  dataDirectory: string,
  entries: readonly SourceEntry[],
): Map<string, number> {
  const entryByHeadword = new Map(entries.map((entry) => [entry.headword, entry]));
  const rows = readTsv(join(dataDirectory, "first-translations.tsv"), rowSchema);
  const entryIdByEnglish = new Map<string, number>();
  for (const row of indexByColumn(rows, "english").values()) {
    const entry = entryByHeadword.get(row.headword);
    if (!entry?.glosses.flatMap(listGlossSpellings).includes(row.english)) {
      throw new RowError(row, `no entry has headword "${row.headword}" and gloss "${row.english}"`);
    }
    entryIdByEnglish.set(row.english, entry.id);
  }
  return entryIdByEnglish;
}
