import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { useSettings } from "@/src/lib/stores/settings-store";
import { usePalette, useResolvedTheme } from "@/src/lib/theme/use-palette";

/** Makes the system bars, the window and the keyboard follow the theme setting. */
export function SystemTheme(): ReactNode {
  const adapters = useAdapters();
  const theme = useSettings((settings) => settings.theme);
  const { page } = usePalette();
  useEffect(() => adapters.applyNativeTheme(theme, page), [adapters, theme, page]);

  const iconStyle = useResolvedTheme() === "dark" ? "light" : "dark";
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
