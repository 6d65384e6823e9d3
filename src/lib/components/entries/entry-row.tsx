import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { Badge } from "@/src/lib/components/badge";
import { Touchable, type TouchableProps } from "@/src/lib/components/controls/touchable";
import type { OpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { MorphemeWord } from "@/src/lib/components/morphemes/morpheme-word";
import type { Entry } from "@/src/lib/database/entry";
import { PART_OF_SPEECH_LABELS } from "@/src/lib/esperanto/part-of-speech";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";

export interface EntryRowProps extends Pick<
  TouchableProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  entry: Entry;
  onOpen: OpenEntry;
  /** Replaces the plain list of senses. */
  gloss?: ReactNode;
  /** A third line, such as "past tense of manĝi". */
  reason?: string;
  trailing?: ReactNode;
  /** What a screen reader says for `trailing`. */
  trailingLabel?: string;
  showsPartOfSpeech?: boolean;
}

export function EntryRow(props: EntryRowProps): ReactNode {
  const {
    entry,
    onOpen,
    gloss,
    reason,
    trailing,
    trailingLabel,
    showsPartOfSpeech = true,
    ...actionProps
  } = props;
  const { name, abbreviation } = PART_OF_SPEECH_LABELS[entry.pos];
  const senses = entry.en.join(", ");
  const hasPartOfSpeech = entry.pos !== "other";
  const label = [
    entry.eo,
    hasPartOfSpeech && name,
    senses,
    reason,
    entry.isCustom && "custom",
    trailingLabel,
  ];
  return (
    <Touchable
      {...actionProps}
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => onOpen(entry.entryRef)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <MorphemeWord morphemes={entry.morphemes} role="none" />
          {showsPartOfSpeech && hasPartOfSpeech && (
            <SecondaryText variant="partOfSpeech">{abbreviation}</SecondaryText>
          )}
        </View>
        <SecondaryText numberOfLines={1}>{gloss ?? senses}</SecondaryText>
        {reason !== undefined && (
          <AppText variant="heading" color="accent">
            {reason}
          </AppText>
        )}
      </View>
      {entry.isCustom && <Badge label="custom" />}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 7,
    paddingBottom: 9,
  },
  texts: { flex: 1, gap: 3 },
  firstLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
});
