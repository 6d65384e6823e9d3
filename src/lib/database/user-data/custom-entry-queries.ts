import {
  toCustomEntryRef,
  type CustomEntry,
  type CustomEntryInput,
  type CustomEntryRecord,
} from "@/src/lib/database/entry";
import { decodeMorphemes, encodeMorphemes } from "@/src/lib/database/morpheme-codec";
import { insertTerms, listTerms } from "@/src/lib/database/search-index/terms";
import type { SqlExecutor } from "@/src/lib/database/sql-connection";
import { insertRows, selectTuples } from "@/src/lib/database/sql-statements";
import { inferTransitivity, isInfinitive } from "@/src/lib/esperanto/conjugation";
import { normalizeSpelling, toSearchKey } from "@/src/lib/esperanto/normalization";
import type { PartOfSpeech } from "@/src/lib/esperanto/part-of-speech";

const COLUMNS =
  "entryId, id, eo, eoNorm, json(en), pos, rootId, note, morphemes, createdAt, updatedAt";

type CustomEntryTuple = [
  entryId: number,
  id: string,
  eo: string,
  eoNorm: string,
  en: string[],
  pos: PartOfSpeech,
  rootId: number | null,
  note: string | null,
  morphemes: string,
  createdAt: string,
  updatedAt: string,
];

/** Two custom entries are duplicates when this key, their headword and part of speech, is equal. */
export function getDuplicateKey({ eo, pos }: Pick<CustomEntryInput, "eo" | "pos">): string {
  return `${pos}:${normalizeSpelling(eo)}`;
}

function toCustomEntry(tuple: CustomEntryTuple): CustomEntry {
  const [, id, eo, eoNorm, en, pos, rootId, note, encodedMorphemes, createdAt, updatedAt] = tuple;
  const morphemes = decodeMorphemes(eo, encodedMorphemes);
  const isVerb = isInfinitive(eo, pos);
  return {
    isCustom: true,
    id,
    entryRef: toCustomEntryRef(id),
    eo,
    eoNorm,
    en,
    pos,
    rootId,
    note,
    morphemes,
    isVerb,
    transitivity: isVerb ? inferTransitivity(morphemes) : null,
    createdAt,
    updatedAt,
  };
}

/** Returns the entries whose `column` is one of `values`, keyed by their search index `entryId`. */
export async function findCustomEntries(
  executor: SqlExecutor,
  column: "entryId" | "id" | "rootId" | "duplicateKey",
  values: readonly (string | number)[],
): Promise<Map<number, CustomEntry>> {
  const tuples = await selectTuples<CustomEntryTuple>(
    executor,
    COLUMNS,
    `custom_entry WHERE ${column} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)],
  );
  return new Map(tuples.map((tuple) => [tuple[0], toCustomEntry(tuple)]));
}

export async function listCustomEntries(executor: SqlExecutor): Promise<CustomEntry[]> {
  const source = "(SELECT * FROM custom_entry ORDER BY createdAt DESC, eoNorm, id)";
  return (await selectTuples<CustomEntryTuple>(executor, COLUMNS, source)).map(toCustomEntry);
}

/** Deletes the entries with `ids` and their search terms. */
export async function deleteCustomEntries(
  transaction: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  const rows = "FROM custom_entry WHERE id IN (SELECT value FROM json_each(?))";
  const parameters = [JSON.stringify(ids)];
  await transaction.runStatement(
    `DELETE FROM term WHERE entryId IN (SELECT entryId ${rows})`,
    parameters,
  );
  await transaction.runStatement(`DELETE ${rows}`, parameters);
}

/** Inserts `records`, replaces entries with the same ids, and indexes them for search. */
export async function writeCustomEntries(
  transaction: SqlExecutor,
  records: readonly CustomEntryRecord[],
): Promise<void> {
  await deleteCustomEntries(
    transaction,
    records.map(({ id }) => id),
  );
  const sql = "SELECT max(entryId) AS maxEntryId FROM custom_entry";
  const [row] = await transaction.runStatement<{ maxEntryId: number | null }>(sql);
  const firstEntryId = (row?.maxEntryId ?? 0) + 1;

  const rows = records.map((record, index) => ({
    entryId: firstEntryId + index,
    id: record.id,
    eo: record.eo,
    eoNorm: toSearchKey(record.eo),
    en: record.en,
    pos: record.pos,
    rootId: record.rootId,
    note: record.note,
    morphemes: encodeMorphemes(record.morphemes),
    duplicateKey: getDuplicateKey(record),
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
  }));
  await insertRows(transaction, "custom_entry", rows);
  await insertTerms(
    transaction,
    records.flatMap((record, index) => listTerms(firstEntryId + index, record)),
  );
}
