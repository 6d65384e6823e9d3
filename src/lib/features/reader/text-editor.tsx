import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { CONVERTING_FIELD_PROPS, TextField } from "@/src/lib/components/controls/text-field";
import { useFieldOutline } from "@/src/lib/components/controls/use-field-outline";
import { FieldMessage } from "@/src/lib/components/feedback/field-message";
import { formatCount } from "@/src/lib/components/format-count";
import { Card } from "@/src/lib/components/layout/card";
import { editReaderText, MAX_READER_TEXT_LENGTH } from "@/src/lib/stores/reader-store";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { FONTS, MAX_BAR_FONT_SCALE } from "@/src/lib/theme/typography";

const LIMIT_LABEL = formatCount(MAX_READER_TEXT_LENGTH, "character");

export function TextEditor({ text }: { text: string }): ReactNode {
  const excessLength = text.length - MAX_READER_TEXT_LENGTH;
  const { outlineStyle, focusProps } = useFieldOutline(excessLength > 0);

  return (
    <View style={styles.editor}>
      <Card style={[styles.card, outlineStyle]}>
        <TextField
          {...CONVERTING_FIELD_PROPS}
          {...focusProps}
          multiline
          aria-label="Esperanto text"
          placeholder="Type or paste Esperanto text, then tap any word to look it up."
          value={text}
          onChangeText={editReaderText}
          style={styles.input}
        />
      </Card>
      {excessLength > 0 ? (
        <FieldMessage
          text={`The Reader takes up to ${LIMIT_LABEL}. Remove ${formatCount(excessLength, "character")} to continue.`}
        />
      ) : (
        <SecondaryText
          variant="caption"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.counter}
        >
          {text.length.toLocaleString("en-US")} of {LIMIT_LABEL}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, paddingHorizontal: PAGE_MARGIN },
  card: { flex: 1, padding: 0 },
  input: { flex: 1, padding: 14, fontFamily: FONTS.serif, fontSize: 18 },
  counter: { paddingTop: 8, paddingHorizontal: 4, textAlign: "right" },
});
