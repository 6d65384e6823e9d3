import type { ExactHit } from "@/src/lib/database/search-index/exact-hits";
import { TIERS } from "@/src/lib/database/search-index/partial-query";
import type { Language } from "@/src/lib/database/search-index/schema";
import type { SearchIndex } from "@/src/lib/database/search-index/search-index";
import { proposeLemmas, type LemmaCandidate } from "@/src/lib/esperanto/inflection";
import { foldSpelling } from "@/src/lib/esperanto/normalization";
import { proposeBaseWords } from "./english/base-words";
import type { Reading, SearchQuery } from "./search-query";
import type { Match } from "./search-result";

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

function acceptsHit(candidate: Candidate, hit: ExactHit): boolean {
  if (candidate.language !== hit.language || candidate.key !== hit.key) return false;
  // Folding an alternative reading would let "she" match "se".
  return !candidate.isAlternative || candidate.spelling === hit.spelling;
}

/** Finds the headwords and glosses that equal the query or may be its lemma. */
export async function findExactMatches(
  searchIndexes: readonly SearchIndex[],
  query: SearchQuery,
): Promise<Match[]> {
  const candidates = listCandidates(query);
  const keys: Record<Language, string[]> = { eo: [], en: [] };
  for (const { language, key } of candidates) keys[language].push(key);

  const matches: Match[] = [];
  for (const searchIndex of searchIndexes) {
    for (const exactHit of await searchIndex.findExactHits(keys)) {
      const { rank, entryId, senseIndex } = exactHit;
      for (const candidate of candidates) {
        if (!acceptsHit(candidate, exactHit)) continue;
        const isPreferred = isPreferredHit(exactHit, candidate, query);
        const hit = { tier: TIERS.exact, isPreferred, rank, entryId, senseIndex };
        matches.push({ searchIndex, hit, inflection: candidate.inflection });
      }
    }
  }
  return matches;
}
