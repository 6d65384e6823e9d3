import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "@/src/lib/components/icon";
import { Sheet } from "@/src/lib/components/overlays/sheet";
import { LinkRow, RadioRow } from "./list-rows";
import type { ChoiceProps } from "./segmented-control";

interface PickerRowProps<Value extends string> extends ChoiceProps<Value> {
  icon: IconName;
  descriptions?: Record<Value, string>;
}

/** A row that shows the current value and opens a bottom sheet with the others. */
export function PickerRow<Value extends string>(props: PickerRowProps<Value>): ReactNode {
  const { icon, label, getValueLabel, selectedValue } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    setIsOpen(false);
    props.onSelect(value);
  }

  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        value={getValueLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {props.values.map((value) => (
              <RadioRow
                key={value}
                label={getValueLabel(value)}
                description={props.descriptions?.[value]}
                isChecked={value === selectedValue}
                onPress={() => selectValue(value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
