import { PortalHost } from "@rn-primitives/portal";
import { useFonts } from "expo-font";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSnackbarLifecycle } from "@/src/lib/components/feedback/snackbar";
import { useHasOverlay } from "@/src/lib/components/overlays/overlay";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { loadSettings } from "@/src/lib/stores/settings-store";
import { showSnackbar } from "@/src/lib/stores/snackbar-store";
import { FONT_ASSETS } from "@/src/lib/theme/typography";
import { usePalette } from "@/src/lib/theme/use-palette";
import { DatabaseGate } from "./database-gate";
import { SystemTheme } from "./system-theme";
import { usePrefersReducedMotion } from "./use-prefers-reduced-motion";

/** Loads fonts and settings behind the splash screen, so that the first frame has the right theme. */
function useIsThemeReady(): boolean {
  const { storage } = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  useEffect(() => {
    void loadSettings(storage)
      .catch(() => showSnackbar("Couldn’t read your settings, so the defaults apply for now."))
      .then(() => setAreSettingsLoaded(true));
  }, [storage]);

  // After a font error, the system font takes over.
  const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  return isReady;
}

function RootStack(): ReactNode {
  const { page } = usePalette();
  const animation = usePrefersReducedMotion() ? "none" : "default";
  return (
    <View aria-hidden={useHasOverlay()} collapsable={false} style={styles.fill}>
      <ThemeProvider
        value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      >
        <Stack screenOptions={{ headerShown: false, animation }} />
      </ThemeProvider>
    </View>
  );
}

export function RootLayout(): ReactNode {
  const isThemeReady = useIsThemeReady();
  const [retryCount, setRetryCount] = useState(0);
  useSnackbarLifecycle();
  if (!isThemeReady) return null;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SystemTheme />
      <DatabaseGate key={retryCount} onRetry={() => setRetryCount(retryCount + 1)}>
        <RootStack />
        <PortalHost />
      </DatabaseGate>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
