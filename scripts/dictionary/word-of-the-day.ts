import sortBy from "lodash/sortBy";
import { createHash } from "node:crypto";
import { PARTICIPLES } from "@/src/lib/esperanto/conjugation";
import type { AnalyzedEntry } from "./analyzed-entries";

const MIN_MORPHEME_COUNT = 3;

function isEligibleEntry(entry: AnalyzedEntry, exclusions: ReadonlySet<string>): boolean {
  const { headword, morphemes } = entry;
  const isDictionaryForm = /^\p{Ll}+[aeio]$/u.test(headword);
  const isParticiple = PARTICIPLES.some(({ suffix }) => headword.endsWith(`${suffix}a`));
  return (
    entry.isCommon &&
    isDictionaryForm &&
    !isParticiple &&
    morphemes.length >= MIN_MORPHEME_COUNT &&
    ![headword, ...entry.familyRoots].some((text) => exclusions.has(text))
  );
}

/** Lists the words of the day in a fixed shuffle, so that related words do not follow each other. */
export function listWordsOfTheDay(
  entries: readonly AnalyzedEntry[],
  exclusions: ReadonlySet<string>,
): AnalyzedEntry[] {
  return sortBy(
    entries.filter((entry) => isEligibleEntry(entry, exclusions)),
    ({ headword }) => createHash("sha256").update(headword).digest("hex"),
  );
}
