import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { TextField } from "@/src/lib/components/controls/text-field";
import { useFieldOutline } from "@/src/lib/components/controls/use-field-outline";
import { FieldMessage } from "@/src/lib/components/feedback/field-message";
import { Card } from "@/src/lib/components/layout/card";
import type { EditorFieldProps } from "./editor-form-types";

export function NoteField({ control }: EditorFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "note" });
  const { outlineStyle, focusProps } = useFieldOutline(error !== undefined);
  return (
    <>
      <Card style={[styles.card, outlineStyle]}>
        <TextField
          {...focusProps}
          ref={ref}
          multiline
          aria-label="Note"
          placeholder="Where you heard it, or an example (optional)"
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
      </Card>
      <FieldMessage text={error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  input: { minHeight: 104, maxHeight: 200, padding: 14 },
});
