import { selectTuples, type SqlExecutor } from "@/src/lib/database/sql-connection";
import type { SqlValue } from "@/src/lib/platform/adapters";
import { buildSubstringExpression, buildWordStartExpression } from "./fts-expressions";
import type { Language } from "./schema";

/** Match tiers. Lower is better. */
export const TIERS = { exact: 0, prefix: 1, wordStart: 2, substring: 3 } as const;
export type Tier = (typeof TIERS)[keyof typeof TIERS];

/** Selects terms of one language that contain `key`. */
export interface TermFilter {
  language: Language;
  key: string;
  spelling: string;
  /** `spelled` terms contain `spelling`. `folded` terms match only without diacritics. */
  restriction: "none" | "spelled" | "folded" | "verb" | "nonVerb";
  /** Within a tier, the hits of preferred filters come first. */
  isPreferred: boolean;
}

export interface PartialHit {
  tier: Tier;
  isPreferred: boolean;
  rank: number;
  entryId: number;
  senseIndex: number | null;
}

type PartialHitTuple = [
  tier: Tier,
  isPreferred: number,
  rank: number,
  entryId: number,
  senseIndex: number | null,
];

type NamedParameters = Record<string, SqlValue>;

function canMatchInTier({ language, key }: TermFilter, tier: Tier): boolean {
  if (tier === TIERS.prefix) return true;
  return [...key].length > 1 && (tier === TIERS.substring || language === "en");
}

/** Builds the SELECT for one filter and tier, and adds the values that it binds to `parameters`. */
function buildLookup(
  filter: TermFilter,
  filterIndex: number,
  tier: Tier,
  parameters: NamedParameters,
): string {
  function bindValue(name: string, value: string): string {
    parameters[`$${name}${filterIndex}`] = value;
    return `$${name}${filterIndex}`;
  }

  const table = `${filter.language}_${tier === TIERS.substring ? "trigrams" : "words"}`;
  const expression =
    tier === TIERS.substring
      ? bindValue("trigrams", buildSubstringExpression(filter.key))
      : bindValue("words", buildWordStartExpression(filter.key));
  const key = bindValue("key", filter.key);
  const conditions = [
    `${table} MATCH ${expression}`,
    `${tier} = CASE WHEN instr(key, ${key}) = 1 THEN ${TIERS.prefix}
      WHEN senseIndex IS NOT NULL AND instr(key, ' ' || ${key}) THEN ${TIERS.wordStart}
      WHEN instr(key, ${key}) THEN ${TIERS.substring} END`,
  ];

  const { restriction } = filter;
  if (restriction === "verb") conditions.push("isVerb");
  if (restriction === "nonVerb") conditions.push("NOT isVerb");
  if (restriction === "spelled" || restriction === "folded") {
    const offset = `instr(coalesce(spelling, key), ${bindValue("spelling", filter.spelling)})`;
    const isSpelled = tier === TIERS.prefix ? `${offset} = 1` : `${offset} > 0`;
    conditions.push(restriction === "spelled" ? isSpelled : `NOT ${isSpelled}`);
  }

  return `SELECT ${tier} AS tier, ${Number(filter.isPreferred)} AS isPreferred,
    ${table}.rowid AS termId, entryId, senseIndex
    FROM ${table} CROSS JOIN term ON term.id = ${table}.rowid WHERE ${conditions.join(" AND ")}`;
}

/**
 * Returns the first `hitLimit` prefix, word-start and substring hits, ordered by tier, preference
 * and rank. SQLite runs the parts of UNION ALL in order and skips those after the limit.
 */
export async function findPartialHits(
  executor: SqlExecutor,
  filters: readonly TermFilter[],
  hitLimit: number,
): Promise<PartialHit[]> {
  const parameters: NamedParameters = {};
  const steps: string[] = [];
  for (const tier of [TIERS.prefix, TIERS.wordStart, TIERS.substring]) {
    for (const isPreferred of [true, false]) {
      const lookups = filters.flatMap((filter, filterIndex) =>
        filter.isPreferred === isPreferred && canMatchInTier(filter, tier)
          ? [buildLookup(filter, filterIndex, tier, parameters)]
          : [],
      );
      if (lookups.length === 0) continue;
      steps.push(
        `SELECT * FROM (${lookups.join(" UNION ALL ")} ORDER BY termId LIMIT ${hitLimit})`,
      );
    }
  }

  // The limit is a literal because SQLite recompiles a statement whenever its LIMIT is rebound.
  const tuples = await selectTuples<PartialHitTuple>(
    executor,
    "tier, isPreferred, termId, entryId, senseIndex",
    `(${steps.join(" UNION ALL ")} LIMIT ${hitLimit})`,
    parameters,
  );
  return tuples.map(([tier, isPreferred, rank, entryId, senseIndex]) => ({
    tier,
    isPreferred: isPreferred === 1,
    rank,
    entryId,
    senseIndex,
  }));
}
