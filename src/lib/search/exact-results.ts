import type { Entry } from "@/src/lib/database/entry";
import type { ExactHit } from "@/src/lib/database/search-index/exact-hits";
import { TIERS } from "@/src/lib/database/search-index/partial-hits";
import type { Language } from "@/src/lib/database/search-index/schema";
import type { SearchIndex } from "@/src/lib/database/search-index/search-index";
import { proposeLemmas, type LemmaCandidate } from "@/src/lib/esperanto/inflection";
import { foldSpelling } from "@/src/lib/esperanto/normalization";
import { proposeBaseWords } from "./english/base-words";
import type { Reading, SearchQuery } from "./search-query";
import type { SearchResult } from "./search-result";

/** A text that matches in the exact tier: a reading itself, or a lemma proposed for it. */
interface Candidate extends Reading {
  inflection: LemmaCandidate | null;
}

function listCandidates(query: SearchQuery): Candidate[] {
  return query.readings.flatMap((reading) => {
    const { language, spelling } = reading;
    const inflections = language === "en" ? proposeBaseWords(spelling) : proposeLemmas(spelling);
    if (language === "eo" && query.isElided) inflections.push(...proposeLemmas(`${spelling}'`));
    const lemmaCandidates = inflections.map((inflection) => ({
      ...reading,
      spelling: inflection.lemma,
      key: foldSpelling(inflection.lemma),
      inflection,
    }));
    return [{ ...reading, inflection: null }, ...lemmaCandidates];
  });
}

function isPreferredHit(hit: ExactHit, candidate: Candidate, query: SearchQuery): boolean {
  if (hit.spelling !== candidate.spelling || candidate.isAlternative) return false;
  // Only an elided lemma accounts for the apostrophe: "l'" is "la", not the letter L.
  if (query.isElided) return candidate.inflection?.rule.formEnding.endsWith("'") ?? false;
  return hit.language === "eo" || !query.prefersVerbs || hit.isVerb;
}

function acceptsHit(candidate: Candidate, hit: ExactHit, entry: Entry): boolean {
  if (candidate.language !== hit.language || candidate.key !== hit.key) return false;
  // Folding an alternative reading would let "she" match "se".
  if (candidate.isAlternative && candidate.spelling !== hit.spelling) return false;
  return candidate.inflection?.rule.partsOfSpeech.includes(entry.pos) ?? true;
}

/** Finds the entries whose headword or gloss equals the query or is its lemma. Unordered. */
export async function findExactResults(
  searchIndex: SearchIndex,
  query: SearchQuery,
): Promise<SearchResult[]> {
  const candidates = listCandidates(query);
  const listKeys = (language: Language): string[] =>
    candidates.filter((candidate) => candidate.language === language).map(({ key }) => key);
  const hits = await searchIndex.findExactHits({ eo: listKeys("eo"), en: listKeys("en") });
  const entryById = await searchIndex.loadEntries(hits.map(({ entryId }) => entryId));

  return hits.flatMap((hit) => {
    const entry = entryById.get(hit.entryId);
    if (!entry) return [];
    return candidates
      .filter((candidate) => acceptsHit(candidate, hit, entry))
      .map((candidate) => ({
        entry,
        tier: TIERS.exact,
        senseIndex: hit.senseIndex,
        inflection: candidate.inflection,
        isPreferred: isPreferredHit(hit, candidate, query),
        rank: hit.rank,
      }));
  });
}
