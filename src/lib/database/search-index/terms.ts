import type { SqlExecutor } from "@/src/lib/database/sql-connection";
import { insertRows } from "@/src/lib/database/sql-statements";
import { foldSpelling, normalizeSpelling } from "@/src/lib/esperanto/normalization";
import type { PartOfSpeech } from "@/src/lib/esperanto/part-of-speech";

export interface Term {
  spelling: string;
  entryId: number;
  /** The index of the gloss, or null for the headword. */
  senseIndex: number | null;
  isVerb: boolean;
}

export function removeInfinitiveMarker(text: string): string {
  return text.replace(/^to /, "");
}

export function removeParentheses(gloss: string): string {
  return gloss.replace(/ ?\([^)]*\)/g, "").trim();
}

/** Normalizes a gloss or an English query. "toward(s)" becomes "towards". */
export function normalizeEnglish(text: string): string {
  return normalizeSpelling(text.replace(/[()]/g, ""));
}

/** A gloss is indexed without its leading "to ", both without and with its parentheses. */
export function listGlossSpellings(gloss: string): string[] {
  const spellings = [removeParentheses(gloss), gloss].map((text) =>
    removeInfinitiveMarker(normalizeEnglish(text)),
  );
  return [...new Set(spellings)].filter((spelling) => spelling !== "");
}

export function listTerms(
  entryId: number,
  { eo, en, pos }: { eo: string; en: readonly string[]; pos: PartOfSpeech },
): Term[] {
  const glossTerms = en.flatMap((gloss, senseIndex) => {
    const isVerb = pos === "verb" || gloss.startsWith("to ");
    return listGlossSpellings(gloss).map((spelling) => ({ spelling, entryId, senseIndex, isVerb }));
  });
  const spelling = normalizeSpelling(eo);
  return [{ spelling, entryId, senseIndex: null, isVerb: pos === "verb" }, ...glossTerms];
}

/** Inserts `terms`, which rank in the given order and after all existing terms. */
export function insertTerms(executor: SqlExecutor, terms: readonly Term[]): Promise<void> {
  const rows = terms.map(({ spelling, entryId, senseIndex, isVerb }) => {
    const key = foldSpelling(spelling);
    return { key, spelling: spelling === key ? null : spelling, entryId, senseIndex, isVerb };
  });
  return insertRows(executor, "term", rows);
}
