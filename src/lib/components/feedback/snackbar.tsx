import { useEffect, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Touchable } from "@/src/lib/components/controls/touchable";
import { useAnnouncement } from "@/src/lib/components/hooks/use-announcement";
import { hideSnackbar, useSnackbarStore } from "@/src/lib/stores/snackbar-store";
import { MIN_TOUCH_TARGET, PAGE_MARGIN, RADII } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";

const DURATION_MS = 5000;
const DURATION_WITH_UNDO_MS = 8000;

/** Announces each message and hides it after its time. Call once, above all screens. */
export function useSnackbarLifecycle(): void {
  const message = useSnackbarStore((state) => state.message);
  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return;
    const timeoutId = setTimeout(
      hideSnackbar,
      message.onUndo ? DURATION_WITH_UNDO_MS : DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);
}

/** Shows the current message. `style` sets its `top` or `bottom`. */
export function Snackbar({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const palette = usePalette();
  const message = useSnackbarStore((state) => state.message);
  if (!message) return null;

  function undoAction(): void {
    // Reading the store again makes the second tap of a double tap find no message.
    const onUndo = useSnackbarStore.getState().message?.onUndo;
    hideSnackbar();
    onUndo?.();
  }

  return (
    <View style={[styles.snackbar, { backgroundColor: palette.inverseSurface }, style]}>
      <AppText role="alert" variant="secondary" color="onInverseSurface" style={styles.text}>
        {message.text}
      </AppText>
      {message.onUndo && (
        <Touchable aria-label="Undo" onPress={undoAction} style={styles.action}>
          <AppText variant="secondaryStrong" color="onInverseSurface">
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: "absolute",
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: RADII.card,
  },
  text: { flex: 1, paddingHorizontal: PAGE_MARGIN, paddingVertical: 12 },
  action: { justifyContent: "center", paddingHorizontal: PAGE_MARGIN, borderRadius: RADII.card },
});
