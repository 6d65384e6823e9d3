import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { RADII } from "@/src/lib/theme/layout";
import type { ColorName } from "@/src/lib/theme/palettes";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color = "text" }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
