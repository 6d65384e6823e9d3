import type { Entry } from "@/src/lib/database/entry";
import type { SqlReader } from "@/src/lib/database/sql-connection";
import type { Lexicon } from "@/src/lib/esperanto/conversion";
import {
  findExactHits,
  getIndexedPrefixLength,
  listKeysInRange,
  type ExactHit,
  type KeyRange,
  type KeysByLanguage,
} from "./exact-hits";
import { createLexicon } from "./lexicon";
import { findPartialHits, type PartialHit, type TermFilter } from "./partial-hits";
import type { Language } from "./schema";

/** The searchable entries of one database. Dictionary and custom entries share this code. */
export interface SearchIndex {
  lexicon: Lexicon;
  findExactHits(keys: KeysByLanguage): Promise<ExactHit[]>;
  findPartialHits(filters: readonly TermFilter[], hitLimit: number): Promise<PartialHit[]>;
  getIndexedPrefixLength(language: Language, key: string): Promise<number>;
  listKeysInRange(range: KeyRange): Promise<string[]>;
  /** Loads the entries that hits refer to, keyed by `entryId`. */
  loadEntries(entryIds: readonly number[]): Promise<ReadonlyMap<number, Entry>>;
}

export function createSearchIndex(
  reader: SqlReader,
  loadEntries: SearchIndex["loadEntries"],
): SearchIndex {
  return {
    lexicon: createLexicon(reader),
    findExactHits: (keys) => findExactHits(reader, keys),
    findPartialHits: (filters, hitLimit) => findPartialHits(reader, filters, hitLimit),
    getIndexedPrefixLength: (language, key) => getIndexedPrefixLength(reader, language, key),
    listKeysInRange: (range) => listKeysInRange(reader, range),
    loadEntries: async (entryIds) =>
      entryIds.length === 0 ? new Map() : loadEntries([...new Set(entryIds)]),
  };
}
