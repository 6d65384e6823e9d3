import type { ReactNode } from "react";
import { StrongText } from "@/src/lib/components/app-text";
import { ScrollingTable } from "@/src/lib/components/layout/scrolling-table";
import { CORRELATIVE_BEGINNINGS, CORRELATIVE_ENDINGS } from "@/src/lib/esperanto/correlatives";
import type { GetExample } from "@/src/lib/features/guide/examples";
import { ExampleCell } from "./example-views";

/** Fits "individual". */
const ROW_TITLE_WIDTH = 64;
/** Fits "for some reason" on one line, which keeps the words of a row aligned. */
const MIN_CELL_WIDTH = 100;

function renderTitle(text: string, meaning: string): ReactNode {
  return (
    <>
      <StrongText>{text}</StrongText>
      {`\n${meaning}`}
    </>
  );
}

export function CorrelativeTable({ getExample }: { getExample: GetExample }): ReactNode {
  const rows = CORRELATIVE_ENDINGS.map((ending) => ({
    title: renderTitle(`-${ending.text}`, ending.meaning),
    cells: CORRELATIVE_BEGINNINGS.map((beginning) => (
      <ExampleCell key={beginning.text} example={getExample(beginning.text + ending.text)} />
    )),
  }));
  return (
    <ScrollingTable
      columnTitles={CORRELATIVE_BEGINNINGS.map(({ text, meaning }) =>
        renderTitle(`${text}-`, meaning),
      )}
      rows={rows}
      rowTitleWidth={ROW_TITLE_WIDTH}
      minCellWidth={MIN_CELL_WIDTH}
    />
  );
}
