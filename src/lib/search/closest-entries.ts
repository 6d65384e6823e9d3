import type { Entry } from "@/src/lib/database/entry";
import type { SearchIndex } from "@/src/lib/database/search-index/search-index";
import { joinMorphemes, type MorphemePart } from "@/src/lib/esperanto/morpheme";
import { foldSpelling } from "@/src/lib/esperanto/normalization";

const MAX_CLOSEST_ENTRY_COUNT = 5;
const LEMMA_ENDINGS = ["o", "i", "a", "e", ""];

/**
 * Lists the stems that remain when parts of `stemParts` are left out, longest first:
 * hund-id-et gives hundidet, hundid, hundet and hund.
 */
function listShorterStems(stemParts: readonly MorphemePart[]): string[] {
  const sequences: MorphemePart[][] = [];
  for (let start = 0; start < stemParts.length; start++) {
    for (let end = stemParts.length; end > start; end--) {
      sequences.push(stemParts.slice(start, end));
    }
  }
  for (const omittedPart of stemParts) {
    if (omittedPart.kind !== "root") {
      sequences.push(stemParts.filter((part) => part !== omittedPart));
    }
  }
  const stems = sequences
    .filter((parts) => parts.some(({ kind }) => kind === "root"))
    .filter((parts) => ["prefix", "root"].includes(parts[0]?.kind ?? ""))
    .filter((parts) => ["root", "suffix"].includes(parts.at(-1)?.kind ?? ""))
    .sort((first, second) => second.length - first.length)
    .map(joinMorphemes);
  return [...new Set(stems)];
}

/** Finds one entry for each shorter stem, with `preferredEnding` where that word exists. */
export async function findClosestEntries(
  searchIndex: SearchIndex,
  stemParts: readonly MorphemePart[],
  preferredEnding: string,
): Promise<Entry[]> {
  const stems = listShorterStems(stemParts);
  const listWordsOfStem = (stem: string): string[] => LEMMA_ENDINGS.map((ending) => stem + ending);
  const hits = await searchIndex.findExactHits({
    eo: stems.map(foldSpelling).flatMap(listWordsOfStem),
  });

  const entryIds = stems.flatMap((stem) => {
    const words = listWordsOfStem(stem);
    const hit =
      hits.find(({ spelling }) => spelling === stem + preferredEnding) ??
      hits.find(({ spelling }) => words.includes(spelling));
    return hit ? [hit.entryId] : [];
  });
  const closestIds = [...new Set(entryIds)].slice(0, MAX_CLOSEST_ENTRY_COUNT);
  const entryById = await searchIndex.loadEntries(closestIds);
  return closestIds.flatMap((entryId) => entryById.get(entryId) ?? []);
}
