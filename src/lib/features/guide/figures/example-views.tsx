import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { EntryRow } from "@/src/lib/components/entries/entry-row";
import { WordCard } from "@/src/lib/components/entries/word-card";
import { useOpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { Icon } from "@/src/lib/components/icon";
import { RowGroup } from "@/src/lib/components/layout/card";
import { MorphemeWord } from "@/src/lib/components/morphemes/morpheme-word";
import { findEnding } from "@/src/lib/esperanto/endings";
import { getStemParts } from "@/src/lib/esperanto/morpheme";
import type { Example } from "@/src/lib/features/guide/examples";
import { WORD_SIZES } from "@/src/lib/theme/typography";

export function ExampleCard({ title, example }: { title: string; example: Example }): ReactNode {
  const { word, morphemes, entry, meaning, meaningSummary } = example;
  const detail = entry ? meaningSummary : (findEnding(word)?.meaning ?? "");
  return <WordCard title={title} morphemes={morphemes} meaning={meaning} detail={detail} />;
}

/** A small word above its meaning, for a table. */
export function ExampleCell({ example }: { example: Example }): ReactNode {
  const { word, morphemes, meaning } = example;
  return (
    <View accessible role="group" aria-label={`${word}, ${meaning}`} style={styles.cell}>
      <MorphemeWord morphemes={morphemes} fontSize={WORD_SIZES.table} role="none" />
      <SecondaryText variant="caption">{meaning}</SecondaryText>
    </View>
  );
}

/** Rows that open the entries of `examples`. */
export function ExampleEntryList({ examples }: { examples: readonly Example[] }): ReactNode {
  const openEntry = useOpenEntry();
  return (
    <RowGroup>
      {examples.map(
        ({ entry, morphemes, meaningSummary }) =>
          entry && (
            <EntryRow
              key={entry.entryRef}
              entry={entry}
              onOpen={openEntry}
              reason={getStemParts(morphemes).length > 1 ? meaningSummary : undefined}
              trailing={<Icon name="disclosure" size={20} />}
            />
          ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  cell: { gap: 4 },
});
