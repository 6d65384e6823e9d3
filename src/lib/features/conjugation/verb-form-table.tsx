import chunk from "lodash/chunk";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { RowGroup } from "@/src/lib/components/layout/card";
import { MorphemeWord } from "@/src/lib/components/morphemes/morpheme-word";
import { estimateWordWidth } from "@/src/lib/components/morphemes/word-width";
import type { Entry } from "@/src/lib/database/entry";
import { conjugateVerb, VERB_FORMS } from "@/src/lib/esperanto/conjugation";
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from "@/src/lib/theme/layout";
import { WORD_SIZES } from "@/src/lib/theme/typography";

/** Two page margins, two row paddings and the gap between the columns. */
const TWO_COLUMN_SPACING = 5 * PAGE_MARGIN;

/** The six simple forms, in two columns where they fit and otherwise in one. */
export function VerbFormTable({ verb }: { verb: Entry }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const formWidth = estimateWordWidth(
    conjugateVerb(verb.morphemes, "as"),
    WORD_SIZES.row * fontScale,
  );
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH);
  const columnCount = 2 * formWidth + TWO_COLUMN_SPACING <= contentWidth ? 2 : 1;
  return (
    <RowGroup>
      {chunk(VERB_FORMS, columnCount).map((forms, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {forms.map(({ name, ending }) => (
            <View key={name} style={styles.cell}>
              <SecondaryText variant="caption">{name}</SecondaryText>
              <MorphemeWord morphemes={conjugateVerb(verb.morphemes, ending)} />
            </View>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: PAGE_MARGIN,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
  },
  cell: { flex: 1 },
});
