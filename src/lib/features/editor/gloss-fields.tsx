import type { ReactNode } from "react";
import { useController, useFieldArray, useFormState } from "react-hook-form";
import { StyleSheet, View, type TextInputProps } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/controls/button";
import { IconButton } from "@/src/lib/components/controls/icon-button";
import { TextField } from "@/src/lib/components/controls/text-field";
import { useFieldOutline } from "@/src/lib/components/controls/use-field-outline";
import { FieldMessage } from "@/src/lib/components/feedback/field-message";
import { useExclusiveAction } from "@/src/lib/components/hooks/use-exclusive-action";
import { RowGroup } from "@/src/lib/components/layout/card";
import { MAX_GLOSS_COUNT } from "@/src/lib/features/custom-entries/custom-entry-schema";
import type { EditorFieldProps } from "./editor-form-types";

interface GlossFieldsProps extends EditorFieldProps {
  onChangeGloss: () => void;
}

interface GlossRowProps extends GlossFieldsProps, Pick<TextInputProps, "onFocus" | "onBlur"> {
  index: number;
  onRemove?: () => void;
}

function GlossRow({
  control,
  index,
  onChangeGloss,
  onRemove,
  ...focusProps
}: GlossRowProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: `glosses.${index}.text`,
  });
  const glossNumber = index + 1;
  return (
    <View style={[styles.glossRow, error && styles.glossRowWithError]}>
      <View style={styles.inputLine}>
        <SecondaryText aria-hidden style={styles.number}>
          {glossNumber}
        </SecondaryText>
        <TextField
          {...focusProps}
          ref={ref}
          aria-label={`Meaning ${glossNumber}`}
          placeholder="Meaning"
          autoCapitalize="none"
          value={value}
          onChangeText={(text) => {
            onChange(text);
            onChangeGloss();
          }}
          style={styles.input}
        />
        {onRemove && (
          <IconButton
            icon="remove"
            color="secondaryText"
            label={`Remove meaning ${glossNumber}`}
            onPress={onRemove}
          />
        )}
      </View>
      <FieldMessage text={error?.message} />
    </View>
  );
}

export function GlossFields({ control, onChangeGloss }: GlossFieldsProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: "glosses" });
  const removeGloss = useExclusiveAction(async (index: number) => remove(index));
  const { glosses: error } = useFormState({ control }).errors;
  const { outlineStyle, focusProps } = useFieldOutline(error !== undefined);
  return (
    <>
      <RowGroup style={outlineStyle}>
        {fields.map(({ id }, index) => (
          <GlossRow
            {...focusProps}
            key={id}
            control={control}
            index={index}
            onChangeGloss={onChangeGloss}
            onRemove={fields.length > 1 ? () => removeGloss(index) : undefined}
          />
        ))}
        {fields.length < MAX_GLOSS_COUNT ? (
          <Button
            variant="text"
            icon="add"
            label="Add another meaning"
            onPress={() => append({ text: "" })}
            style={styles.addButton}
          />
        ) : (
          <SecondaryText style={styles.limitNotice}>
            An entry can have up to {MAX_GLOSS_COUNT} meanings.
          </SecondaryText>
        )}
      </RowGroup>
      <FieldMessage text={(error?.root ?? error)?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  glossRow: { paddingLeft: 14 },
  glossRowWithError: { paddingBottom: 8 },
  inputLine: { flexDirection: "row", alignItems: "center" },
  number: { fontVariant: ["tabular-nums"] },
  input: { flex: 1, paddingHorizontal: 12 },
  addButton: { justifyContent: "flex-start", borderRadius: 0 },
  limitNotice: { padding: 14 },
});
