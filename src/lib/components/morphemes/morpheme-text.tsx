import { memo, type ReactNode } from "react";
import { StyleSheet, Text, View, type TextProps } from "react-native";
import Svg, { Line } from "react-native-svg";
import type { MorphemeKind } from "@/src/lib/esperanto/morpheme";
import type { ColorName } from "@/src/lib/theme/palettes";
import { usePalette, useTextColorStyle } from "@/src/lib/theme/use-palette";

const COLOR_BY_KIND: Record<MorphemeKind, ColorName> = {
  prefix: "prefix",
  root: "accent",
  suffix: "suffix",
  ending: "ending",
  other: "text",
};

const UNDERLINE_HEIGHT = 4;

// Android ignores textDecorationStyle and textDecorationColor, so underlines are drawn.
const Underline = memo(function Underline({ kind }: { kind: MorphemeKind }): ReactNode {
  const color = usePalette()[COLOR_BY_KIND[kind]];
  if (kind === "other") return null;
  if (kind === "root" || kind === "ending") {
    const lineStyle = kind === "root" ? styles.solid : styles.double;
    return <View style={[styles.underline, lineStyle, { borderColor: color }]} />;
  }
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
});

interface MorphemeTextProps extends TextProps {
  kind: MorphemeKind;
}

/** Text in the color and with the underline of a morpheme kind. */
export const MorphemeText = memo(function MorphemeText({
  kind,
  style,
  ...textProps
}: MorphemeTextProps): ReactNode {
  const colorStyle = useTextColorStyle(COLOR_BY_KIND[kind]);
  return (
    <View style={styles.morpheme}>
      <Text {...textProps} style={[style, colorStyle]} />
      <Underline kind={kind} />
    </View>
  );
});

const styles = StyleSheet.create({
  morpheme: { maxWidth: "100%" },
  underline: { position: "absolute", left: 0, right: 0, bottom: 0, height: UNDERLINE_HEIGHT },
  solid: { bottom: 1, borderBottomWidth: 2 },
  double: { borderTopWidth: 1, borderBottomWidth: 1 },
});
