import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RADII } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";

const THUMB_TRAVEL = 20;

/** Draws the state of a switch. The enclosing row takes the input. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const palette = usePalette();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? palette.accent : palette.divider }]}>
      <Animated.View
        style={[
          styles.thumb,
          thumbPosition,
          { backgroundColor: isOn ? palette.onAccent : palette.secondaryText },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
});
