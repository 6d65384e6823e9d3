import groupBy from "lodash/groupBy";
import { proposeLemmas } from "@/src/lib/esperanto/inflection";
import { normalizeSpelling } from "@/src/lib/esperanto/normalization";
import { inferPartOfSpeech } from "@/src/lib/esperanto/part-of-speech-inference";
import type { SourceEntry } from "./source-entries";

/**
 * Ranks entries, from 1, by the summed frequency of their forms. The list has no counts, so a
 * form's frequency is estimated as 1 / its rank (Zipf's law). Unlisted entries are left out.
 */
export function computeFrequencyRanks(
  entries: readonly SourceEntry[],
  frequentForms: readonly string[],
): Map<number, number> {
  const entriesBySpelling = new Map(
    Object.entries(groupBy(entries, ({ headword }) => normalizeSpelling(headword))),
  );
  // The list is lowercase, so "abelo" counts for the bee and not for the name "Abelo".
  function findEntry(spelling: string): SourceEntry | undefined {
    const matches = entriesBySpelling.get(spelling);
    return matches?.find(({ headword }) => headword === spelling) ?? matches?.[0];
  }

  const frequencyById = new Map<number, number>();
  frequentForms.forEach((form, index) => {
    const lemmaEntries = proposeLemmas(form).flatMap(({ lemma, rule }) => {
      const entry = findEntry(lemma);
      return entry && rule.partsOfSpeech.includes(inferPartOfSpeech(entry.headword)) ? [entry] : [];
    });
    for (const entry of [findEntry(form), ...lemmaEntries]) {
      if (entry) frequencyById.set(entry.id, (frequencyById.get(entry.id) ?? 0) + 1 / (index + 1));
    }
  });

  const sortedFrequencies = [...frequencyById].sort(([, first], [, second]) => second - first);
  return new Map(sortedFrequencies.map(([id], index) => [id, index + 1]));
}
