import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/lib/components/controls/button";
import { SegmentedControl } from "@/src/lib/components/controls/segmented-control";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { StatusView } from "@/src/lib/components/feedback/status-view";
import { useCurrentTime } from "@/src/lib/components/hooks/use-current-time";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { useFavorites, type FavoriteWithEntry } from "@/src/lib/features/favorites/use-favorites";
import { SEARCH_MODE_LABELS } from "@/src/lib/search/search-query";
import { DIRECTIONS, type Direction } from "./flashcard";
import { PracticeRound } from "./practice-round";
import { describeDueCards } from "./schedule-labels";
import { listDueCards, selectRound } from "./scheduler";

interface RoundSetupProps {
  favorites: readonly FavoriteWithEntry[];
  direction: Direction;
  onSelectDirection: (direction: Direction) => void;
  onStart: (cards: FavoriteWithEntry[]) => void;
}

function RoundSetup({
  favorites,
  direction,
  onSelectDirection,
  onStart,
}: RoundSetupProps): ReactNode {
  const now = useCurrentTime();
  if (favorites.length === 0) {
    return (
      <StatusView
        icon="practice"
        title="No words to practice"
        message="Tap the star on any word, and it becomes a flashcard."
      />
    );
  }

  const hasDueCards = listDueCards(favorites, now).length > 0;
  return (
    <StatusView
      icon={hasDueCards ? "practice" : "done"}
      title={hasDueCards ? "Ready to practice" : "Nothing is due"}
      message={`${describeDueCards(favorites, now)}.`}
    >
      <View style={styles.direction}>
        <SegmentedControl
          label="Direction"
          values={DIRECTIONS}
          getValueLabel={(value) => SEARCH_MODE_LABELS[value]}
          selectedValue={direction}
          onSelect={onSelectDirection}
        />
      </View>
      <Button
        variant={hasDueCards ? "primary" : "tonal"}
        label={hasDueCards ? "Start round" : "Practice anyway"}
        onPress={() => onStart(selectRound(favorites, new Date()))}
      />
    </StatusView>
  );
}

export function PracticeScreen(): ReactNode {
  const query = useFavorites();
  const [direction, setDirection] = useState<Direction>("eo_en");
  const [cards, setCards] = useState<FavoriteWithEntry[] | null>(null);
  if (cards) {
    return <PracticeRound cards={cards} direction={direction} onContinue={() => setCards(null)} />;
  }
  return (
    <StackScreen title="Practice">
      <QueryView query={query}>
        {(favorites) => (
          <RoundSetup
            favorites={favorites}
            direction={direction}
            onSelectDirection={setDirection}
            onStart={setCards}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  direction: { width: 260, marginBottom: 8 },
});
