import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/controls/button";
import { Card } from "@/src/lib/components/layout/card";
import { useChangeSettings, useSettings } from "@/src/lib/stores/settings-store";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { MAX_BAR_FONT_SCALE } from "@/src/lib/theme/typography";

export function HistoryOffNotice(): ReactNode {
  const isHistoryEnabled = useSettings((settings) => settings.historyEnabled);
  const changeSettings = useChangeSettings();
  if (isHistoryEnabled) return null;
  return (
    <Card color="accentSurface" style={styles.card}>
      <AppText variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
        History is off. New words aren’t added.
      </AppText>
      <Button
        variant="bar"
        label="Turn on"
        onPress={() => void changeSettings({ historyEnabled: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: PAGE_MARGIN,
    marginBottom: 12,
    paddingVertical: 4,
    paddingRight: 4,
  },
  text: { flex: 1 },
});
