import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";

/** A screen's footer of buttons, side by side where they fit and stacked otherwise. */
export function ButtonBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.bar}>
      {Children.map(children, (button) => button && <View style={styles.slot}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 12,
  },
  slot: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
