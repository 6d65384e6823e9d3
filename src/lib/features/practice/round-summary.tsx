import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Badge } from "@/src/lib/components/badge";
import { Button } from "@/src/lib/components/controls/button";
import { EntryRow } from "@/src/lib/components/entries/entry-row";
import { formatCount } from "@/src/lib/components/format-count";
import { useAnnouncement } from "@/src/lib/components/hooks/use-announcement";
import { useOpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { Icon } from "@/src/lib/components/icon";
import { ButtonBar } from "@/src/lib/components/layout/button-bar";
import { Card, RowGroup } from "@/src/lib/components/layout/card";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import type { Entry } from "@/src/lib/database/entry";
import type { Grade } from "./scheduler";

export interface GradedCard {
  entry: Entry;
  grade: Grade;
}

interface RoundSummaryProps {
  gradedCards: readonly GradedCard[];
  onContinue: () => void;
  onDone: () => void;
}

export function RoundSummary({ gradedCards, onContinue, onDone }: RoundSummaryProps): ReactNode {
  const openEntry = useOpenEntry();
  const recalledCount = gradedCards.filter(({ grade }) => grade !== "Again").length;
  const message = `You remembered ${recalledCount} of ${formatCount(gradedCards.length, "word")}.`;
  useAnnouncement(message);

  const footer = (
    <ButtonBar>
      <Button variant="tonal" label="Keep going" onPress={onContinue} />
      <Button label="Done" onPress={onDone} />
    </ButtonBar>
  );
  return (
    <StackScreen title="Practice" footer={footer}>
      <PageScrollView>
        <Card color="accentSurface" style={styles.card}>
          <Icon name="done" color="accent" size={44} />
          <AppText role="heading" variant="subtitle" isCentered>
            Round complete
          </AppText>
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        </Card>
        <SectionHeading title="This round" />
        <RowGroup>
          {gradedCards.map(({ entry, grade }) => (
            <EntryRow
              key={entry.entryRef}
              entry={entry}
              onOpen={openEntry}
              trailing={<Badge label={grade} tone={grade === "Again" ? "neutral" : "accent"} />}
              trailingLabel={grade}
            />
          ))}
        </RowGroup>
      </PageScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 4, paddingVertical: 24 },
});
