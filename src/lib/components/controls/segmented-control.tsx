import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { RADII } from "@/src/lib/theme/layout";
import { MAX_BAR_FONT_SCALE } from "@/src/lib/theme/typography";
import { usePalette } from "@/src/lib/theme/use-palette";
import { Touchable } from "./touchable";

/** The props of every control that picks one of a few values. */
export interface ChoiceProps<Value extends string> {
  label: string;
  values: readonly Value[];
  getValueLabel: (value: Value) => string;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      <View style={[styles.track, { backgroundColor: palette.divider }]} />
      {props.values.map((value) => {
        const isSelected = value === props.selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={props.getValueLabel(value)}
            aria-checked={isSelected}
            onPress={() => props.onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: palette.surface }]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? "accent" : "secondaryText"}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                isCentered
              >
                {props.getValueLabel(value)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The track is 40 points high, inside touch targets of 48.
const styles = StyleSheet.create({
  group: { flexDirection: "row" },
  track: { position: "absolute", top: 4, bottom: 4, left: 0, right: 0, borderRadius: RADII.card },
  target: { flex: 1, paddingHorizontal: 2, paddingVertical: 6, borderRadius: RADII.card },
  segment: { flexGrow: 1, justifyContent: "center", borderRadius: RADII.card - 2 },
});
