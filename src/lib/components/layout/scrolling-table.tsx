import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { RADII } from "@/src/lib/theme/layout";
import { RowGroup } from "./card";

interface ScrollingTableProps {
  columnTitles: readonly ReactNode[];
  rows: readonly { title: ReactNode; cells: readonly ReactNode[] }[];
  /** Widths in points, at a font scale of 1. */
  rowTitleWidth: number;
  minCellWidth: number;
}

/** A table that fills the page width, and scrolls sideways when it needs more. */
export function ScrollingTable({
  columnTitles,
  rows,
  rowTitleWidth,
  minCellWidth,
}: ScrollingTableProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const headerRow = {
    title: "",
    cells: columnTitles.map((title, index) => (
      <SecondaryText key={index} variant="caption">
        {title}
      </SecondaryText>
    )),
  };
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      style={styles.viewport}
      contentContainerStyle={styles.growing}
    >
      <RowGroup style={styles.growing}>
        {[headerRow, ...rows].map(({ title, cells }, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <SecondaryText variant="caption" style={{ width: rowTitleWidth * fontScale }}>
              {title}
            </SecondaryText>
            {cells.map((cell, index) => (
              <View key={index} style={[styles.growing, { width: minCellWidth * fontScale }]}>
                {cell}
              </View>
            ))}
          </View>
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, borderRadius: RADII.card },
  growing: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 10,
  },
});
