import type { Entry } from "@/src/lib/database/entry";
import type { Tier } from "@/src/lib/database/search-index/partial-hits";
import type { LemmaCandidate } from "@/src/lib/esperanto/inflection";
import type { SearchQuery } from "./search-query";

/** An entry, with the reason why it matched. */
export interface SearchResult {
  entry: Entry;
  tier: Tier;
  /** The index of the matched gloss, or null when the headword matched. */
  senseIndex: number | null;
  /** Set when the query is an inflected form of the matched text. */
  inflection: LemmaCandidate | null;
  /** True for the spelling as typed, and after "to " only for verbs. */
  isPreferred: boolean;
  /** The precomputed rank of the matched text. Lower is better. */
  rank: number;
}

function compareTrueFirst(first: boolean, second: boolean): number {
  return Number(second) - Number(first);
}

/** Sorts `results` best first and keeps the best result of each entry. */
export function rankResults(results: readonly SearchResult[], query: SearchQuery): SearchResult[] {
  const { capitalizedText } = query;
  const sortedResults = [...results].sort(
    (first, second) =>
      first.tier - second.tier ||
      compareTrueFirst(first.entry.isCustom, second.entry.isCustom) ||
      compareTrueFirst(first.isPreferred, second.isPreferred) ||
      compareTrueFirst(first.inflection === null, second.inflection === null) ||
      compareTrueFirst(first.entry.eo === capitalizedText, second.entry.eo === capitalizedText) ||
      first.rank - second.rank,
  );
  const resultByEntryRef = new Map<string, SearchResult>();
  for (const result of sortedResults) {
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
