export type Language = "eo" | "en";

/** SQL conditions on `term` that select one language and its partial index. */
export const LANGUAGE_CONDITIONS: Record<Language, string> = {
  eo: "senseIndex IS NULL",
  en: "senseIndex IS NOT NULL",
};

// The FTS5 tables store only row ids. Queries verify match positions against `term.key`.
const FTS_OPTIONS = "content = '', detail = none, columnsize = 0";

function buildLanguageSchema(language: Language): string {
  const condition = LANGUAGE_CONDITIONS[language];
  const words = `${language}_words`;
  const trigrams = `${language}_trigrams`;
  // The space appended to a key makes its last two characters the start of a trigram.
  return `
    CREATE INDEX ${language}_term_by_key ON term (key) WHERE ${condition};
    CREATE VIRTUAL TABLE ${words}
      USING fts5(text, tokenize = ascii, prefix = '1 2 3', ${FTS_OPTIONS});
    CREATE VIRTUAL TABLE ${trigrams}
      USING fts5(text, tokenize = 'trigram case_sensitive 1', ${FTS_OPTIONS});

    CREATE TRIGGER ${language}_term_inserted AFTER INSERT ON term WHEN new.${condition} BEGIN
      INSERT INTO ${words} (rowid, text) VALUES (new.id, new.key);
      INSERT INTO ${trigrams} (rowid, text) VALUES (new.id, new.key || ' ');
    END;
    CREATE TRIGGER ${language}_term_deleted AFTER DELETE ON term WHEN old.${condition} BEGIN
      INSERT INTO ${words} (${words}, rowid, text) VALUES ('delete', old.id, old.key);
      INSERT INTO ${trigrams} (${trigrams}, rowid, text) VALUES ('delete', old.id, old.key || ' ');
    END;`;
}

/**
 * The search index of both databases. A term is a headword or a gloss. Its id is its rank, so an
 * FTS5 scan yields the best matches first and can stop early. A change here also needs a
 * migration that rebuilds the index of the user database.
 */
export const SEARCH_INDEX_SCHEMA = `
  CREATE TABLE term (
    id INTEGER PRIMARY KEY,
    key TEXT NOT NULL,
    spelling TEXT, -- NULL when equal to key
    entryId INTEGER NOT NULL,
    senseIndex INTEGER, -- NULL for a headword
    isVerb INTEGER NOT NULL
  );
  ${buildLanguageSchema("eo")}
  ${buildLanguageSchema("en")}`;

export const FTS_TABLES = ["eo_words", "eo_trigrams", "en_words", "en_trigrams"];
