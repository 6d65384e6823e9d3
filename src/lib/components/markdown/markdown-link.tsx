import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Touchable } from "@/src/lib/components/controls/touchable";
import { useExclusiveAction } from "@/src/lib/components/hooks/use-exclusive-action";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { Icon } from "@/src/lib/components/icon";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { attemptAction } from "@/src/lib/stores/snackbar-store";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";

interface MarkdownLinkProps {
  label: string;
  /** A route of the app, which starts with "/", or a URL for the browser. */
  href: string;
}

export function MarkdownLink({ label, href }: MarkdownLinkProps): ReactNode {
  const { sharing } = useAdapters();
  const { openScreen } = useScreenNavigation();
  const openInBrowser = useExclusiveAction(() =>
    attemptAction("Couldn’t open this link.", () => sharing.openUrl(href)),
  );
  const isRoute = href.startsWith("/");
  return (
    <Touchable
      role="link"
      aria-label={label}
      accessibilityHint={isRoute ? undefined : "Opens in your browser"}
      onPress={() => (isRoute ? openScreen(href) : openInBrowser())}
      style={styles.row}
    >
      <AppText variant="bodyStrong" color="accent" style={styles.label}>
        {label}
      </AppText>
      <Icon name={isRoute ? "disclosure" : "externalLink"} color="accent" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 14,
  },
  label: { flex: 1 },
});
