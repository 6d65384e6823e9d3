/** The columns of an export, in order. */
export const CSV_FIELDS = ["eo", "en", "pos", "root", "note"] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

export const FIELD_TITLES: Record<CsvField, string> = {
  eo: "Esperanto",
  en: "English",
  pos: "Part of speech",
  root: "Root",
  note: "Note",
};

/**
 * Matches the cells that an export prefixes with an apostrophe, so that no spreadsheet evaluates
 * them. It includes cells that already look prefixed, which makes the prefix reversible.
 */
export const FORMULA_START = /^'*[=+\-@]/;

export function unescapeFormula(cell: string): string {
  return FORMULA_START.test(cell) ? cell.replace(/^'/, "") : cell;
}

/** A semicolon separates glosses, so one inside a gloss is doubled. */
export function joinGlosses(glosses: readonly string[]): string {
  return glosses.map((gloss) => gloss.replaceAll(";", ";;")).join("; ");
}

/** Reverses `joinGlosses`, except for spaces. A line break also separates glosses. */
export function splitGlosses(cell: string): string[] {
  return cell.replace(/;;?/g, (semicolons) => (semicolons === ";;" ? ";" : "\n")).split("\n");
}
