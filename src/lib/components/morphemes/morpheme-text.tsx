import mapValues from "lodash/mapValues";
import memoize from "lodash/memoize";
import { memo, type ReactNode } from "react";
import { StyleSheet, Text, View, type TextProps } from "react-native";
import Svg, { Line } from "react-native-svg";
import type { MorphemeKind } from "@/src/lib/esperanto/morpheme";
import type { ColorName, Palette } from "@/src/lib/theme/palettes";
import { usePalette } from "@/src/lib/theme/use-palette";

const COLOR_BY_KIND: Record<MorphemeKind, ColorName> = {
  prefix: "prefix",
  root: "accent",
  suffix: "suffix",
  ending: "ending",
  other: "text",
};

const UNDERLINE_HEIGHT = 2;

const getColorStyles = memoize((palette: Palette) =>
  StyleSheet.create(
    mapValues(COLOR_BY_KIND, (name) => ({ color: palette[name], borderColor: palette[name] })),
  ),
);

// iOS draws a dashed or dotted border only on all four sides.
const AffixUnderline = memo(function AffixUnderline({
  kind,
}: {
  kind: "prefix" | "suffix";
}): ReactNode {
  return (
    <Svg width="100%" height={UNDERLINE_HEIGHT} style={styles.affixUnderline}>
      <Line
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={usePalette()[kind]}
        strokeWidth={UNDERLINE_HEIGHT}
        strokeDasharray={kind === "prefix" ? "6 3" : "2 2"}
      />
    </Svg>
  );
});

interface MorphemeTextProps extends TextProps {
  kind: MorphemeKind;
}

/**
 * Text in the color and with the underline of a morpheme kind. Android ignores
 * `textDecorationStyle` and `textDecorationColor`, so an underline is a border or a drawn line.
 */
export const MorphemeText = memo(function MorphemeText({
  kind,
  style,
  ...textProps
}: MorphemeTextProps): ReactNode {
  const colorStyle = getColorStyles(usePalette())[kind];
  const text = <Text {...textProps} style={[styles.morpheme, styles[kind], colorStyle, style]} />;
  switch (kind) {
    case "root":
    case "other":
      return text;
    case "ending":
      return <View style={[styles.morpheme, styles.secondUnderline, colorStyle]}>{text}</View>;
    case "prefix":
    case "suffix":
      return (
        <View style={styles.morpheme}>
          {text}
          <AffixUnderline kind={kind} />
        </View>
      );
  }
});

const styles = StyleSheet.create({
  morpheme: { maxWidth: "100%" },
  prefix: { paddingBottom: UNDERLINE_HEIGHT },
  root: { borderBottomWidth: UNDERLINE_HEIGHT },
  suffix: { paddingBottom: UNDERLINE_HEIGHT },
  ending: { borderBottomWidth: 1 },
  other: { paddingBottom: UNDERLINE_HEIGHT },
  // The margin keeps the three points of a double underline from making the word taller.
  secondUnderline: { paddingBottom: 1, borderBottomWidth: 1, marginBottom: -1 },
  affixUnderline: { position: "absolute", bottom: 0 },
});
