import capitalize from "lodash/capitalize";
import type { ReactNode } from "react";
import { ScrollingTable } from "@/src/lib/components/layout/scrolling-table";
import { MorphemeWord } from "@/src/lib/components/morphemes/morpheme-word";
import { estimateWordWidth } from "@/src/lib/components/morphemes/word-width";
import type { Entry } from "@/src/lib/database/entry";
import {
  conjugateVerb,
  PARTICIPLE_ENDINGS,
  PARTICIPLES,
  type Voice,
} from "@/src/lib/esperanto/conjugation";
import { WORD_SIZES } from "@/src/lib/theme/typography";

const TENSE_COLUMN_WIDTH = 52;

export function ParticipleTable({ verb, voice }: { verb: Entry; voice: Voice }): ReactNode {
  const rows = PARTICIPLES.filter((participle) => participle.voice === voice).map(
    ({ tense, suffix }) => ({
      title: capitalize(tense),
      cells: PARTICIPLE_ENDINGS.map(({ ending }) => (
        <MorphemeWord
          key={ending}
          morphemes={conjugateVerb(verb.morphemes, ending, suffix)}
          fontSize={WORD_SIZES.table}
        />
      )),
    }),
  );
  const widestForm = conjugateVerb(verb.morphemes, "o", "ont");
  return (
    <ScrollingTable
      columnTitles={PARTICIPLE_ENDINGS.map(({ name }) => name)}
      rows={rows}
      rowTitleWidth={TENSE_COLUMN_WIDTH}
      minCellWidth={estimateWordWidth(widestForm, WORD_SIZES.table)}
    />
  );
}
