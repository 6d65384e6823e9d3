import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/controls/button";
import { useCurrentTime } from "@/src/lib/components/hooks/use-current-time";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { Card } from "@/src/lib/components/layout/card";
import type { Favorite } from "@/src/lib/database/user-data/favorite-queries";
import { describeDueCards } from "@/src/lib/features/practice/schedule-labels";

export function PracticeBanner({ favorites }: { favorites: readonly Favorite[] }): ReactNode {
  const { openScreen } = useScreenNavigation();
  const now = useCurrentTime();
  return (
    <Card color="accentSurface" style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="bodyStrong">
          Practice
        </AppText>
        <SecondaryText>{describeDueCards(favorites, now)}</SecondaryText>
      </View>
      <Button label="Start" onPress={() => openScreen("/practice")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  texts: { flexGrow: 1, flexBasis: 150 },
});
