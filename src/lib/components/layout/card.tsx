import { Children, Fragment, isValidElement, memo, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { PAGE_MARGIN, RADII } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";

interface CardProps {
  color?: "surface" | "accentSurface";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ color = "surface", style, children }: CardProps): ReactNode {
  return (
    <View style={[styles.card, { backgroundColor: usePalette()[color] }, style]}>{children}</View>
  );
}

export const Divider = memo(function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: usePalette().divider }]} />;
});

/** A card without padding that puts a divider between its children. */
export function RowGroup({ style, children }: Omit<CardProps, "color">): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card style={[styles.rowGroup, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: PAGE_MARGIN, overflow: "hidden" },
  rowGroup: { padding: 0 },
  divider: { height: 1 },
});
