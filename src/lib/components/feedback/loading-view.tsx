import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";

/** Most reads finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

export function LoadingView({ message = "Loading…" }: { message?: string }): ReactNode {
  const palette = usePalette();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) return <View style={styles.container} />;
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message} size="large" color={palette.accent} />
      <SecondaryText isCentered>{message}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    minHeight: 160,
    padding: PAGE_MARGIN,
  },
});
