import { useEffect, useState, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/src/lib/components/app-text";
import { DOUBLE_TAP_TIMEOUT_MS } from "@/src/lib/components/hooks/use-exclusive-action";
import { PAGE_MARGIN, RADII } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";
import { Overlay, type OverlayProps } from "./overlay";

const ENTERING_ANIMATION = FadeIn.duration(120);

export function ModalDialog({ title, onClose, children }: OverlayProps): ReactNode {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Overlay title={title} isOpening={isOpening} onClose={onClose}>
      <Animated.View
        entering={ENTERING_ANIMATION}
        style={[
          styles.scrim,
          { backgroundColor: palette.scrim, paddingTop: top, paddingBottom: bottom },
        ]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.dialog, { backgroundColor: palette.surface }]}>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 24 },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 400,
    marginVertical: PAGE_MARGIN,
    borderRadius: RADII.sheet,
  },
  content: { gap: 12, padding: 20 },
});
