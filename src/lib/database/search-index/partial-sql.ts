import { getPrefixCondition } from "@/src/lib/database/sql-connection";
import { LANGUAGE_CONDITIONS } from "./schema";
import { TIERS, type PartialQuery, type TermFilter, type Tier } from "./partial-query";

/** From this length a key has so few matches that sorting them all is the fastest plan. */
export const SELECTIVE_KEY_LENGTH = 4;

type CandidateSource = "keys" | "words" | "trigrams";

/** Builds the SELECT of one filter's candidates. The tier of a false candidate is NULL. */
function buildLookup(filter: TermFilter, filterIndex: number, source: CandidateSource): string {
  const key = `$key${filterIndex}`;
  const isWordStart = `senseIndex IS NOT NULL AND instr(key, ' ' || ${key})`;
  const tier = `CASE instr(key, ${key}) WHEN 0 THEN NULL WHEN 1 THEN ${TIERS.prefix}
    ELSE iif(${isWordStart}, ${TIERS.wordStart}, ${TIERS.substring}) END`;
  const isSpelled = `CASE instr(coalesce(spelling, key), $spelling${filterIndex})
    WHEN 0 THEN 0 WHEN 1 THEN 1 ELSE instr(key, ${key}) > 1 END`;
  const isPreferred = { all: "1", none: "0", spelled: isSpelled, verbs: "isVerb" }[
    filter.preference
  ];

  const columns = `${tier} AS tier, ${isPreferred} AS isPreferred, entryId, senseIndex`;
  const table = `${filter.language}_${source}`;
  const lookup =
    source === "keys"
      ? `SELECT id AS termId, ${columns} FROM term
        WHERE ${LANGUAGE_CONDITIONS[filter.language]} AND ${getPrefixCondition("key", key)}`
      : `SELECT ${table}.rowid AS termId, ${columns} FROM ${table}
        CROSS JOIN term ON term.id = ${table}.rowid WHERE ${table} MATCH $${source}${filterIndex}`;
  return filter.requiresSpelling ? `${lookup} AND ${isSpelled}` : lookup;
}

/** Lists one step for the prefix matches and one for all others. Each sorts all its matches. */
function listSortingSteps({ filters, lastTier }: PartialQuery): string[] {
  function buildStep(source: CandidateSource, condition: string): string {
    const lookups = filters.map(
      (filter, index) => `${buildLookup(filter, index, source)} ${condition}`,
    );
    return `${lookups.join(" UNION ALL ")} ORDER BY tier, isPreferred DESC, termId`;
  }
  const prefixStep = buildStep("keys", "");
  if (lastTier === TIERS.prefix) return [prefixStep];
  return [prefixStep, buildStep("trigrams", `AND tier > ${TIERS.prefix}`)];
}

function canMatch(
  { language, key, preference }: TermFilter,
  tier: Tier,
  isPreferred: boolean,
): boolean {
  if (preference === (isPreferred ? "none" : "all")) return false;
  if (tier === TIERS.prefix) return true;
  // One character matches prefixes only, and word starts count only inside a gloss.
  return [...key].length > 1 && (tier === TIERS.substring || language === "en");
}

/** Lists one step per tier and preference. Each reads its index in rank order and stops early. */
function listStreamingSteps({ filters, lastTier }: PartialQuery): string[] {
  const steps: string[] = [];
  for (const tier of [TIERS.prefix, TIERS.wordStart, TIERS.substring]) {
    if (tier > lastTier) break;
    const source = tier === TIERS.substring ? "trigrams" : "words";
    for (const isPreferred of [true, false]) {
      const condition = `AND tier = ${tier} AND isPreferred = ${Number(isPreferred)}`;
      const lookups = filters.flatMap((filter, index) =>
        canMatch(filter, tier, isPreferred)
          ? [`${buildLookup(filter, index, source)} ${condition}`]
          : [],
      );
      if (lookups.length > 0) steps.push(`${lookups.join(" UNION ALL ")} ORDER BY termId`);
    }
  }
  return steps;
}

/**
 * Builds the SELECT of the best hits. Filter n has the parameters $key<n>, $spelling<n>, $words<n>
 * and $trigrams<n>. SQLite runs the steps in order and skips those after the limit.
 */
export function buildPartialSql(query: PartialQuery): string {
  const isSelective = query.filters.every(({ key }) => [...key].length >= SELECTIVE_KEY_LENGTH);
  const steps = isSelective ? listSortingSteps(query) : listStreamingSteps(query);
  // The limit is a literal because SQLite recompiles a statement whenever its LIMIT is rebound.
  const limit = `LIMIT ${query.hitLimit}`;
  return `${steps.map((step) => `SELECT * FROM (${step} ${limit})`).join(" UNION ALL ")} ${limit}`;
}
