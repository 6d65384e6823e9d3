import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { useAnnouncement } from "@/src/lib/components/hooks/use-announcement";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { RADII } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";

interface StatusViewProps {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the screen with an empty, error or not-found state. */
export function StatusView({
  icon,
  title,
  message,
  isError,
  children,
}: StatusViewProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(isError ? `${title}. ${message}` : undefined);
  return (
    <PageScrollView contentContainerStyle={styles.content}>
      <View
        style={[
          styles.iconCircle,
          { backgroundColor: isError ? palette.surface : palette.accentSurface },
        ]}
      >
        <Icon name={icon} color={isError ? "error" : "accent"} size={44} />
      </View>
      <AppText role="heading" variant="subtitle" isCentered style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.text}>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, paddingTop: 16 },
  iconCircle: { padding: 22, marginBottom: 12, borderRadius: RADII.pill },
  text: { width: "100%", maxWidth: 330 },
  actions: { alignItems: "center", gap: 8, maxWidth: "100%", marginTop: 12 },
});
