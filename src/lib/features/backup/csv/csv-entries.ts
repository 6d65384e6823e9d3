import truncate from "lodash/truncate";
import type { DictionaryRepo } from "@/src/lib/database/dictionary/dictionary-repo";
import type { CustomEntryInput, Root } from "@/src/lib/database/entry";
import { processInBatches, type ReportProgress } from "@/src/lib/database/user-data/batches";
import { convertXPairs } from "@/src/lib/esperanto/conversion";
import type { Morpheme } from "@/src/lib/esperanto/morpheme";
import { cleanText, normalizeSpelling } from "@/src/lib/esperanto/normalization";
import { inferPartOfSpeech } from "@/src/lib/esperanto/part-of-speech-inference";
import { attachMorphemes } from "@/src/lib/features/backup/attach-morphemes";
import {
  customEntrySchema,
  toFormValues,
} from "@/src/lib/features/custom-entries/custom-entry-schema";
import { splitGlosses, type CsvField } from "./csv-cells";
import type { CsvLayout } from "./csv-layout";
import { findPartOfSpeech } from "./csv-names";
import type { CsvRow } from "./csv-rows";
import { readCsvTable, type CsvTable } from "./csv-table";

interface AcceptedRow extends CustomEntryInput {
  row: CsvRow;
}

export interface CsvEntry extends AcceptedRow {
  morphemes: Morpheme[];
}

interface RejectedRow {
  row: CsvRow;
  reason: string;
}

export interface WordList {
  table: CsvTable;
  entries: CsvEntry[];
  rejectedRows: RejectedRow[];
}

/** Returns the cells of `field`, one per line. */
function getFieldText({ fields }: CsvLayout, { cells }: CsvRow, field: CsvField): string {
  return cells.filter((cell, index) => cell !== "" && fields[index] === field).join("\n");
}

/** The app shows a root with a hyphen, "san-", so people write it that way too. */
function getRootText(layout: CsvLayout, row: CsvRow): string {
  return convertXPairs(normalizeSpelling(getFieldText(layout, row, "root"))).replaceAll("-", "");
}

function validateRow(
  layout: CsvLayout,
  row: CsvRow,
  rootByText: ReadonlyMap<string, Root>,
): AcceptedRow | RejectedRow {
  const extraCell = row.cells.slice(layout.fields.length).find((cell) => cell !== "");
  if (extraCell !== undefined) {
    const advice = "Put quotation marks around a cell that has a comma or semicolon in it.";
    return { row, reason: `“${truncate(extraCell)}” is past the last column. ${advice}` };
  }

  const eo = convertXPairs(cleanText(getFieldText(layout, row, "eo")));
  const posName = normalizeSpelling(getFieldText(layout, row, "pos"));
  const pos = posName === "" ? inferPartOfSpeech(eo) : findPartOfSpeech(posName);
  if (!pos) {
    const advice = "Use one such as noun or verb, or leave it empty.";
    return { row, reason: `“${truncate(posName)}” isn’t a part of speech. ${advice}` };
  }

  const rootText = getRootText(layout, row);
  const rootId = rootByText.get(rootText)?.id ?? null;
  if (rootText !== "" && rootId === null) {
    const advice = "Write it without an ending, or leave it empty.";
    return { row, reason: `The dictionary has no root “${truncate(rootText)}”. ${advice}` };
  }

  const en = splitGlosses(getFieldText(layout, row, "en"));
  const note = getFieldText(layout, row, "note");
  const result = customEntrySchema.safeParse(toFormValues({ eo, en, pos, rootId, note }));
  if (result.success) return { row, ...result.data };
  return { row, reason: result.error.issues[0]?.message ?? result.error.message };
}

/** Validates each row of `text` by the rules of the editor. Rejects with a `FileRefusalError`. */
export async function readWordList(
  dictionaryRepo: DictionaryRepo,
  text: string,
  reportProgress?: ReportProgress,
): Promise<WordList> {
  const table = readCsvTable(text);
  const wordList: WordList = { table, entries: [], rejectedRows: [] };

  async function validateRows(rows: readonly CsvRow[]): Promise<void> {
    const rootTexts = rows.map((row) => getRootText(table, row));
    const rootByText = await dictionaryRepo.getRootsByText(rootTexts);
    const acceptedRows: AcceptedRow[] = [];
    for (const row of rows) {
      const result = validateRow(table, row, rootByText);
      if ("reason" in result) wordList.rejectedRows.push(result);
      else acceptedRows.push(result);
    }
    wordList.entries.push(...(await attachMorphemes(dictionaryRepo, acceptedRows)));
  }

  await processInBatches(table.rows, validateRows, reportProgress);
  return wordList;
}
