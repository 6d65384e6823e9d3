import { listSearchIndexes, type Repositories } from "@/src/lib/database/repositories";
import { TIERS } from "@/src/lib/database/search-index/partial-hits";
import { findExactResults } from "./exact-results";
import { findPartialResults } from "./partial-results";
import { parseQuery, type SearchRequest } from "./search-query";
import { rankResults, type SearchResult } from "./search-result";
import { suggestSpellings } from "./suggestions";
import { analyzeWord, type WordAnalysis } from "./word-analysis";

export const MAX_RESULT_COUNT = 100;

export interface WordLookup {
  results: SearchResult[];
  /** Set when the query is no listed word, but is built from known morphemes. */
  analysis: WordAnalysis | null;
}

export interface SearchResponse extends WordLookup {
  /** Empty when there are results. */
  suggestions: string[];
}

/** Searches dictionary and custom entries in all tiers. */
export async function searchEntries(
  repositories: Repositories,
  request: SearchRequest,
): Promise<SearchResponse> {
  const query = parseQuery(request);
  if (query.readings.length === 0) return { results: [], analysis: null, suggestions: [] };

  const searchIndexes = listSearchIndexes(repositories);
  const resultLists = await Promise.all([
    ...searchIndexes.map((searchIndex) => findExactResults(searchIndex, query)),
    ...searchIndexes.map((searchIndex) => findPartialResults(searchIndex, query, MAX_RESULT_COUNT)),
  ]);
  const results = rankResults(resultLists.flat(), query).slice(0, MAX_RESULT_COUNT);

  // An unlisted word can still occur inside longer headwords, which do not explain it.
  const isUnlisted = results.every(({ tier }) => tier === TIERS.substring);
  const analysis = isUnlisted ? await analyzeWord(repositories.dictionaryRepo, query) : null;
  if (results.length > 0) return { results, analysis, suggestions: [] };

  // Two edits from a well-formed word is usually another word: "kateto" for "katineto".
  const maxEditCount = analysis ? 1 : 2;
  const suggestions = await suggestSpellings(searchIndexes, query, maxEditCount);
  return { results, analysis, suggestions };
}

/** Looks up a complete word: the exact tier of `searchEntries`, or else its analysis. */
export async function lookUpWord(
  repositories: Repositories,
  request: SearchRequest,
): Promise<WordLookup> {
  const query = parseQuery(request);
  const resultLists = await Promise.all(
    listSearchIndexes(repositories).map((searchIndex) => findExactResults(searchIndex, query)),
  );
  const results = rankResults(resultLists.flat(), query);
  const analysis =
    results.length === 0 ? await analyzeWord(repositories.dictionaryRepo, query) : null;
  return { results, analysis };
}
