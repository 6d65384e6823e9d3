import { join } from "node:path";
import { z } from "zod";
import { GLOSS_SEPARATOR } from "@/src/lib/database/dictionary/dictionary-schema";
import { removeInfinitiveMarker } from "@/src/lib/database/search-index/terms";
import { TRANSITIVITIES, type Transitivity } from "@/src/lib/esperanto/conjugation";
import { cleanText } from "@/src/lib/esperanto/normalization";
import { indexByColumn, readTsv, RowError, type Located } from "./tsv";

export interface SourceEntry {
  id: number;
  headword: string;
  glosses: string[];
  /** The number of leading glosses that the core vocabulary lists as main senses. */
  mainSenseCount?: number;
  transitivity?: Transitivity;
}

type EntryById = Map<number, Located<SourceEntry>>;

export const idSchema = z
  .string()
  .regex(/^[1-9]\d*$/, "expected a positive integer")
  .transform(Number);
const headwordSchema = z
  .string()
  .regex(/\p{L}/u, "expected at least one letter")
  .refine(
    (headword) => headword === cleanText(headword),
    "expected NFC, single inner spaces and no invisible characters",
  );
const glossListSchema = z
  .string()
  .transform((text) => text.split(GLOSS_SEPARATOR))
  .refine((glosses) => glosses.every((gloss) => gloss.trim() !== ""), "a gloss is empty");
const emptyCellSchema = z.literal("");

const entryRowSchema = z.object({
  id: idSchema,
  headword: headwordSchema,
  glosses: glossListSchema,
});

const correctionRowSchema = z.object({
  id: idSchema,
  headword: emptyCellSchema.or(headwordSchema),
  glosses: emptyCellSchema.or(glossListSchema),
  reason: z.string().min(1),
});

const coreVocabularyRowSchema = z.object({
  id: idSchema,
  headword: headwordSchema,
  mainSenses: glossListSchema,
  transitivity: emptyCellSchema.or(z.enum(TRANSITIVITIES)),
});

/** A correction replaces an entry. One with an empty headword and no glosses withdraws it. */
function applyCorrections(entryById: EntryById, filePath: string): void {
  for (const row of indexByColumn(readTsv(filePath, correctionRowSchema), "id").values()) {
    const { id, headword, glosses, location } = row;
    if (!entryById.has(id)) throw new RowError(row, `no entry has id ${id}`);
    if (headword !== "" && glosses !== "") entryById.set(id, { id, headword, glosses, location });
    else if (headword === glosses) entryById.delete(id);
    else throw new RowError(row, "headword and glosses must both be set or both be empty");
  }
}

function applyCoreVocabulary(entryById: EntryById, filePath: string): void {
  for (const row of indexByColumn(readTsv(filePath, coreVocabularyRowSchema), "id").values()) {
    const entry = entryById.get(row.id);
    if (entry?.headword !== row.headword) {
      throw new RowError(row, `no entry has id ${row.id} and headword "${row.headword}"`);
    }
    const mainSenses = new Set(row.mainSenses.map(removeInfinitiveMarker));
    const otherSenses = entry.glosses.filter(
      (gloss) => !mainSenses.has(removeInfinitiveMarker(gloss)),
    );
    entry.glosses = [...row.mainSenses, ...otherSenses];
    entry.mainSenseCount = row.mainSenses.length;
    if (row.transitivity !== "") entry.transitivity = row.transitivity;
  }
}

/** Reads ESPDIC and the additions, with the corrections and the core vocabulary applied. */
export function readSourceEntries(dataDirectory: string): SourceEntry[] {
  const rows = ["espdic.tsv", "additions.tsv"].flatMap((fileName) =>
    readTsv(join(dataDirectory, fileName), entryRowSchema),
  );
  const entryById: EntryById = indexByColumn(rows, "id");
  applyCorrections(entryById, join(dataDirectory, "corrections.tsv"));
  applyCoreVocabulary(entryById, join(dataDirectory, "core-vocabulary.tsv"));
  return [...indexByColumn(entryById.values(), "headword").values()];
}
