import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { RowGroup } from "@/src/lib/components/layout/card";
import { ACCENTED_LETTERS } from "@/src/lib/esperanto/conversion";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";

const COLUMN_TITLES = ["Letter", "X-system", "H-system"];

export function ConversionTable(): ReactNode {
  return (
    <RowGroup>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        {COLUMN_TITLES.map((title) => (
          <SecondaryText key={title} variant="caption" style={styles.cell}>
            {title}
          </SecondaryText>
        ))}
      </View>
      {Object.entries(ACCENTED_LETTERS).map(([letter, accentedLetter]) => (
        <View
          key={letter}
          accessible
          role="group"
          aria-label={`For ${accentedLetter}, type ${letter}x or ${letter}h`}
          style={styles.row}
        >
          <AppText variant="subtitle" color="accent" style={styles.cell}>
            {accentedLetter}
          </AppText>
          <AppText variant="large" style={styles.cell}>
            {letter}x
          </AppText>
          <AppText variant="large" style={styles.cell}>
            {letter}h
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 4,
  },
  headerRow: { paddingVertical: 10 },
  cell: { flex: 1, textAlign: "center" },
});
