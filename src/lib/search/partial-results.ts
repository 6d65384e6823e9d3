import uniqBy from "lodash/uniqBy";
import type { PartialHit, TermFilter } from "@/src/lib/database/search-index/partial-hits";
import type { SearchIndex } from "@/src/lib/database/search-index/search-index";
import { hasDiacritics } from "@/src/lib/esperanto/normalization";
import type { Reading, SearchQuery } from "./search-query";
import type { SearchResult } from "./search-result";

/** One entry can have several hits, so a search asks for more hits than it needs entries. */
const EXTRA_HIT_COUNT = 20;

function listFilters(reading: Reading, { prefersVerbs }: SearchQuery): TermFilter[] {
  const { language, key, spelling } = reading;
  const createFilter = (
    restriction: TermFilter["restriction"],
    isPreferred: boolean,
  ): TermFilter => ({
    language,
    key,
    spelling,
    restriction,
    isPreferred,
  });
  if (reading.isAlternative) return [createFilter("spelled", false)];
  if (language === "eo") return [createFilter("spelled", true), createFilter("folded", false)];
  // A gloss such as "same" matches "ŝa" only when folded, so it ranks after "ŝafo".
  if (hasDiacritics(spelling)) return [createFilter("none", false)];
  if (prefersVerbs) return [createFilter("verb", true), createFilter("nonVerb", false)];
  return [createFilter("none", true)];
}

/** Returns the best hit of each of the best `entryCount` entries. */
async function findBestHits(
  searchIndex: SearchIndex,
  filters: readonly TermFilter[],
  entryCount: number,
): Promise<PartialHit[]> {
  for (let hitLimit = entryCount + EXTRA_HIT_COUNT; ; hitLimit *= 2) {
    const hits = await searchIndex.findPartialHits(filters, hitLimit);
    const bestHits = uniqBy(hits, ({ entryId }) => entryId).slice(0, entryCount);
    if (bestHits.length === entryCount || hits.length < hitLimit) return bestHits;
  }
}

/** Finds the best prefix, word-start and substring matches, for up to `entryCount` entries. */
export async function findPartialResults(
  searchIndex: SearchIndex,
  query: SearchQuery,
  entryCount: number,
): Promise<SearchResult[]> {
  const filters = query.readings.flatMap((reading) => listFilters(reading, query));
  const hits = await findBestHits(searchIndex, filters, entryCount);
  const entryById = await searchIndex.loadEntries(hits.map(({ entryId }) => entryId));

  const results: SearchResult[] = [];
  for (const { entryId, tier, senseIndex, isPreferred, rank } of hits) {
    const entry = entryById.get(entryId);
    if (entry) results.push({ entry, tier, senseIndex, inflection: null, isPreferred, rank });
  }
  return results;
}
