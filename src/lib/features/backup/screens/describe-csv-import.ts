import truncate from "lodash/truncate";
import { formatCount } from "@/src/lib/components/format-count";
import { FIELD_TITLES } from "@/src/lib/features/backup/csv/csv-cells";
import type { CsvEntry, WordList } from "@/src/lib/features/backup/csv/csv-entries";
import type { CsvRow } from "@/src/lib/features/backup/csv/csv-rows";
import type { CsvTable } from "@/src/lib/features/backup/csv/csv-table";
import type { CsvImportPlan } from "@/src/lib/features/backup/csv/plan-csv-import";
import type { PreviewContent, PreviewRow } from "./preview-content";

/** Text that failed validation can be very long. This much identifies it. */
const MAX_EXCERPT_LENGTH = 120;

function createExcerpt(cells: readonly string[]): string {
  return truncate(cells.filter(Boolean).join(", "), { length: MAX_EXCERPT_LENGTH });
}

function getRowLocation({ firstLine, lastLine }: CsvRow): { key: string; lineLabel: string } {
  const lineLabel = firstLine === lastLine ? `Line ${firstLine}` : `Lines ${firstLine}–${lastLine}`;
  return { key: lineLabel, lineLabel };
}

function toEntryRow(entry: CsvEntry, remark?: string): PreviewRow {
  return { kind: "entry", ...getRowLocation(entry.row), entry, remark };
}

function listNotices({ header, fields, titleRowCount, ignoredColumnNames }: CsvTable): string[] {
  const notices: string[] = [];
  if (!header) {
    const titles = fields.flatMap((field) => (field ? FIELD_TITLES[field] : []));
    notices.push(`There’s no header row, so the columns are read as ${titles.join(", ")}.`);
  }
  if (titleRowCount > 0) {
    notices.push(`Not imported: ${formatCount(titleRowCount, "row")} above the header.`);
  }
  if (ignoredColumnNames.length > 0) {
    notices.push(`Columns not imported: ${createExcerpt(ignoredColumnNames)}.`);
  }
  return notices;
}

export function describeCsvImport(
  { table, rejectedRows }: WordList,
  { newEntries, duplicates }: CsvImportPlan,
): PreviewContent {
  const counts = [
    formatCount(newEntries.length, "new word"),
    formatCount(duplicates.length, "duplicate"),
    formatCount(rejectedRows.length, "row with a problem", "rows with problems"),
  ];
  return {
    summary: `${counts.join(", ")}.`,
    notices: listNotices(table),
    sections: [
      {
        title: "Can’t be imported",
        items: rejectedRows.map(({ row, reason }) => ({
          kind: "rejected",
          ...getRowLocation(row),
          text: createExcerpt(row.cells),
          reason,
        })),
      },
      {
        title: "Duplicates to skip",
        items: duplicates.map(({ entry, earlierLine }) =>
          toEntryRow(
            entry,
            earlierLine ? `Same word as line ${earlierLine}` : "Already in your custom entries",
          ),
        ),
      },
      { title: "New words", items: newEntries.map((entry) => toEntryRow(entry)) },
    ],
    confirmLabel: newEntries.length > 0 ? `Import ${formatCount(newEntries.length, "word")}` : null,
  };
}
