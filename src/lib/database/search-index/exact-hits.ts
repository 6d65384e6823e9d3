import { selectTuples, type SqlExecutor } from "@/src/lib/database/sql-connection";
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

/** An SQL expression that sorts after every text that starts with the parameter `$key`. */
export const KEY_PREFIX_UPPER_BOUND = "$key || char(0x10FFFF)";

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
      WHERE key >= $key AND key < ${KEY_PREFIX_UPPER_BOUND}
        AND ${LANGUAGE_CONDITIONS[range.language]}
        AND length(key) BETWEEN $minLength AND $maxLength)`,
    { $key: range.prefix, $minLength: range.minLength, $maxLength: range.maxLength },
  );
  return tuples.flat();
}

/** Returns the length of the longest prefix of `key` that starts a key of `language`. */
export async function getIndexedPrefixLength(
  executor: SqlExecutor,
  language: Language,
  key: string,
): Promise<number> {
  // In sorted order, one of the two adjacent keys shares the longest prefix.
  const terms = `FROM term WHERE ${LANGUAGE_CONDITIONS[language]}`;
  const tuples = await selectTuples<[adjacentKey: string | null]>(
    executor,
    "key",
    `(SELECT max(key) AS key ${terms} AND key < $key
      UNION ALL SELECT min(key) ${terms} AND key >= $key)`,
    { $key: key },
  );
  const isIndexedPrefix = (prefix: string): boolean =>
    tuples.some(([adjacentKey]) => adjacentKey?.startsWith(prefix));
  let length = key.length;
  while (length > 0 && !isIndexedPrefix(key.slice(0, length))) length--;
  return length;
}
