import { SEARCH_INDEX_SCHEMA } from "@/src/lib/database/search-index/schema";

/**
 * The script at index n takes the user database from `user_version` n to n + 1.
 * Append only: a released script never changes.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE custom_entry (
    entryId INTEGER PRIMARY KEY, -- referenced by term.entryId
    id TEXT NOT NULL UNIQUE,
    eo TEXT NOT NULL,
    eoNorm TEXT NOT NULL,
    en TEXT NOT NULL, -- JSON array of glosses
    pos TEXT NOT NULL,
    rootId INTEGER,
    note TEXT,
    morphemes TEXT NOT NULL,
    duplicateKey TEXT NOT NULL UNIQUE,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX custom_entry_by_root ON custom_entry (rootId);

  CREATE TABLE favorite (
    entryRef TEXT NOT NULL PRIMARY KEY,
    addedAt TEXT NOT NULL,
    schedule TEXT -- JSON; NULL until the first practice grade
  );

  CREATE TABLE history_item (
    id TEXT NOT NULL PRIMARY KEY,
    entryRef TEXT NOT NULL,
    query TEXT NOT NULL,
    viewedAt TEXT NOT NULL
  );

  ${SEARCH_INDEX_SCHEMA}
  CREATE INDEX term_by_entry ON term (entryId);`,
];
