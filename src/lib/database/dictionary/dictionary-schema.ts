import { SEARCH_INDEX_SCHEMA } from "@/src/lib/database/search-index/schema";

/** Also the separator of the source files, so no gloss contains it. */
export const GLOSS_SEPARATOR = " | ";

/** The schema of the bundled file. Its `PRAGMA user_version` is its `dataVersion`. */
export const DICTIONARY_SCHEMA = `
  CREATE TABLE entry (
    id INTEGER PRIMARY KEY,
    eo TEXT NOT NULL,
    eoNorm TEXT NOT NULL,
    en TEXT NOT NULL, -- glosses joined with GLOSS_SEPARATOR
    pos TEXT NOT NULL,
    rootId INTEGER,
    morphemes TEXT NOT NULL,
    isVerb INTEGER NOT NULL,
    isCommon INTEGER NOT NULL,
    transitivity TEXT,
    rank INTEGER NOT NULL
  );

  CREATE TABLE root (
    id INTEGER PRIMARY KEY,
    text TEXT NOT NULL UNIQUE,
    meaning TEXT NOT NULL,
    weight INTEGER NOT NULL,
    entryCount INTEGER NOT NULL,
    replacementRootId INTEGER -- set on a retired root; always names an active root
  );
  CREATE INDEX root_by_replacement ON root (replacementRootId) WHERE replacementRootId IS NOT NULL;

  CREATE TABLE family_member (
    rootId INTEGER NOT NULL,
    entryId INTEGER NOT NULL,
    PRIMARY KEY (rootId, entryId)
  ) WITHOUT ROWID;

  CREATE TABLE segmentation_exception (
    stem TEXT PRIMARY KEY,
    parts TEXT NOT NULL -- JSON array of morpheme texts
  ) WITHOUT ROWID;

  CREATE TABLE word_of_the_day (dayIndex INTEGER PRIMARY KEY, entryId INTEGER NOT NULL);

  ${SEARCH_INDEX_SCHEMA}`;
