import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/controls/button";
import { ProgressBar } from "@/src/lib/components/feedback/progress-bar";
import { useExclusiveAction } from "@/src/lib/components/hooks/use-exclusive-action";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import type { FavoriteWithEntry } from "@/src/lib/features/favorites/use-favorites";
import { useRepositories } from "@/src/lib/stores/repositories-context";
import { attemptAction } from "@/src/lib/stores/snackbar-store";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { MAX_BAR_FONT_SCALE } from "@/src/lib/theme/typography";
import { Flashcard, type Direction } from "./flashcard";
import { GRADE_BUTTON_HEIGHT, GradeButtons } from "./grade-buttons";
import { RoundSummary, type GradedCard } from "./round-summary";
import { applyGrade, type Grade } from "./scheduler";

interface PracticeRoundProps {
  cards: readonly FavoriteWithEntry[];
  direction: Direction;
  onContinue: () => void;
}

export function PracticeRound({ cards, direction, onContinue }: PracticeRoundProps): ReactNode {
  const { userDataRepo } = useRepositories();
  const { goBack } = useScreenNavigation();
  const [gradedCards, setGradedCards] = useState<GradedCard[]>([]);
  const [isRevealed, setIsRevealed] = useState(false);
  // All steps share one guard: their buttons have the same position, so a double tap hits both.
  const runStep = useExclusiveAction(async (step: () => unknown) => step());

  const card = cards[gradedCards.length];
  if (!card) {
    return (
      <RoundSummary
        gradedCards={gradedCards}
        onContinue={() => runStep(onContinue)}
        onDone={() => runStep(goBack)}
      />
    );
  }

  async function saveGrade({ entry, schedule }: FavoriteWithEntry, grade: Grade): Promise<void> {
    const isSaved = await attemptAction("Couldn’t save this grade.", () =>
      userDataRepo.saveSchedule(entry.entryRef, applyGrade(schedule, grade, new Date())),
    );
    if (!isSaved) return;
    setGradedCards([...gradedCards, { entry, grade }]);
    setIsRevealed(false);
  }

  const position = (
    <SecondaryText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.position}>
      {gradedCards.length + 1} of {cards.length}
    </SecondaryText>
  );
  const footer = (
    <View style={styles.footer}>
      {isRevealed ? (
        <GradeButtons
          schedule={card.schedule}
          onGrade={(grade) => runStep(() => saveGrade(card, grade))}
        />
      ) : (
        <Button
          label="Show answer"
          onPress={() => runStep(() => setIsRevealed(true))}
          style={styles.revealButton}
        />
      )}
    </View>
  );
  return (
    <StackScreen title="Practice" actions={position} footer={footer}>
      <PageScrollView contentContainerStyle={styles.content}>
        <ProgressBar label="Round progress" fraction={gradedCards.length / cards.length} />
        <Flashcard entry={card.entry} direction={direction} isRevealed={isRevealed} />
      </PageScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  position: { paddingRight: 12 },
  content: { flexGrow: 1, gap: 16 },
  footer: { paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN },
  revealButton: { minHeight: GRADE_BUTTON_HEIGHT },
});
