import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { RADII } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";
import { Touchable } from "./touchable";

interface ChipListProps {
  labels: readonly string[];
  onPress: (label: string) => void;
}

export function ChipList({ labels, onPress }: ChipListProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.list}>
      {labels.map((label) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => onPress(label)}
          style={[styles.chip, { backgroundColor: palette.surface, borderColor: palette.divider }]}
        >
          <AppText variant="bodyStrong" color="accent">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  chip: {
    justifyContent: "center",
    maxWidth: "100%",
    borderRadius: RADII.pill,
    borderWidth: 1,
    paddingHorizontal: 20,
  },
});
