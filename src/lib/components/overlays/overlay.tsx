import { Portal } from "@rn-primitives/portal";
import { useEffect, useId, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { Snackbar } from "@/src/lib/components/feedback/snackbar";
import { useAnnouncement } from "@/src/lib/components/hooks/use-announcement";
import { MAX_CONTENT_WIDTH } from "@/src/lib/theme/layout";

const useOverlayStore = create(() => ({ openCount: 0 }));

function changeOpenCount(difference: number): void {
  useOverlayStore.setState(({ openCount }) => ({ openCount: openCount + difference }));
}

export function useHasOverlay(): boolean {
  return useOverlayStore(({ openCount }) => openCount > 0);
}

function TouchBlocker(): ReactNode {
  // On Android, a transparent view without a gesture passes touches to the gestures below it.
  return (
    <GestureDetector gesture={Gesture.Tap().runOnJS(true)}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

export interface OverlayProps {
  /** Also the name that a screen reader announces. */
  title: string;
  /** Called for Android back, VoiceOver's escape gesture and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer above all screens, open while it is mounted. Its children render in the portal
 * host, so they cannot use the navigation hooks of the screen that opens it. While
 * `isOpening`, it ignores touches, so the second tap of a double tap neither closes nor answers it.
 */
export function Overlay(props: OverlayProps & { isOpening: boolean }): ReactNode {
  const { title, isOpening, onClose, children } = props;
  const portalName = useId();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, []);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal name={portalName}>
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        aria-busy={isOpening}
        onAccessibilityEscape={onClose}
        style={styles.layer}
      >
        {children}
        {isOpening && <TouchBlocker />}
        <View style={styles.column}>
          <Snackbar style={{ top: insets.top + 8 }} />
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  column: {
    position: "absolute",
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    height: "100%",
    pointerEvents: "box-none",
  },
});
