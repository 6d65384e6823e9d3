import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/src/lib/theme/layout";
import { MAX_BAR_FONT_SCALE } from "@/src/lib/theme/typography";
import { usePalette } from "@/src/lib/theme/use-palette";
import { AppText } from "./app-text";

interface BadgeProps {
  label: string;
  tone?: "accent" | "neutral";
}

export function Badge({ label, tone = "accent" }: BadgeProps): ReactNode {
  const palette = usePalette();
  const isAccent = tone === "accent";
  return (
    <View
      style={[styles.badge, { backgroundColor: isAccent ? palette.accentSurface : palette.page }]}
    >
      <AppText
        variant="captionStrong"
        color={isAccent ? "accent" : "secondaryText"}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.badge, paddingHorizontal: 6, paddingVertical: 2 },
});
