import type { SqlExecutor } from "@/src/lib/database/sql-connection";
import { getPrefixCondition, selectTuples } from "@/src/lib/database/sql-statements";
import { LANGUAGE_CONDITIONS, type Language } from "./schema";
import type { Term } from "./terms";

export interface ExactHit extends Term {
  key: string;
  language: Language;
  /** Lower is better. Comparable within one database. */
  rank: number;
}

export type KeysByLanguage = Partial<Record<Language, readonly string[]>>;

type ExactHitTuple = [
  rank: number,
  key: string,
  spelling: string | null,
  entryId: number,
  senseIndex: number | null,
  isVerb: number,
];

function buildLookup(language: Language): string {
  return `
    SELECT term.* FROM json_each($${language}) AS candidate
    CROSS JOIN term ON term.key = candidate.value AND ${LANGUAGE_CONDITIONS[language]}`;
}

const EXACT_HIT_SOURCE = `(${buildLookup("eo")} UNION ALL ${buildLookup("en")})`;

/** Returns the terms of each of `keys`, best rank first. */
export async function findExactHits(
  executor: SqlExecutor,
  keys: KeysByLanguage,
): Promise<ExactHit[]> {
  const tuples = await selectTuples<ExactHitTuple>(
    executor,
    "id, key, spelling, entryId, senseIndex, isVerb",
    EXACT_HIT_SOURCE,
    { $eo: JSON.stringify(keys.eo ?? []), $en: JSON.stringify(keys.en ?? []) },
  );
  return tuples
    .map(([rank, key, spelling, entryId, senseIndex, isVerb]): ExactHit => ({
      rank,
      key,
      spelling: spelling ?? key,
      language: senseIndex === null ? "eo" : "en",
      entryId,
      senseIndex,
      isVerb: isVerb === 1,
    }))
    .sort((first, second) => first.rank - second.rank);
}

export interface KeyRange {
  language: Language;
  prefix: string;
  minLength: number;
  maxLength: number;
}

export async function listKeysInRange(executor: SqlExecutor, range: KeyRange): Promise<string[]> {
  const tuples = await selectTuples<[key: string]>(
    executor,
    "key",
    `(SELECT DISTINCT key FROM term
      WHERE ${getPrefixCondition("key", "$key")}
        AND ${LANGUAGE_CONDITIONS[range.language]}
        AND length(key) BETWEEN $minLength AND $maxLength)`,
    { $key: range.prefix, $minLength: range.minLength, $maxLength: range.maxLength },
  );
  return tuples.flat();
}
