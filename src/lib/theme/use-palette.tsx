import mapValues from "lodash/mapValues";
import memoize from "lodash/memoize";
import { createContext, useContext, type ReactNode } from "react";
import { StyleSheet, useColorScheme, type TextStyle } from "react-native";
import { useSettings } from "@/src/lib/stores/settings-store";
import { DARK_PALETTE, LIGHT_PALETTE, type ColorName, type Palette } from "./palettes";

type ResolvedTheme = "light" | "dark";

const ResolvedThemeContext = createContext<ResolvedTheme>("light");

/** Subscribes once to the theme setting and the system theme, for every component below it. */
export function ResolvedThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useSettings((settings) => settings.theme);
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <ResolvedThemeContext value={theme === "system" ? systemTheme : theme}>
      {children}
    </ResolvedThemeContext>
  );
}

/** Returns the theme setting, with "system" resolved. */
export function useResolvedTheme(): ResolvedTheme {
  return useContext(ResolvedThemeContext);
}

export function usePalette(): Palette {
  return useResolvedTheme() === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
}

const getTextColorStyles = memoize((palette: Palette) =>
  StyleSheet.create(mapValues(palette, (color) => ({ color }))),
);

/** Returns `{ color }` with a stable identity, which spares each list row a style comparison. */
export function useTextColorStyle(colorName: ColorName): TextStyle {
  return getTextColorStyles(usePalette())[colorName];
}
