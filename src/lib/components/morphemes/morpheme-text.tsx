import type { ReactNode } from "react";
import { StyleSheet, Text, View, type TextProps } from "react-native";
import Svg, { Line } from "react-native-svg";
import type { MorphemeKind } from "@/src/lib/esperanto/morpheme";
import type { ColorName, Palette } from "@/src/lib/theme/palettes";

const COLOR_BY_KIND: Record<MorphemeKind, ColorName> = {
  prefix: "prefix",
  root: "accent",
  suffix: "suffix",
  ending: "ending",
  other: "text",
};

const UNDERLINE_HEIGHT = 4;

// Android ignores textDecorationStyle and textDecorationColor, so underlines are drawn.
function Underline({ kind, color }: { kind: MorphemeKind; color: string }): ReactNode {
  if (kind === "other") return null;
  if (kind === "root")
    return <View style={[styles.underline, styles.solid, { borderColor: color }]} />;
  if (kind === "ending")
    return <View style={[styles.underline, styles.double, { borderColor: color }]} />;
  return (
    <View style={styles.underline}>
      <Svg width="100%" height={UNDERLINE_HEIGHT}>
        <Line
          x1={0}
          y1={2}
          x2="100%"
          y2={2}
          stroke={color}
          strokeWidth={2}
          strokeDasharray={kind === "prefix" ? "6 3" : "2 2"}
        />
      </Svg>
    </View>
  );
}

interface MorphemeTextProps extends TextProps {
  kind: MorphemeKind;
  /** A prop, because a theme subscription per morpheme slows down long lists. */
  palette: Palette;
}

/** Text in the color and with the underline of a morpheme kind. */
export function MorphemeText({ kind, palette, style, ...textProps }: MorphemeTextProps): ReactNode {
  const color = palette[COLOR_BY_KIND[kind]];
  return (
    <View style={styles.morpheme}>
      <Text {...textProps} style={[style, { color }]} />
      <Underline kind={kind} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  morpheme: { maxWidth: "100%" },
  underline: { position: "absolute", left: 0, right: 0, bottom: 0, height: UNDERLINE_HEIGHT },
  solid: { bottom: 1, borderBottomWidth: 2 },
  double: { borderTopWidth: 1, borderBottomWidth: 1 },
});
