import { listSearchIndexes, type Repositories } from "@/src/lib/database/repositories";
import { TIERS } from "@/src/lib/database/search-index/partial-query";
import { findExactMatches } from "./exact-matches";
import { findPartialMatches } from "./partial-matches";
import { parseQuery, type SearchRequest } from "./search-query";
import { loadRankedResults, MAX_RESULT_COUNT, type SearchResult } from "./search-result";
import { suggestSpellings } from "./suggestions";
import { analyzeWord, type WordAnalysis } from "./word-analysis";

export interface WordLookup {
  results: SearchResult[];
  /** Set when the query is no listed word, but is built from known morphemes. */
  analysis: WordAnalysis | null;
}

export interface SearchResponse extends WordLookup {
  /** Empty when there are results. */
  suggestions: string[];
}

/** Searches dictionary and custom entries in all tiers. A lower limit gives the same first results. */
export async function searchEntries(
  repositories: Repositories,
  request: SearchRequest,
  resultLimit = MAX_RESULT_COUNT,
): Promise<SearchResponse> {
  const query = parseQuery(request);
  if (query.readings.length === 0) return { results: [], analysis: null, suggestions: [] };

  const searchIndexes = listSearchIndexes(repositories);
  const [exactMatches, partialMatches] = await Promise.all([
    findExactMatches(searchIndexes, query),
    findPartialMatches(repositories, query, resultLimit),
  ]);
  const matches = [...exactMatches, ...partialMatches];
  const results = (await loadRankedResults(searchIndexes, matches, query)).slice(0, resultLimit);

  // An unlisted word can still occur inside longer headwords, which do not explain it.
  const isUnlisted = results.every(({ tier }) => tier === TIERS.substring);
  const analysis = isUnlisted ? await analyzeWord(repositories.dictionaryRepo, query) : null;
  if (results.length > 0) return { results, analysis, suggestions: [] };

  const suggestions = await suggestSpellings(searchIndexes, query, analysis !== null);
  return { results, analysis, suggestions };
}

/** Looks up a complete word: the exact tier of `searchEntries`, or else its analysis. */
export async function lookUpWord(
  repositories: Repositories,
  request: SearchRequest,
): Promise<WordLookup> {
  const query = parseQuery(request);
  const searchIndexes = listSearchIndexes(repositories);
  const matches = await findExactMatches(searchIndexes, query);
  const results = await loadRankedResults(searchIndexes, matches, query);
  const analysis =
    results.length === 0 ? await analyzeWord(repositories.dictionaryRepo, query) : null;
  return { results, analysis };
}
