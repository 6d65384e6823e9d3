import { useIsFocused } from "expo-router";
import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Snackbar } from "@/src/lib/components/feedback/snackbar";
import { useHasOverlay } from "@/src/lib/components/overlays/overlay";
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";

export interface ScreenProps {
  topBar?: ReactNode;
  /** Stays at the bottom, below the snackbar. */
  footer?: ReactNode;
  /** True on a tab, where the tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  /** Shrinks the screen to the space above the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

function FocusedScreenSnackbar(): ReactNode {
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  return isFocused && !hasOverlay && <Snackbar style={styles.snackbar} />;
}

/** The frame of every screen: safe area insets, a centered column and the snackbar. */
export function Screen({
  topBar,
  footer,
  hasTabBar,
  avoidsKeyboard = false,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        {
          backgroundColor: usePalette().page,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {topBar}
        <View role="main" style={styles.fill}>
          {children}
          <FocusedScreenSnackbar />
        </View>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

/** With these props, a control responds to the first tap while the keyboard is up. */
export const PAGE_SCROLL_PROPS = {
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
  contentContainerStyle: { paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN },
} satisfies ScrollViewProps;

/** Scrolling content with the page margins. */
export function PageScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      // Lets a hardware keyboard scroll a page that has no control.
      tabIndex={0}
      {...PAGE_SCROLL_PROPS}
      {...props}
      contentContainerStyle={[PAGE_SCROLL_PROPS.contentContainerStyle, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  snackbar: { bottom: 12 },
});
