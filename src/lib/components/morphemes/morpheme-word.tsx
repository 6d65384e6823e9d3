import clamp from "lodash/clamp";
import memoize from "lodash/memoize";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { joinMorphemes, type MorphemePart } from "@/src/lib/esperanto/morpheme";
import { useSettings } from "@/src/lib/stores/settings-store";
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from "@/src/lib/theme/layout";
import { FONTS, SERIF_LINE_HEIGHT_RATIO, WORD_SIZES } from "@/src/lib/theme/typography";
import { MorphemeText } from "./morpheme-text";
import { estimateWordWidth, MORPHEME_GAP } from "./word-width";

interface MorphemeWordProps {
  morphemes: readonly MorphemePart[];
  fontSize?: number;
  maxFontSizeMultiplier?: number;
  /** "none" inside a control whose label already has the word. */
  role?: "group" | "heading" | "none";
  isCentered?: boolean;
}

/** Groups `morphemes` by word, so that a phrase wraps at its spaces before it wraps inside a word. */
function groupByWord(morphemes: readonly MorphemePart[]): MorphemePart[][] {
  const words: MorphemePart[][] = [[]];
  for (const morpheme of morphemes) {
    words.at(-1)?.push(morpheme);
    if (morpheme.text.endsWith(" ")) words.push([]);
  }
  return words;
}

const getFontStyle = memoize((fontSize: number) => {
  const lineHeight = Math.round(fontSize * SERIF_LINE_HEIGHT_RATIO);
  return StyleSheet.create({ font: { fontFamily: FONTS.serifBold, fontSize, lineHeight } }).font;
});

/** An Esperanto word or phrase with colored morphemes. A screen reader reads it whole. */
export function MorphemeWord(props: MorphemeWordProps): ReactNode {
  const { morphemes, fontSize = WORD_SIZES.row, role = "group" } = props;
  const hasColors = useSettings((settings) => settings.morphemeColors);
  const text = joinMorphemes(morphemes);
  const words = groupByWord(hasColors ? morphemes : [{ text, kind: "other" }]);
  const lineStyle = [styles.line, props.isCentered && styles.centered];
  const accessibilityProps = role === "none" ? {} : { accessible: true, role, "aria-label": text };

  function renderWord(word: readonly MorphemePart[]): ReactNode {
    return word.map(({ kind, text: morphemeText }, index) => (
      <MorphemeText
        // Counting per kind lets a reused row keep the underlines of the word that it showed.
        key={kind + word.slice(0, index).filter((part) => part.kind === kind).length}
        kind={kind}
        maxFontSizeMultiplier={props.maxFontSizeMultiplier}
        style={getFontStyle(fontSize)}
      >
        {morphemeText}
      </MorphemeText>
    ));
  }

  return (
    <View {...accessibilityProps} style={lineStyle}>
      {words.length === 1
        ? words.map(renderWord)
        : words.map((word, index) => (
            <View key={index} style={lineStyle}>
              {renderWord(word)}
            </View>
          ))}
    </View>
  );
}

const MIN_HEADLINE_FONT_SIZE = 22;

/** A large `MorphemeWord` that shrinks to fit one line, and wraps once it reaches a minimum size. */
export function HeadlineWord({
  fontSize = WORD_SIZES.detail,
  ...props
}: MorphemeWordProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - 4 * PAGE_MARGIN;
  const fittingSize = Math.floor(
    (fontSize * availableWidth) / estimateWordWidth(props.morphemes, fontSize * fontScale),
  );
  const minSize = Math.max(WORD_SIZES.table, Math.round(MIN_HEADLINE_FONT_SIZE / fontScale));
  return <MorphemeWord {...props} fontSize={clamp(fittingSize, minSize, fontSize)} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: MORPHEME_GAP, maxWidth: "100%" },
  centered: { justifyContent: "center" },
});
