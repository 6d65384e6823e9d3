import type { Entry } from "@/src/lib/database/entry";
import type { RankedHit } from "@/src/lib/database/search-index/partial-hits";
import type { SearchIndex } from "@/src/lib/database/search-index/search-index";
import type { LemmaCandidate } from "@/src/lib/esperanto/inflection";
import type { SearchQuery } from "./search-query";

export const MAX_RESULT_COUNT = 100;
/** Fills the screen of a tablet. A keystroke loads this many results, and scrolling the rest. */
export const FIRST_PAGE_RESULT_COUNT = 25;

/** A hit whose entry is not loaded yet. */
export interface Match {
  searchIndex: SearchIndex;
  hit: RankedHit;
  /** Set when the query is an inflected form of the matched text. */
  inflection: LemmaCandidate | null;
}

/** An entry, with the reason why it matched. */
export interface SearchResult extends Omit<RankedHit, "entryId">, Pick<Match, "inflection"> {
  entry: Entry;
}

/** Loads the entries of those `matches` that come from `searchIndex`. */
async function loadResults(
  searchIndex: SearchIndex,
  matches: readonly Match[],
): Promise<SearchResult[]> {
  const ownMatches = matches.filter((match) => match.searchIndex === searchIndex);
  const entryById = await searchIndex.loadEntries(ownMatches.map(({ hit }) => hit.entryId));
  const results: SearchResult[] = [];
  for (const { hit, inflection } of ownMatches) {
    const { entryId, tier, senseIndex, isPreferred, rank } = hit;
    const entry = entryById.get(entryId);
    // "pras" is no present tense of the preposition "pri".
    if (!entry || (inflection && !inflection.rule.partsOfSpeech.includes(entry.pos))) continue;
    results.push({ entry, tier, senseIndex, inflection, isPreferred, rank });
  }
  return results;
}

function compareTrueFirst(first: boolean, second: boolean): number {
  return Number(second) - Number(first);
}

/** Returns the best result of each matched entry, best first. */
export async function loadRankedResults(
  searchIndexes: readonly SearchIndex[],
  matches: readonly Match[],
  { capitalizedText }: SearchQuery,
): Promise<SearchResult[]> {
  const results: SearchResult[] = [];
  for (const searchIndex of searchIndexes) {
    results.push(...(await loadResults(searchIndex, matches)));
  }
  results.sort(
    (first, second) =>
      first.tier - second.tier ||
      compareTrueFirst(first.entry.isCustom, second.entry.isCustom) ||
      compareTrueFirst(first.isPreferred, second.isPreferred) ||
      compareTrueFirst(first.inflection === null, second.inflection === null) ||
      compareTrueFirst(first.entry.eo === capitalizedText, second.entry.eo === capitalizedText) ||
      first.rank - second.rank,
  );
  const resultByEntryRef = new Map<string, SearchResult>();
  for (const result of results) {
    const { entryRef } = result.entry;
    if (!resultByEntryRef.has(entryRef)) resultByEntryRef.set(entryRef, result);
  }
  return [...resultByEntryRef.values()];
}

/** Returns a text such as "past tense of manĝi", or undefined for a literal match. */
export function describeInflection({
  entry,
  senseIndex,
  inflection,
}: SearchResult): string | undefined {
  if (!inflection) return undefined;
  return `${inflection.rule.description} of ${senseIndex === null ? entry.eo : inflection.lemma}`;
}
