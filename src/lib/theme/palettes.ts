export const LIGHT_PALETTE = {
  page: "#EFF1F0",
  surface: "#FFFFFF",
  accentSurface: "#DDF1E5",
  divider: "#DFE4E1",
  text: "#141A17",
  secondaryText: "#56615B",
  accent: "#0A6E3F",
  onAccent: "#FFFFFF",
  prefix: "#A8430A",
  suffix: "#2450C8",
  ending: "#9C2A86",
  error: "#B3261E",
  onError: "#FFFFFF",
  favorite: "#8A5A00",
  inverseSurface: "#141A17",
  onInverseSurface: "#FFFFFF",
  ripple: "#141A171F",
  scrim: "#00000066",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  page: "#0B0E0C",
  surface: "#191E1B",
  accentSurface: "#15301F",
  divider: "#2A312D",
  text: "#E9EEEB",
  secondaryText: "#9DAAA3",
  accent: "#5FD69A",
  onAccent: "#06200F",
  prefix: "#FFA769",
  suffix: "#8FB2FF",
  ending: "#F19BDD",
  error: "#FF9A90",
  onError: "#3B0906",
  favorite: "#F5C451",
  inverseSurface: "#E9EEEB",
  onInverseSurface: "#141A17",
  ripple: "#E9EEEB1F",
  scrim: "#000000A6",
};
