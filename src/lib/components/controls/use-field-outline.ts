import { useState } from "react";
import type { TextInputProps, ViewStyle } from "react-native";
import { usePalette } from "@/src/lib/theme/use-palette";

interface FieldOutline {
  /** For the card around the field. */
  outlineStyle: ViewStyle;
  /** For each text input inside the card. */
  focusProps: Pick<TextInputProps, "onFocus" | "onBlur">;
}

/** Outlines a field's card while the field has an error or the focus. */
export function useFieldOutline(hasError: boolean): FieldOutline {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? palette.accent : palette.surface;
  return {
    outlineStyle: { borderWidth: 2, borderColor: hasError ? palette.error : focusColor },
    focusProps: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
  };
}
