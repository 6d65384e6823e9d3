import { CORRELATIVE_BEGINNINGS, CORRELATIVE_ENDINGS } from "@/src/lib/esperanto/correlatives";
import type { Figure } from "@/src/lib/features/guide/guide-page";

/** Lists the words whose examples `FigureView` needs for `figure`. */
export function listExampleWords(figure: Figure): readonly string[] {
  switch (figure.type) {
    case "wordCard":
      return [figure.word];
    case "entryList":
      return figure.headwords;
    case "affixList":
      return figure.affixes.map(({ example }) => example);
    case "correlativeTable":
      return CORRELATIVE_ENDINGS.flatMap((ending) =>
        CORRELATIVE_BEGINNINGS.map((beginning) => beginning.text + ending.text),
      );
    case "searchChips":
    case "colorLegend":
    case "conversionTable":
      return [];
  }
}
