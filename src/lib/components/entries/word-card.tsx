import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/layout/card";
import { HeadlineWord } from "@/src/lib/components/morphemes/morpheme-word";
import type { MorphemePart } from "@/src/lib/esperanto/morpheme";
import { WORD_SIZES } from "@/src/lib/theme/typography";

interface WordCardProps {
  title: string;
  morphemes: readonly MorphemePart[];
  meaning: string;
  detail: string;
  /** True inside a control whose label already has the card's text. */
  isInsideControl?: boolean;
}

export function WordCard({
  title,
  morphemes,
  meaning,
  detail,
  isInsideControl,
}: WordCardProps): ReactNode {
  return (
    <Card color="accentSurface">
      <AppText variant="heading" color="accent" style={styles.title}>
        {title}
      </AppText>
      <HeadlineWord
        morphemes={morphemes}
        fontSize={WORD_SIZES.card}
        role={isInsideControl ? "none" : "group"}
      />
      <AppText style={styles.meaning}>{meaning}</AppText>
      <SecondaryText>{detail}</SecondaryText>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 2 },
  meaning: { marginTop: 8 },
});
