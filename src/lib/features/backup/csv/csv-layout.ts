import maxBy from "lodash/maxBy";
import range from "lodash/range";
import sortBy from "lodash/sortBy";
import { hasOnlyEsperantoLetters } from "@/src/lib/esperanto/alphabet";
import { convertXPairs } from "@/src/lib/esperanto/conversion";
import { cleanText } from "@/src/lib/esperanto/normalization";
import { inferPartOfSpeech } from "@/src/lib/esperanto/part-of-speech-inference";
import { CSV_FIELDS, type CsvField } from "./csv-cells";
import { findField, findPartOfSpeech, isFieldTitle } from "./csv-names";
import type { CsvRow } from "./csv-rows";

export interface CsvLayout {
  header: CsvRow | undefined;
  /** The field of each column, or undefined for a column that is not imported. */
  fields: (CsvField | undefined)[];
}

/** Fields that may have several columns, such as "Meaning 1" and "Meaning 2". */
const REPEATABLE_FIELDS: readonly CsvField[] = ["en", "note"];

function listHeaderFields({ cells }: CsvRow): CsvLayout["fields"] {
  const fields = cells.map(findField);
  return fields.map((field, index) => {
    if (!field || REPEATABLE_FIELDS.includes(field)) return field;
    // A title takes precedence over an earlier alias: "Part of speech" over "Type".
    const titleIndex = cells.findIndex((cell) => isFieldTitle(cell, field));
    const fieldIndex = titleIndex >= 0 ? titleIndex : fields.indexOf(field);
    return index === fieldIndex ? field : undefined;
  });
}

function isHeader(row: CsvRow): boolean {
  const fields = row.cells.map(findField);
  return fields.includes("eo") && fields.includes("en");
}

/** True when each word has Esperanto letters only, and an ending unless it is a function word. */
function resemblesEsperanto(cell: string): boolean {
  return convertXPairs(cleanText(cell).toLowerCase())
    .replaceAll("-", "")
    .split(" ")
    .every((word) => hasOnlyEsperantoLetters(word) && inferPartOfSpeech(word) !== "other");
}

function listTextCells(rows: readonly CsvRow[], columnIndex: number): string[] {
  return rows.map(({ cells }) => cells[columnIndex] ?? "").filter((cell) => /\p{L}/u.test(cell));
}

export function countEsperantoCells(rows: readonly CsvRow[], columnIndex: number): number {
  return listTextCells(rows, columnIndex).filter(resemblesEsperanto).length;
}

function isPartOfSpeechColumn(rows: readonly CsvRow[], columnIndex: number): boolean {
  const cells = listTextCells(rows, columnIndex);
  return cells.filter(findPartOfSpeech).length > cells.length / 2;
}

function findPartOfSpeechIndex(rows: readonly CsvRow[], columnCount: number): number | undefined {
  // With two columns, "noun" is a meaning: "substantivo,noun".
  if (columnCount <= 2) return undefined;
  const detectedIndex = range(columnCount).find((index) => isPartOfSpeechColumn(rows, index));
  // The column may be empty in every row: "estro,boss,,ĉef,Formal".
  const exportIndex = CSV_FIELDS.indexOf("pos");
  return detectedIndex ?? (listTextCells(rows, exportIndex).length === 0 ? exportIndex : undefined);
}

/** Finds the Esperanto and part-of-speech columns by content. The rest keep an export's order. */
function inferFields(rows: readonly CsvRow[]): CsvLayout["fields"] {
  const cellCounts = sortBy(rows.map(({ cells }) => cells.length).filter((count) => count > 1));
  const medianCellCount = cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 2;
  const indexes = range(Math.min(medianCellCount, CSV_FIELDS.length));
  const posIndex = findPartOfSpeechIndex(rows, indexes.length);
  const eoIndex = maxBy(
    indexes.filter((index) => index !== posIndex),
    (index) => countEsperantoCells(rows, index),
  );
  const remainingFields: CsvField[] =
    indexes.length === CSV_FIELDS.length ? ["en", "root", "note"] : ["en", "note"];
  return indexes.map((index) => {
    if (index === eoIndex) return "eo";
    if (index === posIndex) return "pos";
    const isNumbering = index === 0 && listTextCells(rows, index).length === 0;
    return isNumbering ? undefined : remainingFields.shift();
  });
}

/** Determines the columns of a file from its first `rows`. */
export function detectLayout(rows: readonly CsvRow[]): CsvLayout {
  const header = rows.find(isHeader);
  return { header, fields: header ? listHeaderFields(header) : inferFields(rows) };
}
