import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { Touchable } from "@/src/lib/components/controls/touchable";
import type { OpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { Icon } from "@/src/lib/components/icon";
import { RowGroup } from "@/src/lib/components/layout/card";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { MorphemeLegend } from "@/src/lib/components/morphemes/morpheme-legend";
import { MorphemeWord } from "@/src/lib/components/morphemes/morpheme-word";
import { estimateWordWidth } from "@/src/lib/components/morphemes/word-width";
import { useSettings } from "@/src/lib/stores/settings-store";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { WORD_SIZES } from "@/src/lib/theme/typography";
import type { LinkedPart } from "./word-detail";

const DISCLOSURE_ICON_SIZE = 20;
const MIN_MORPHEME_COLUMN_WIDTH = 52;
const MAX_MORPHEME_COLUMN_WIDTH = 110;

interface PartRowProps {
  part: LinkedPart;
  morphemeColumnWidth: number;
  onPress?: () => void;
}

function PartRow({ part, morphemeColumnWidth, onPress }: PartRowProps): ReactNode {
  const label = `${part.text}, ${part.kind}, ${part.meaning}`;
  const content = (
    <>
      <View style={styles.texts}>
        <View style={[styles.morpheme, { minWidth: morphemeColumnWidth }]}>
          <MorphemeWord morphemes={[part]} role="none" />
        </View>
        <AppText style={styles.meaning}>{part.meaning}</AppText>
        <SecondaryText>{part.kind}</SecondaryText>
      </View>
      <View style={styles.disclosure}>
        {onPress && <Icon name="disclosure" size={DISCLOSURE_ICON_SIZE} />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

interface WordPartsProps {
  parts: readonly LinkedPart[];
  onOpenRoot: (rootId: number) => void;
  onOpenEntry: OpenEntry;
}

export function WordParts({ parts, onOpenRoot, onOpenEntry }: WordPartsProps): ReactNode {
  const hasColors = useSettings((settings) => settings.morphemeColors);
  const morphemeColumnWidth = clamp(
    Math.max(...parts.map((part) => estimateWordWidth([part], WORD_SIZES.row))),
    MIN_MORPHEME_COLUMN_WIDTH,
    MAX_MORPHEME_COLUMN_WIDTH,
  );

  function getPressHandler({ root, affixEntryRef }: LinkedPart): (() => void) | undefined {
    if (root) return () => onOpenRoot(root.id);
    return affixEntryRef ? () => onOpenEntry(affixEntryRef) : undefined;
  }

  return (
    <>
      <SectionHeading title="How it is built" />
      <RowGroup>
        {parts.length === 0 && (
          <SecondaryText style={styles.row}>This word has no smaller parts.</SecondaryText>
        )}
        {parts.map((part) => (
          <PartRow
            key={part.start}
            part={part}
            morphemeColumnWidth={morphemeColumnWidth}
            onPress={getPressHandler(part)}
          />
        ))}
        {hasColors && <MorphemeLegend />}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    rowGap: 4,
  },
  morpheme: { maxWidth: "100%" },
  meaning: { flexGrow: 1, flexShrink: 1 },
  disclosure: { width: DISCLOSURE_ICON_SIZE },
});
