import { getPrefixCondition } from "@/src/lib/database/sql-statements";
import { LANGUAGE_CONDITIONS } from "./schema";
import { TIERS, type PartialQuery, type TermFilter, type Tier } from "./partial-query";

/** From this length a key has so few matches that sorting them all is the fastest plan. */
export const SELECTIVE_KEY_LENGTH = 4;

type CandidateSource = "keys" | "words" | "trigrams";

/** SQL expressions over the candidates of one filter. */
interface Lookup {
  /** NULL for a false candidate. */
  tier: string;
  isPreferred: string;
  /** Builds the SELECT, with the given expressions as its tier and preference. */
  buildSelect(tier: string | number, isPreferred: string | number): string;
}

function createLookup(filter: TermFilter, filterIndex: number, source: CandidateSource): Lookup {
  const { language, preference, requiresSpelling } = filter;
  const key = `$key${filterIndex}`;
  const innerTier =
    language === "en"
      ? `iif(instr(key, ' ' || ${key}), ${TIERS.wordStart}, ${TIERS.substring})`
      : TIERS.substring;
  const isSpelled = `CASE instr(coalesce(spelling, key), $spelling${filterIndex})
    WHEN 0 THEN 0 WHEN 1 THEN 1 ELSE instr(key, ${key}) > 1 END`;
  const table = `${language}_${source}`;
  const candidates =
    source === "keys"
      ? `id AS termId FROM term
        WHERE ${LANGUAGE_CONDITIONS[language]} AND ${getPrefixCondition("key", key)}`
      : `${table}.rowid AS termId FROM ${table} CROSS JOIN term ON term.id = ${table}.rowid
        WHERE ${table} MATCH $${source}${filterIndex}`;
  return {
    tier: `CASE instr(key, ${key}) WHEN 0 THEN NULL WHEN 1 THEN ${TIERS.prefix} ELSE ${innerTier} END`,
    isPreferred: { all: "1", none: "0", spelled: isSpelled, verbs: "isVerb" }[preference],
    buildSelect: (tier, isPreferred) =>
      `SELECT ${tier} AS tier, ${isPreferred} AS isPreferred, entryId, senseIndex, ${candidates}
        ${requiresSpelling ? `AND ${isSpelled}` : ""}`,
  };
}

/** Lists one step for the prefix matches and one for all others. Each sorts all its matches. */
function listSortingSteps({ filters, lastTier }: PartialQuery): string[] {
  const prefixSelects = filters.map((filter, index) => {
    const lookup = createLookup(filter, index, "keys");
    return lookup.buildSelect(TIERS.prefix, lookup.isPreferred);
  });
  const innerSelects = filters.map((filter, index) => {
    const lookup = createLookup(filter, index, "trigrams");
    return `${lookup.buildSelect(lookup.tier, lookup.isPreferred)} AND instr(key, $key${index}) > 1`;
  });
  const steps = lastTier === TIERS.prefix ? [prefixSelects] : [prefixSelects, innerSelects];
  return steps.map(
    (selects) => `${selects.join(" UNION ALL ")} ORDER BY tier, isPreferred DESC, termId`,
  );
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
      const lookups = filters.flatMap((filter, index) => {
        if (!canMatch(filter, tier, isPreferred)) return [];
        const lookup = createLookup(filter, index, source);
        return `${lookup.buildSelect(tier, Number(isPreferred))}
          AND ${lookup.isPreferred} = ${Number(isPreferred)} AND ${lookup.tier} = ${tier}`;
      });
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
