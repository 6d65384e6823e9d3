import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { useAnnouncement } from "@/src/lib/components/hooks/use-announcement";
import { Icon } from "@/src/lib/components/icon";

interface FieldMessageProps {
  text: string | undefined;
  severity?: "error" | "warning";
}

/** An error or warning below a field. Renders nothing without `text`. */
export function FieldMessage({ text, severity = "error" }: FieldMessageProps): ReactNode {
  useAnnouncement(text);
  if (!text) return null;
  const color = severity === "error" ? "error" : "favorite";
  return (
    <View style={styles.message}>
      <Icon name={severity} color={color} size={18} />
      <AppText role="alert" variant="secondary" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: "row", gap: 6, paddingTop: 8, paddingHorizontal: 4 },
  text: { flex: 1, marginTop: -1 },
});
