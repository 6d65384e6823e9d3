import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { TEXT_STYLES } from "@/src/lib/theme/typography";
import { MorphemeText } from "./morpheme-text";

const LEGEND_KINDS = ["prefix", "root", "suffix", "ending"] as const;
const LEGEND_LABEL = "Legend: prefix dashed, root solid, suffix dotted, ending double underline";

export function MorphemeLegend(): ReactNode {
  return (
    <View accessible role="group" aria-label={LEGEND_LABEL} style={styles.legend}>
      {LEGEND_KINDS.map((kind) => (
        <MorphemeText key={kind} kind={kind} style={TEXT_STYLES.heading}>
          {kind}
        </MorphemeText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 16,
    rowGap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 12,
  },
});
