import uniqBy from "lodash/uniqBy";
import type { Repositories } from "@/src/lib/database/repositories";
import { TIERS, type TermFilter, type Tier } from "@/src/lib/database/search-index/partial-query";
import type { SearchIndex } from "@/src/lib/database/search-index/search-index";
import { hasDiacritics } from "@/src/lib/esperanto/normalization";
import type { Reading, SearchQuery } from "./search-query";
import type { Match } from "./search-result";

/** One entry can have several hits: "persono" matches "pers" in both languages. */
const EXTRA_HIT_RATIO_PER_FILTER = 0.4;

function getPreference(reading: Reading, query: SearchQuery): TermFilter["preference"] {
  if (reading.language === "eo") return reading.isAlternative ? "none" : "spelled";
  // A gloss such as "same" matches "ŝa" only when folded, so it ranks after "ŝafo".
  if (hasDiacritics(reading.spelling)) return "none";
  return query.prefersVerbs ? "verbs" : "all";
}

/** Returns the best match of each of the best entries of one index. */
async function findBestMatches(
  searchIndex: SearchIndex,
  filters: readonly TermFilter[],
  lastTier: Tier,
  resultLimit: number,
): Promise<Match[]> {
  const initialHitLimit = Math.ceil(
    resultLimit * (1 + EXTRA_HIT_RATIO_PER_FILTER * filters.length),
  );
  for (let hitLimit = initialHitLimit; ; hitLimit *= 2) {
    const hits = await searchIndex.findPartialHits({ filters, lastTier, hitLimit });
    const bestHits = uniqBy(hits, ({ entryId }) => entryId).slice(0, resultLimit);
    if (bestHits.length === resultLimit || hits.length < hitLimit) {
      return bestHits.map((hit) => ({ searchIndex, hit, inflection: null }));
    }
  }
}

/** Finds the best prefix, word-start and substring matches, for up to `resultLimit` entries. */
export async function findPartialMatches(
  { dictionaryRepo, userDataRepo }: Repositories,
  query: SearchQuery,
  resultLimit: number,
): Promise<Match[]> {
  const filters = query.readings.map((reading) => ({
    language: reading.language,
    key: reading.key,
    spelling: reading.spelling,
    requiresSpelling: reading.isAlternative,
    preference: getPreference(reading, query),
  }));
  const dictionaryMatches = await findBestMatches(
    dictionaryRepo.searchIndex,
    filters,
    TIERS.substring,
    resultLimit,
  );
  // Custom entries cannot make the list in a tier after the one in which the dictionary fills it.
  const lastTier = dictionaryMatches[resultLimit - 1]?.hit.tier ?? TIERS.substring;
  const customMatches = await findBestMatches(
    userDataRepo.searchIndex,
    filters,
    lastTier,
    resultLimit,
  );
  return [...customMatches, ...dictionaryMatches]
    .sort((first, second) => first.hit.tier - second.hit.tier)
    .slice(0, resultLimit);
}
