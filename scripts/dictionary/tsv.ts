import { readFileSync } from "node:fs";
import type { z } from "zod";

/** A parsed row and its "file:line". */
export type Located<Row> = Row & { location: string };

export class RowError extends Error {
  constructor(row: { location: string }, message: string) {
    super(`${row.location}: ${message}`);
  }
}

/** Reads a TSV file whose header equals the keys of `schema`. Throws a `RowError` for a bad row. */
export function readTsv<Schema extends z.ZodObject>(
  filePath: string,
  schema: Schema,
): Located<z.output<Schema>>[] {
  const columns = Object.keys(schema.shape);
  const [header, ...lines] = new TextDecoder().decode(readFileSync(filePath)).split(/\r?\n/);
  if (header !== columns.join("\t")) {
    throw new RowError({ location: `${filePath}:1` }, `expected the columns ${columns.join(", ")}`);
  }

  return lines.flatMap((line, index) => {
    if (line === "") return [];
    const location = `${filePath}:${index + 2}`;
    if (line.includes("\ufffd")) throw new RowError({ location }, "invalid UTF-8");
    const cells = line.split("\t");
    if (cells.length !== columns.length) {
      throw new RowError({ location }, `expected ${columns.length} columns, found ${cells.length}`);
    }
    const result = schema.safeParse(
      Object.fromEntries(columns.map((column, columnIndex) => [column, cells[columnIndex]])),
    );
    if (result.success) return [{ ...result.data, location }];
    const messages = result.error.issues.map(
      ({ path, message }) => `${path.join(".")}: ${message}`,
    );
    throw new RowError({ location }, messages.join("; "));
  });
}

/** Maps the values of `column` to their rows. Throws a `RowError` for a repeated value. */
export function indexByColumn<Row extends { location: string }, Column extends keyof Row & string>(
  rows: Iterable<Row>,
  column: Column,
): Map<Row[Column], Row> {
  const rowByValue = new Map<Row[Column], Row>();
  for (const row of rows) {
    const earlierRow = rowByValue.get(row[column]);
    if (earlierRow) {
      throw new RowError(row, `${column} "${String(row[column])}" repeats ${earlierRow.location}`);
    }
    rowByValue.set(row[column], row);
  }
  return rowByValue;
}
