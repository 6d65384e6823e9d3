import Papa from "papaparse";
import { formatCount } from "@/src/lib/components/format-count";
import { FileRefusalError } from "@/src/lib/features/backup/file-refusal";
import { MAX_CSV_ROW_LENGTH } from "@/src/lib/features/backup/limits";
import { unescapeFormula } from "./csv-cells";

export interface CsvRow {
  /** Physical line numbers, from 1. They differ when a quoted cell holds line breaks. */
  firstLine: number;
  lastLine: number;
  /** Trimmed, and without the apostrophe that escapes a formula. */
  cells: string[];
  /** True when a quoted cell has no proper end, so the row may include later rows. */
  hasQuoteError: boolean;
}

/** Papa Parse reads a quote as plain text if a space precedes it: `hundo, "dog, hound"`. */
function trimQuotedCells(text: string, delimiter: string): string {
  const quotedCell = new RegExp(
    `(^|${delimiter}) *("[^"]*(?:""[^"]*)*") *(?=${delimiter}|$)`,
    "gm",
  );
  return text.replace(quotedCell, "$1$2");
}

/** Returns the first `maxRowCount` rows of `text` that are not empty. Throws for an overlong row. */
export function parseRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let firstLine = 1;
  // Papa Parse expects one kind of line break, and an edited file may mix them.
  Papa.parse<string[]>(trimQuotedCells(text.replace(/\r\n?/g, "\n"), delimiter), {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step({ data, errors }, parser) {
      const rowText = data.join(delimiter);
      const hasQuoteError = errors.length > 0;
      if (rowText.length > MAX_CSV_ROW_LENGTH && !hasQuoteError) {
        throw new FileRefusalError(
          `Line ${firstLine} is too long`,
          `It has more than ${formatCount(MAX_CSV_ROW_LENGTH, "character")}. Put each word on a row of its own.`,
        );
      }
      const lastLine = firstLine + rowText.split("\n").length - 1;
      const cells = data.map((cell) => unescapeFormula(cell.trim()));
      if (cells.some((cell) => cell !== "")) {
        rows.push({ firstLine, lastLine, cells, hasQuoteError });
      }
      firstLine = lastLine + 1;
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}
