import type { SqlReader } from "@/src/lib/database/sql-connection";
import { getPrefixCondition } from "@/src/lib/database/sql-statements";
import type { Lexicon } from "@/src/lib/esperanto/conversion";
import {
  foldSpelling,
  hasDiacritics,
  normalizeSpelling,
  toSearchKey,
} from "@/src/lib/esperanto/normalization";
import { LANGUAGE_CONDITIONS } from "./schema";

const SELECT_HEADWORD = `
  SELECT 1 FROM term WHERE ${LANGUAGE_CONDITIONS.eo} AND coalesce(spelling, key) GLOB $pattern`;
const IS_HEADWORD = `${SELECT_HEADWORD} AND key = $key LIMIT 1`;
const STARTS_HEADWORD = `
  ${SELECT_HEADWORD} AND ${getPrefixCondition("key", "$key")} LIMIT 1`;
const MATCHES_ENGLISH_WORD = "SELECT 1 FROM en_words WHERE en_words MATCH ? LIMIT 1";

/** `text` consists of letters, so it has no GLOB syntax. */
function getHeadwordParameters(text: string, patternEnd: "" | "*"): Record<string, string> {
  const spelling = normalizeSpelling(text);
  // The traditional H-system writes ŭ as a plain u: "chirkau".
  return { $key: foldSpelling(spelling), $pattern: spelling.replace(/u/g, "[uŭ]") + patternEnd };
}

export function createLexicon(reader: SqlReader): Lexicon {
  // The index is folded, and "ŝame" is not the English word "same".
  function matchesEnglishWord(text: string, expressionEnd: "" | "*"): boolean {
    const expression = `"${toSearchKey(text)}"${expressionEnd}`;
    return !hasDiacritics(text) && reader.hasRowSync(MATCHES_ENGLISH_WORD, [expression]);
  }
  return {
    isHeadword: (text) => reader.hasRowSync(IS_HEADWORD, getHeadwordParameters(text, "")),
    startsHeadword: (text) => reader.hasRowSync(STARTS_HEADWORD, getHeadwordParameters(text, "*")),
    isEnglishWord: (text) => matchesEnglishWord(text, ""),
    startsEnglishWord: (text) => matchesEnglishWord(text, "*"),
  };
}
