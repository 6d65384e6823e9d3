import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/src/lib/components/app-text";
import { IconButton } from "@/src/lib/components/controls/icon-button";
import { DOUBLE_TAP_TIMEOUT_MS } from "@/src/lib/components/hooks/use-exclusive-action";
import { MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, PAGE_MARGIN, RADII } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";
import { Overlay, type OverlayProps } from "./overlay";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];
/** The part of the window's height that an inspector may cover. */
export const MAX_INSPECTOR_HEIGHT_RATIO = 0.5;

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close"
      style={[style, { backgroundColor: usePalette().scrim }]}
    />
  );
}

// The library's own background and handle present themselves to screen readers as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { surface, divider } = usePalette();
  return (
    <View style={[style, styles.background, { backgroundColor: surface, borderColor: divider }]} />
  );
}

function SheetHandle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: usePalette().divider }]} />;
}

interface SheetProps extends OverlayProps {
  /**
   * - `picker`: as tall as its content, above a scrim.
   * - `search`: full height, so that a text field at its top stays above the keyboard.
   * - `inspector`: no scrim and no title; the screen behind it still takes touches.
   */
  variant?: "picker" | "search" | "inspector";
}

/** A bottom sheet whose content scrolls. */
export function Sheet({ title, variant = "picker", onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [isOpening, setIsOpening] = useState(true);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: DOUBLE_TAP_TIMEOUT_MS });
  const isFullHeight = variant === "search";
  const isInspector = variant === "inspector";
  const { width, height } = useWindowDimensions();
  const sideMargin = Math.max(0, width - MAX_CONTENT_WIDTH) / 2;
  return (
    <Overlay title={title} isOpening={isOpening} onClose={onClose}>
      <BottomSheet
        // The default merges the whole sheet into one accessibility element.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={!isFullHeight}
        maxDynamicContentSize={isInspector ? height * MAX_INSPECTOR_HEIGHT_RATIO : undefined}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={insets.top + MIN_TOUCH_TARGET}
        animationConfigs={animationConfigs}
        onChange={() => setIsOpening(false)}
        onClose={onClose}
        backdropComponent={isInspector ? undefined : SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: sideMargin }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <View style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + PAGE_MARGIN }}>
            {!isInspector && (
              <AppText role="heading" variant="barTitle" style={styles.title}>
                {title}
              </AppText>
            )}
            {children}
            {isInspector && (
              <View style={styles.closeButton}>
                <IconButton icon="remove" label="Close" color="secondaryText" onPress={onClose} />
              </View>
            )}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    // A shadow is invisible in the dark theme.
    borderWidth: 1,
    marginHorizontal: -1,
    boxShadow: "0 -4px 24px #00000030",
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: 8,
    borderRadius: RADII.pill,
  },
  closeButton: { position: "absolute", top: 0, right: 4 },
  title: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 8 },
});
