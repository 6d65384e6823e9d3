import { distance } from "fastest-levenshtein";
import type { ExactHit, KeysByLanguage } from "@/src/lib/database/search-index/exact-hits";
import type { Language } from "@/src/lib/database/search-index/schema";
import type { SearchIndex } from "@/src/lib/database/search-index/search-index";
import { isAffixHeadword } from "@/src/lib/esperanto/tokenizer";
import type { Reading, SearchQuery } from "./search-query";

const MAX_SUGGESTION_COUNT = 3;
/** A shorter query is one edit away from too many words. */
const MIN_KEY_LENGTH = 3;
/** No headword of one word is longer. */
const MAX_KEY_LENGTH = 24;
const MIN_KEY_LENGTH_FOR_TWO_EDITS = 6;
/** A typo in the first letters of so long a word rarely leaves it well-formed. */
const MIN_KEY_LENGTH_FOR_TRUSTED_START = 9;
/** Edits after this many characters are found by reading the keys that start with them. */
const SHARED_PREFIX_LENGTH = 3;

/** The characters of search keys, which have no diacritics. */
const KEY_CHARACTERS: Record<Language, string> = {
  eo: "abcdefghijklmnoprstuvz",
  en: "abcdefghijklmnopqrstuvwxyz ",
};

function swapCharacters(key: string, index: number): string {
  return key.slice(0, index) + key.charAt(index + 1) + key.charAt(index) + key.slice(index + 2);
}

/** Lists the results of one deletion, swap, insertion or substitution in the start of `key`. */
function listKeysWithEarlyEdit({ key, language }: Reading): string[] {
  const keys: string[] = [];
  for (let index = 0; index < SHARED_PREFIX_LENGTH; index++) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    keys.push(head + tail.slice(1), swapCharacters(key, index));
    for (const character of KEY_CHARACTERS[language]) {
      keys.push(head + character + tail, head + character + tail.slice(1));
    }
  }
  return keys;
}

/** Returns the Levenshtein distance, except that one swap of neighbors counts as one edit. */
function countEdits(key: string, otherKey: string): number {
  const editCount = distance(key, otherKey);
  const isSwap =
    editCount === 2 && [...key].some((_, index) => swapCharacters(key, index) === otherKey);
  return isSwap ? 1 : editCount;
}

async function findKeysWithLateEdits(
  searchIndex: SearchIndex,
  { key, language }: Reading,
  maxEditCount: number,
): Promise<string[]> {
  const nearbyKeys = await searchIndex.listKeysInRange({
    language,
    prefix: key.slice(0, SHARED_PREFIX_LENGTH),
    minLength: key.length - maxEditCount,
    maxLength: key.length + maxEditCount,
  });
  return nearbyKeys.filter((nearbyKey) => countEdits(key, nearbyKey) <= maxEditCount);
}

async function proposeKeys(
  searchIndex: SearchIndex,
  reading: Reading,
  isWellFormed: boolean,
): Promise<string[]> {
  const { length } = reading.key;
  // Two edits from a well-formed word is usually another word: "kateto" for "katineto".
  const maxEditCount = isWellFormed || length < MIN_KEY_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const keys = await findKeysWithLateEdits(searchIndex, reading, maxEditCount);
  if (isWellFormed && length >= MIN_KEY_LENGTH_FOR_TRUSTED_START) return keys;
  return [...keys, ...listKeysWithEarlyEdit(reading)];
}

/**
 * Suggests the most common headwords and glosses that are one edit from the query, or else two.
 * `isWellFormed` says that the query splits into known morphemes.
 */
export async function suggestSpellings(
  searchIndexes: readonly SearchIndex[],
  query: SearchQuery,
  isWellFormed: boolean,
): Promise<string[]> {
  const readings = query.readings.filter(
    ({ key, isAlternative }) =>
      !isAlternative && key.length >= MIN_KEY_LENGTH && key.length <= MAX_KEY_LENGTH,
  );
  if (readings.length === 0) return [];

  const hits: ExactHit[] = [];
  for (const searchIndex of searchIndexes) {
    const keys: KeysByLanguage = {};
    for (const reading of readings) {
      keys[reading.language] = await proposeKeys(searchIndex, reading, isWellFormed);
    }
    hits.push(...(await searchIndex.findExactHits(keys)));
  }

  const wordHits = hits.filter(({ spelling }) => !isAffixHeadword(spelling));
  const closestHits = wordHits.filter((hit) =>
    readings.some(({ key }) => countEdits(key, hit.key) === 1),
  );
  const spellings = (closestHits.length > 0 ? closestHits : wordHits).map(
    ({ spelling }) => spelling,
  );
  return [...new Set(spellings)].slice(0, MAX_SUGGESTION_COUNT);
}
