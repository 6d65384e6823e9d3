import { join } from "node:path";
import { z } from "zod";
import { hasOnlyEsperantoLetters } from "@/src/lib/esperanto/alphabet";
import { MAX_ROOT_LENGTH, splitStem, type RootTable } from "@/src/lib/esperanto/stem-splitter";
import { idSchema } from "./source-entries";
import { indexByColumn, readTsv, RowError } from "./tsv";

export interface SourceRoot {
  id: number;
  root: string;
  weight: number;
  /** Replaces the meaning that the root's base word gives, unless empty. */
  meaning: string;
  /** Set on a retired root. */
  replacementRootId: number | null;
}

const lowercaseWordSchema = z
  .string()
  .lowercase()
  .refine(hasOnlyEsperantoLetters, "expected Esperanto letters");

const rootRowSchema = z.object({
  id: idSchema,
  root: lowercaseWordSchema.min(2).max(MAX_ROOT_LENGTH),
  weight: z.coerce.number().int().positive(),
  meaning: z.string(),
  replacementRootId: z
    .literal("")
    .transform(() => null)
    .or(idSchema),
});

const exceptionRowSchema = z.object({
  stem: lowercaseWordSchema,
  segmentation: z.string().transform((text) => text.split("'")),
});

export function readSourceRoots(dataDirectory: string): SourceRoot[] {
  const rows = readTsv(join(dataDirectory, "roots.tsv"), rootRowSchema);
  const rowById = indexByColumn(rows, "id");
  for (const row of indexByColumn(rows, "root").values()) {
    const { replacementRootId } = row;
    if (replacementRootId !== null && rowById.get(replacementRootId)?.replacementRootId !== null) {
      throw new RowError(row, `replacementRootId ${replacementRootId} names no active root`);
    }
  }
  return rows;
}

export function createRootTable(
  roots: readonly SourceRoot[],
  exceptionByStem: RootTable["exceptionByStem"],
): RootTable {
  const activeRoots = roots.filter(({ replacementRootId }) => replacementRootId === null);
  return {
    weightByRoot: new Map(activeRoots.map(({ root, weight }) => [root, weight])),
    exceptionByStem,
  };
}

export function readExceptions(
  dataDirectory: string,
  roots: readonly SourceRoot[],
): RootTable["exceptionByStem"] {
  const rows = readTsv(join(dataDirectory, "segmentation-exceptions.tsv"), exceptionRowSchema);
  const exceptionByStem = new Map(rows.map(({ stem, segmentation }) => [stem, segmentation]));
  const rootTable = createRootTable(roots, exceptionByStem);
  for (const row of indexByColumn(rows, "stem").values()) {
    if (row.segmentation.join("") !== row.stem) {
      throw new RowError(row, `segmentation does not spell "${row.stem}"`);
    }
    if (!splitStem(row.stem, rootTable)) {
      throw new RowError(row, "segmentation is no valid sequence of known roots and affixes");
    }
  }
  return exceptionByStem;
}
