import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { Icon } from "@/src/lib/components/icon";
import { MAX_QUERY_LENGTH } from "@/src/lib/search/search-query";
import { MIN_TOUCH_TARGET, RADII } from "@/src/lib/theme/layout";
import { MAX_BAR_FONT_SCALE } from "@/src/lib/theme/typography";
import { usePalette } from "@/src/lib/theme/use-palette";
import { IconButton } from "./icon-button";
import { CONVERTING_FIELD_PROPS, TextField } from "./text-field";

interface SearchFieldProps {
  label: string;
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder,
  text,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? palette.accent : palette.divider;

  function clearText(): void {
    onChangeText("");
    inputRef.current?.focus();
  }

  return (
    <View
      style={[
        styles.pill,
        isFocused && styles.focusedPill,
        { backgroundColor: palette.surface, borderColor },
      ]}
    >
      <View style={styles.icon}>
        <Icon name="search" />
      </View>
      <TextField
        {...CONVERTING_FIELD_PROPS}
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== "" && (
        <IconButton icon="clear" label="Clear search" color="secondaryText" onPress={clearText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
    padding: 1,
  },
  focusedPill: { borderWidth: 2, padding: 0 },
  // The input lies under the icon, so a tap on the icon focuses it.
  icon: { position: "absolute", left: 14, pointerEvents: "none" },
  input: { flex: 1, paddingLeft: MIN_TOUCH_TARGET - 4, fontSize: 17 },
});
