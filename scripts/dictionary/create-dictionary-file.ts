import type { Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import sortBy from "lodash/sortBy";
import { createHash } from "node:crypto";
import { createWasmDriver } from "@/scripts/sqlite/wasm-driver";
import {
  DICTIONARY_SCHEMA,
  GLOSS_SEPARATOR,
} from "@/src/lib/database/dictionary/dictionary-schema";
import { encodeMorphemes } from "@/src/lib/database/morpheme-codec";
import { FTS_TABLES } from "@/src/lib/database/search-index/schema";
import { insertTerms } from "@/src/lib/database/search-index/terms";
import { createSqlConnection, type SqlExecutor } from "@/src/lib/database/sql-connection";
import { insertRows } from "@/src/lib/database/sql-statements";
import { inferTransitivity, isInfinitive } from "@/src/lib/esperanto/conjugation";
import { toSearchKey } from "@/src/lib/esperanto/normalization";
import { analyzeEntries, type AnalyzedEntry } from "./analyzed-entries";
import { createEntryCostFunction, rankTerms } from "./ranking";
import { getRootMeaning } from "./root-meaning";
import type { SourceData } from "./source-data";
import { listWordsOfTheDay } from "./word-of-the-day";

export interface DictionaryFile {
  bytes: Uint8Array;
  dataVersion: number;
}

function insertEntries(
  executor: SqlExecutor,
  source: SourceData,
  rankedEntries: readonly AnalyzedEntry[],
): Promise<void> {
  const rootIdByText = new Map(source.roots.map(({ id, root }) => [root, id]));
  const rows = rankedEntries.map((entry, rank) => {
    const isVerb = isInfinitive(entry.headword, entry.pos);
    return {
      id: entry.id,
      eo: entry.headword,
      eoNorm: toSearchKey(entry.headword),
      en: entry.glosses.join(GLOSS_SEPARATOR),
      pos: entry.pos,
      rootId: rootIdByText.get(entry.familyRoots.at(-1) ?? "") ?? null,
      morphemes: encodeMorphemes(entry.morphemes),
      isVerb,
      isCommon: entry.isCommon,
      transitivity: isVerb
        ? (inferTransitivity(entry.morphemes) ?? entry.transitivity ?? null)
        : null,
      rank,
    };
  });
  // SQLite appends faster than it inserts in the middle of a table.
  return insertRows(executor, "entry", sortBy(rows, "id"));
}

async function insertRoots(
  executor: SqlExecutor,
  source: SourceData,
  rankedEntries: readonly AnalyzedEntry[],
): Promise<void> {
  const roots = source.roots.map((root) => ({ ...root, family: [] as AnalyzedEntry[] }));
  const familyByRoot = new Map(roots.map(({ root, family }) => [root, family]));
  for (const entry of rankedEntries) {
    for (const root of new Set(entry.familyRoots)) familyByRoot.get(root)?.push(entry);
  }

  const rootRows = roots.map(({ id, root, weight, meaning, replacementRootId, family }) => ({
    id,
    text: root,
    meaning: meaning || getRootMeaning(root, family),
    weight,
    entryCount: family.length,
    replacementRootId,
  }));
  const memberRows = roots.flatMap(({ id, family }) =>
    family.map((entry) => ({ rootId: id, entryId: entry.id })),
  );
  const exceptionRows = [...source.exceptionByStem].map(([stem, parts]) => ({ stem, parts }));
  await insertRows(executor, "root", rootRows);
  await insertRows(executor, "family_member", memberRows);
  await insertRows(executor, "segmentation_exception", exceptionRows);
}

/** Returns a positive 31-bit hash, because `PRAGMA user_version` is a signed 32-bit integer. */
function deriveDataVersion(bytes: Uint8Array): number {
  return 1 + (createHash("sha256").update(bytes).digest().readUInt32BE() % (2 ** 31 - 1));
}

/** Builds the SQLite file. Equal `source` gives equal bytes. */
export async function createDictionaryFile(
  sqlite: Sqlite3Static,
  source: SourceData,
  reportProgress: (message: string) => void = () => undefined,
): Promise<DictionaryFile> {
  const database = new sqlite.oo1.DB();
  const connection = createSqlConnection(createWasmDriver(database));
  await connection.executeScript(`PRAGMA page_size = 4096; ${DICTIONARY_SCHEMA}`);

  reportProgress(`Tokenizing ${source.entries.length} entries`);
  const entries = analyzeEntries(source);
  const getEntryCost = createEntryCostFunction(entries);
  const rankedEntries = sortBy(entries, getEntryCost);

  reportProgress(`Writing entries and ${source.roots.length} roots`);
  await insertEntries(connection, source, rankedEntries);
  await insertRoots(connection, source, rankedEntries);
  const dayRows = listWordsOfTheDay(entries, source.wordOfTheDayExclusions).map(
    ({ id }, dayIndex) => ({ dayIndex, entryId: id }),
  );
  await insertRows(connection, "word_of_the_day", dayRows);

  reportProgress("Indexing headwords and glosses");
  await insertTerms(connection, rankTerms(entries, getEntryCost, source.firstEntryIdByEnglish));
  for (const table of FTS_TABLES) {
    await connection.executeScript(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
  }
  await connection.executeScript("VACUUM");

  const dataVersion = deriveDataVersion(sqlite.capi.sqlite3_js_db_export(database));
  await connection.executeScript(`PRAGMA user_version = ${dataVersion}`);
  const bytes = sqlite.capi.sqlite3_js_db_export(database);
  await connection.close();
  return { bytes, dataVersion };
}
