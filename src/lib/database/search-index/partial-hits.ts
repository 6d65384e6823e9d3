import memoize from "lodash/memoize";
import type { SqlExecutor } from "@/src/lib/database/sql-connection";
import { selectTuples } from "@/src/lib/database/sql-statements";
import { buildSubstringExpression, buildWordStartExpression } from "./fts-expressions";
import type { PartialQuery, TermFilter, Tier } from "./partial-query";
import { buildPartialSql, SELECTIVE_KEY_LENGTH } from "./partial-sql";

export interface RankedHit {
  tier: Tier;
  /** True for the spelling as typed, and after "to " only for verbs. */
  isPreferred: boolean;
  /** The precomputed rank of the matched text. Lower is better. */
  rank: number;
  entryId: number;
  /** The index of the matched gloss, or null when the headword matched. */
  senseIndex: number | null;
}

type RankedHitTuple = [
  tier: Tier,
  isPreferred: number,
  rank: number,
  entryId: number,
  senseIndex: number | null,
];

/** The SQL depends on the lengths of the keys, but not on their text. */
function getStatementKey({ filters, lastTier, hitLimit }: PartialQuery): string {
  const filterKeys = filters.map(({ language, key, requiresSpelling, preference }) =>
    [
      language,
      Math.min([...key].length, SELECTIVE_KEY_LENGTH),
      requiresSpelling,
      preference,
    ].join(),
  );
  return [lastTier, hitLimit, ...filterKeys].join();
}

const getStatement = memoize((query: PartialQuery) => {
  const sql = buildPartialSql(query);
  return { sql, parameterNames: new Set(sql.match(/\$\w+/g)) };
}, getStatementKey);

const PARAMETER_BUILDERS = Object.entries<(filter: TermFilter) => string>({
  $key: ({ key }) => key,
  $spelling: ({ spelling }) => spelling,
  $words: ({ key }) => buildWordStartExpression(key),
  $trigrams: ({ key }) => buildSubstringExpression(key),
});

function buildParameters(
  { filters }: PartialQuery,
  parameterNames: ReadonlySet<string>,
): Record<string, string> {
  const parameters: Record<string, string> = {};
  filters.forEach((filter, index) => {
    for (const [prefix, buildValue] of PARAMETER_BUILDERS) {
      // Binding a name that the statement lacks is an error.
      if (parameterNames.has(prefix + index)) parameters[prefix + index] = buildValue(filter);
    }
  });
  return parameters;
}

/** Returns the first prefix, word-start and substring hits, by tier, preference and rank. */
export async function findPartialHits(
  executor: SqlExecutor,
  query: PartialQuery,
): Promise<RankedHit[]> {
  const { sql, parameterNames } = getStatement(query);
  const parameters = buildParameters(query, parameterNames);
  const columns = "tier, isPreferred, termId, entryId, senseIndex";
  const tuples = await selectTuples<RankedHitTuple>(executor, columns, `(${sql})`, parameters);
  return tuples.map(([tier, isPreferred, rank, entryId, senseIndex]) => ({
    tier,
    isPreferred: isPreferred === 1,
    rank,
    entryId,
    senseIndex,
  }));
}
