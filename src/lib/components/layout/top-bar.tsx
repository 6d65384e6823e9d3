import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { MAX_BAR_FONT_SCALE } from "@/src/lib/theme/typography";

interface TopBarProps {
  leading?: ReactNode;
  actions?: ReactNode;
  /** The title. */
  children?: ReactNode;
}

export function TopBar({ leading, actions, children }: TopBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={[styles.title, !leading && styles.titleAtMargin]}>{children}</View>
      {actions}
    </View>
  );
}

export function TopBarTitle({
  title,
  isCentered,
}: {
  title: string;
  isCentered?: boolean;
}): ReactNode {
  return (
    <AppText
      role="heading"
      variant="barTitle"
      isCentered={isCentered}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", minHeight: 60, padding: 4 },
  title: { flex: 1 },
  titleAtMargin: { paddingLeft: 12 },
});
