import type { ReactNode, Ref } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";
import { MIN_TOUCH_TARGET } from "@/src/lib/theme/layout";
import { FONTS, TEXT_STYLES } from "@/src/lib/theme/typography";
import { usePalette, useResolvedTheme } from "@/src/lib/theme/use-palette";

/**
 * For a field whose text is rewritten while typing. With suggestions on, Android keyboards repeat
 * the text that they are composing (react-native#28010).
 */
export const CONVERTING_FIELD_PROPS: TextInputProps = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: "no",
};

interface TextFieldProps extends TextInputProps {
  "aria-label": string;
  ref?: Ref<TextInput>;
}

export function TextField({ style, ...props }: TextFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      keyboardAppearance={useResolvedTheme()}
      placeholderTextColor={palette.secondaryText}
      // iOS also colors the caret with this and adds transparency; Android does neither.
      selectionColor={Platform.OS === "android" ? `${palette.accent}55` : palette.accent}
      cursorColor={palette.accent}
      selectionHandleColor={palette.accent}
      {...props}
      style={[styles.field, props.multiline && styles.multiline, { color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontFamily: FONTS.sans,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: "top" },
});
