import type { SqlReader } from "@/src/lib/database/sql-connection";
import type { Lexicon } from "@/src/lib/esperanto/conversion";
import { createEntryCache, type EntryCache, type LoadEntries } from "./entry-cache";
import {
  findExactHits,
  listKeysInRange,
  type ExactHit,
  type KeyRange,
  type KeysByLanguage,
} from "./exact-hits";
import { createLexicon } from "./lexicon";
import { findPartialHits, type RankedHit } from "./partial-hits";
import type { PartialQuery } from "./partial-query";

/** The searchable entries of one database. Dictionary and custom entries share this code. */
export interface SearchIndex extends EntryCache {
  lexicon: Lexicon;
  findExactHits(keys: KeysByLanguage): Promise<ExactHit[]>;
  findPartialHits(query: PartialQuery): Promise<RankedHit[]>;
  listKeysInRange(range: KeyRange): Promise<string[]>;
}

export function createSearchIndex(reader: SqlReader, loadEntries: LoadEntries): SearchIndex {
  return {
    lexicon: createLexicon(reader),
    findExactHits: (keys) => findExactHits(reader, keys),
    findPartialHits: (query) => findPartialHits(reader, query),
    listKeysInRange: (range) => listKeysInRange(reader, range),
    ...createEntryCache(loadEntries),
  };
}
