import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { RADII } from "@/src/lib/theme/layout";
import type { ColorName } from "@/src/lib/theme/palettes";
import { MAX_BAR_FONT_SCALE } from "@/src/lib/theme/typography";
import { usePalette } from "@/src/lib/theme/use-palette";
import { Touchable } from "./touchable";

/** "bar" is a text button in a bar, where text grows less with the system font size. */
type ButtonVariant = "primary" | "tonal" | "destructive" | "text" | "bar";

const COLORS_BY_VARIANT: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> =
  {
    primary: { background: "accent", foreground: "onAccent" },
    tonal: { background: "accentSurface", foreground: "accent" },
    destructive: { background: "error", foreground: "onError" },
    text: { foreground: "accent" },
    bar: { foreground: "accent" },
  };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: palette[background] }],
        style,
      ]}
    >
      {icon && <Icon name={icon} color={foreground} size={20} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        // A centered label would move away from its icon when it wraps.
        isCentered={!icon}
        maxFontSizeMultiplier={variant === "bar" ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    maxWidth: "100%",
    borderRadius: RADII.card,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  filled: { paddingHorizontal: 20 },
  label: { flexShrink: 1 },
});
