import { useColorScheme } from "react-native";
import { useSettings } from "@/src/lib/stores/settings-store";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";

/** Returns the theme setting, with "system" resolved. */
export function useResolvedTheme(): "light" | "dark" {
  const theme = useSettings((settings) => settings.theme);
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  return theme === "system" ? systemTheme : theme;
}

export function usePalette(): Palette {
  return useResolvedTheme() === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
}
