import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { MeaningSummary } from "@/src/lib/components/entries/meaning-summary";
import { useAnnouncement } from "@/src/lib/components/hooks/use-announcement";
import { Card, Divider } from "@/src/lib/components/layout/card";
import { HeadlineWord } from "@/src/lib/components/morphemes/morpheme-word";
import type { Entry } from "@/src/lib/database/entry";
import { PART_OF_SPEECH_LABELS } from "@/src/lib/esperanto/part-of-speech";

export const DIRECTIONS = ["eo_en", "en_eo"] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** Keeps the card short. The main senses come first. */
const SHOWN_SENSE_COUNT = 5;

interface FlashcardProps {
  entry: Entry;
  direction: Direction;
  isRevealed: boolean;
}

export function Flashcard({ entry, direction, isRevealed }: FlashcardProps): ReactNode {
  const senses = entry.en.slice(0, SHOWN_SENSE_COUNT).join(", ");
  // The colored parts are a hint, so they appear with the answer.
  const esperanto = {
    text: entry.eo,
    element: (
      <HeadlineWord
        isCentered
        morphemes={isRevealed ? entry.morphemes : [{ text: entry.eo, kind: "other" }]}
      />
    ),
  };
  const english = {
    text: senses,
    element: (
      <AppText isCentered style={styles.senses}>
        {senses}
      </AppText>
    ),
  };
  const [question, answer] = direction === "eo_en" ? [esperanto, english] : [english, esperanto];
  useAnnouncement(isRevealed ? answer.text : question.text);

  return (
    <Card style={styles.card}>
      {question.element}
      <SecondaryText variant="partOfSpeech" isCentered>
        {PART_OF_SPEECH_LABELS[entry.pos].name}
      </SecondaryText>
      {isRevealed && (
        <>
          <View style={styles.divider}>
            <Divider />
          </View>
          {answer.element}
          <MeaningSummary isCentered morphemes={entry.morphemes} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center", gap: 12 },
  senses: { fontSize: 20, lineHeight: 28 },
  divider: { alignSelf: "center", width: 120, marginVertical: 12 },
});
