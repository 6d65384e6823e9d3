import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { RowGroup } from "@/src/lib/components/layout/card";
import { MorphemeWord } from "@/src/lib/components/morphemes/morpheme-word";
import type { Affix } from "@/src/lib/esperanto/affixes";
import type { GetExample } from "@/src/lib/features/guide/examples";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { ExampleCell } from "./example-views";

function AffixCell({ affix: { text, kind, meaning } }: { affix: Affix }): ReactNode {
  const spelling = kind === "prefix" ? `${text}-` : `-${text}-`;
  return (
    <View accessible role="group" aria-label={`${text}, ${kind}, ${meaning}`} style={styles.affix}>
      <MorphemeWord morphemes={[{ text: spelling, kind }]} role="none" />
      <AppText variant="secondary">{meaning}</AppText>
    </View>
  );
}

interface AffixListProps {
  affixes: readonly Affix[];
  getExample: GetExample;
}

export function AffixList({ affixes, getExample }: AffixListProps): ReactNode {
  return (
    <RowGroup>
      {affixes.map((affix) => (
        <View key={affix.text} style={styles.row}>
          <AffixCell affix={affix} />
          <View style={styles.example}>
            <ExampleCell example={getExample(affix.example)} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 8,
    paddingBottom: 10,
  },
  affix: { flex: 2, gap: 4 },
  example: { flex: 3 },
});
