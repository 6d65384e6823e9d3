import { distance } from "fastest-levenshtein";
import type { KeysByLanguage } from "@/src/lib/database/search-index/exact-hits";
import type { Language } from "@/src/lib/database/search-index/schema";
import type { SearchIndex } from "@/src/lib/database/search-index/search-index";
import { isAffixHeadword } from "@/src/lib/esperanto/tokenizer";
import type { Reading, SearchQuery } from "./search-query";

const MAX_SUGGESTION_COUNT = 3;
/** A shorter query is one edit away from too many words. */
const MIN_KEY_LENGTH = 3;
/** Bounds the number of candidates, which is about 50 per character. */
const MAX_KEY_LENGTH = 24;
const MIN_KEY_LENGTH_FOR_TWO_EDITS = 6;
/** Words that are two edits away must share this many leading characters with the query. */
const SHARED_PREFIX_LENGTH = 3;

/** The characters of search keys, which have no diacritics. */
const KEY_CHARACTERS: Record<Language, string> = {
  eo: "abcdefghijklmnoprstuvz",
  en: "abcdefghijklmnopqrstuvwxyz ",
};

/** Lists texts that differ from `key` by one deletion, swap, insertion or substitution. */
async function listKeysWithOneEdit(
  { key, language }: Reading,
  searchIndex: SearchIndex,
): Promise<string[]> {
  // The text before the edit stays as typed, so it must start an indexed key.
  const maxEditIndex = await searchIndex.getIndexedPrefixLength(language, key);
  const keys: string[] = [];
  for (let index = 0; index <= maxEditIndex; index++) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    keys.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const character of KEY_CHARACTERS[language]) {
      keys.push(head + character + tail, head + character + tail.slice(1));
    }
  }
  return keys;
}

async function findKeysWithTwoEdits(
  { key, language }: Reading,
  searchIndex: SearchIndex,
): Promise<string[]> {
  if (key.length < MIN_KEY_LENGTH_FOR_TWO_EDITS) return [];
  const nearbyKeys = await searchIndex.listKeysInRange({
    language,
    prefix: key.slice(0, SHARED_PREFIX_LENGTH),
    minLength: key.length - 2,
    maxLength: key.length + 2,
  });
  return nearbyKeys.filter((nearbyKey) => distance(key, nearbyKey) <= 2);
}

/** Returns the spellings of the candidate keys that exist, most common first. */
async function verifyCandidates(
  searchIndexes: readonly SearchIndex[],
  readings: readonly Reading[],
  proposeKeys: (reading: Reading, searchIndex: SearchIndex) => Promise<string[]>,
): Promise<string[]> {
  const spellings = new Set<string>();
  for (const searchIndex of searchIndexes) {
    const keys: KeysByLanguage = {};
    for (const reading of readings)
      keys[reading.language] = await proposeKeys(reading, searchIndex);
    for (const { spelling } of await searchIndex.findExactHits(keys)) {
      if (!isAffixHeadword(spelling)) spellings.add(spelling);
    }
  }
  return [...spellings].slice(0, MAX_SUGGESTION_COUNT);
}

/** Suggests headwords and glosses that are one edit from the query, or else two if allowed. */
export async function suggestSpellings(
  searchIndexes: readonly SearchIndex[],
  query: SearchQuery,
  maxEditCount: 1 | 2,
): Promise<string[]> {
  const readings = query.readings.filter(
    ({ key, isAlternative }) =>
      !isAlternative && key.length >= MIN_KEY_LENGTH && key.length <= MAX_KEY_LENGTH,
  );
  if (readings.length === 0) return [];
  const suggestions = await verifyCandidates(searchIndexes, readings, listKeysWithOneEdit);
  if (suggestions.length > 0 || maxEditCount === 1) return suggestions;
  return verifyCandidates(searchIndexes, readings, findKeysWithTwoEdits);
}
