import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/src/lib/theme/palettes";
import { FONTS, TEXT_STYLES, type TextVariant } from "@/src/lib/theme/typography";
import { useTextColorStyle } from "@/src/lib/theme/use-palette";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colorStyle = useTextColorStyle(color);
  return (
    <Text
      {...props}
      style={[TEXT_STYLES[variant], colorStyle, isCentered && styles.centered, style]}
    />
  );
}

export function SecondaryText(props: AppTextProps): ReactNode {
  return <AppText variant="secondary" color="secondaryText" {...props} />;
}

/** Bold text inside another text, at that text's size. */
export function StrongText({ children }: { children: ReactNode }): ReactNode {
  return <Text style={[styles.strong, useTextColorStyle("text")]}>{children}</Text>;
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  strong: { fontFamily: FONTS.sansBold },
});
