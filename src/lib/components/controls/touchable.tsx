import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { MIN_TOUCH_TARGET } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a full-size touch target with the platform's press feedback. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: palette.ripple, foreground: true }}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && Platform.OS !== "android" && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, overflow: "hidden" },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});
