import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { SwitchIndicator } from "./switch-indicator";
import { Touchable } from "./touchable";

interface RowContentProps {
  icon?: IconName;
  label: string;
  /** Shows instead of `label`, which a screen reader still says. */
  labelView?: ReactNode;
  /** A second line below the label. */
  description?: string;
  /** The current value, at the end of the row. */
  value?: string;
  isDestructive?: boolean;
}

function RowContent({
  icon,
  label,
  labelView,
  description,
  value,
  isDestructive,
}: RowContentProps): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "error" : "secondaryText"} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          {labelView ?? (
            <AppText color={isDestructive ? "error" : "text"} style={styles.wrappingText}>
              {label}
            </AppText>
          )}
          {value !== undefined && (
            <SecondaryText style={styles.wrappingText}>{value}</SecondaryText>
          )}
        </View>
        {description !== undefined && <SecondaryText>{description}</SecondaryText>}
      </View>
    </>
  );
}

function getRowLabel({ label, value, description }: RowContentProps): string {
  return [label, value, description].filter(Boolean).join(", ");
}

/** A row that opens a screen, sheet or dialog. */
export function LinkRow({
  onPress,
  ...content
}: RowContentProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={getRowLabel(content)} onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} />
      {!content.isDestructive && <Icon name="disclosure" size={20} />}
    </Touchable>
  );
}

export function InfoRow(content: RowContentProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <RowContent {...content} />
    </View>
  );
}

interface CheckableRowProps extends RowContentProps {
  isChecked: boolean;
  onPress: () => void;
}

function CheckableRow(
  props: CheckableRowProps & { role: "radio" | "switch"; indicator: ReactNode },
): ReactNode {
  const { role, indicator, isChecked, onPress, ...content } = props;
  return (
    <Touchable
      role={role}
      aria-label={getRowLabel(content)}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {indicator}
    </Touchable>
  );
}

export function RadioRow(props: CheckableRowProps): ReactNode {
  const indicator = props.isChecked && <Icon name="selected" color="accent" />;
  return <CheckableRow {...props} role="radio" indicator={indicator} />;
}

/** The whole row is the switch, so its touch target has the full size. */
export function SwitchRow(props: CheckableRowProps): ReactNode {
  const indicator = <SwitchIndicator isOn={props.isChecked} />;
  return <CheckableRow {...props} role="switch" indicator={indicator} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 52,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  firstLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  wrappingText: { maxWidth: "100%" },
});
