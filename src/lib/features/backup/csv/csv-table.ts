import isEqual from "lodash/isEqual";
import orderBy from "lodash/orderBy";
import { formatCount } from "@/src/lib/components/format-count";
import { FileRefusalError } from "@/src/lib/features/backup/file-refusal";
import { MAX_CSV_ROW_COUNT } from "@/src/lib/features/backup/limits";
import { countEsperantoCells, detectLayout, type CsvLayout } from "./csv-layout";
import { parseRows, type CsvRow } from "./csv-rows";

export interface CsvTable extends CsvLayout {
  /** The rows below the header, or all rows if there is none. */
  rows: CsvRow[];
  /** The number of rows above the header, such as a title. */
  titleRowCount: number;
  /** The names of the columns that hold text and have no field. */
  ignoredColumnNames: string[];
}

/** A tie goes to the last one. A cell rarely contains a tab: "kuko\tcake, pie". */
const DELIMITERS = [";", ",", "\t"];
/** The start of a file that decides its layout: any title, the header and enough words. */
const SAMPLE_ROW_COUNT = 100;
const SAMPLE_LENGTH = 50_000;

/**
 * Papa Parse picks the delimiter that gives the most even cell counts, which a title or the
 * semicolons between meanings mislead. This picks the one that gives a header or headwords.
 */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const sampleRows = parseRows(text.slice(0, SAMPLE_LENGTH), delimiter, SAMPLE_ROW_COUNT);
    const splitRows = sampleRows.filter(({ cells }) => cells.length > 1);
    const { header, fields } = detectLayout(splitRows);
    return {
      delimiter,
      hasHeader: header !== undefined,
      headwordCount: countEsperantoCells(splitRows, fields.indexOf("eo")),
      splitRowCount: splitRows.length,
      startsWithHeadword: fields[0] === "eo",
    };
  });
  const criteria = ["hasHeader", "headwordCount", "splitRowCount", "startsWithHeadword"];
  const usableCandidates = candidates.filter(({ splitRowCount }) => splitRowCount > 0);
  return orderBy(usableCandidates, criteria).at(-1)?.delimiter ?? ",";
}

function listIgnoredColumnNames({ header, fields }: CsvLayout, rows: readonly CsvRow[]): string[] {
  return fields.flatMap((field, index) => {
    if (field || !rows.some(({ cells }) => cells[index])) return [];
    return header?.cells[index] || `column ${index + 1}`;
  });
}

/** Splits `text` into rows and columns. Throws a `FileRefusalError`. */
export function readCsvTable(text: string): CsvTable {
  const allRows = parseRows(text, detectDelimiter(text), MAX_CSV_ROW_COUNT + SAMPLE_ROW_COUNT + 1);
  const malformedRow = allRows.find(({ hasQuoteError }) => hasQuoteError);
  if (malformedRow) {
    throw new FileRefusalError(
      `Check the quotation marks on line ${malformedRow.firstLine}`,
      'A cell that starts with " must also end with ", or Vortero can’t tell where the next row begins. Fix that row and choose the file again.',
    );
  }

  const layout = detectLayout(allRows.slice(0, SAMPLE_ROW_COUNT));
  const headerIndex = layout.header ? allRows.indexOf(layout.header) : -1;
  const bodyRows = allRows.slice(headerIndex + 1);
  if (bodyRows.length > MAX_CSV_ROW_COUNT) {
    throw new FileRefusalError(
      "This file has too many rows",
      `Vortero imports up to ${formatCount(MAX_CSV_ROW_COUNT, "row")} at a time. Split the list into smaller files.`,
    );
  }
  // Concatenated files repeat their header.
  const rows = bodyRows.filter(({ cells }) => !isEqual(cells, layout.header?.cells));
  if (rows.length === 0) {
    throw new FileRefusalError(
      "This file has no words",
      "Put one word on each row, with its English meaning in the next column.",
    );
  }
  return {
    ...layout,
    rows,
    titleRowCount: Math.max(headerIndex, 0),
    ignoredColumnNames: listIgnoredColumnNames(layout, rows),
  };
}
