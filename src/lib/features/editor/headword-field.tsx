import { useRef, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { CONVERTING_FIELD_PROPS, TextField } from "@/src/lib/components/controls/text-field";
import { useFieldOutline } from "@/src/lib/components/controls/use-field-outline";
import { FieldMessage } from "@/src/lib/components/feedback/field-message";
import { Card } from "@/src/lib/components/layout/card";
import type { DictionaryRepo } from "@/src/lib/database/dictionary/dictionary-repo";
import type { ConversionSetting } from "@/src/lib/esperanto/conversion";
import { applyFieldEdit } from "@/src/lib/esperanto/field-input";
import { normalizeSpelling, toSearchKey } from "@/src/lib/esperanto/normalization";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";
import { useSettings } from "@/src/lib/stores/settings-store";
import { useTextConverter } from "@/src/lib/stores/use-text-converter";
import { FONTS, MAX_BAR_FONT_SCALE, WORD_SIZES } from "@/src/lib/theme/typography";
import type { EditorFieldProps } from "./editor-form-types";

const X_SYSTEM_HINT = "Type cx, gx, hx, jx, sx, ux for ĉ, ĝ, ĥ, ĵ, ŝ, ŭ.";
const HINTS: Record<ConversionSetting, string> = {
  auto: X_SYSTEM_HINT,
  x: X_SYSTEM_HINT,
  h: "Type ch, gh, hh, jh, sh, uh for ĉ, ĝ, ĥ, ĵ, ŝ, ŭ.",
  off: "Input conversion is off in Settings.",
};

async function isDictionaryHeadword(
  dictionaryRepo: DictionaryRepo,
  text: string,
): Promise<boolean> {
  const hits = await dictionaryRepo.searchIndex.findExactHits({ eo: [toSearchKey(text)] });
  return hits.some(({ spelling }) => spelling === normalizeSpelling(text));
}

interface HeadwordFieldProps extends EditorFieldProps {
  onChangeHeadword: (headword: string) => void;
  onSubmitEditing: () => void;
}

export function HeadwordField({
  control,
  onChangeHeadword,
  onSubmitEditing,
}: HeadwordFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "eo" });
  const { outlineStyle, focusProps } = useFieldOutline(error !== undefined);
  const conversion = useSettings((settings) => settings.conversion);
  const convertText = useTextConverter("editor");
  const input = useRef({ typedText: value, fieldText: value });
  const { data: isInDictionary } = useDatabaseQuery({
    key: ["isDictionaryHeadword", value],
    dependsOn: [],
    load: ({ dictionaryRepo }) => isDictionaryHeadword(dictionaryRepo, value),
  });

  function changeText(text: string): void {
    input.current = applyFieldEdit(input.current, text, convertText);
    onChange(input.current.fieldText);
    onChangeHeadword(input.current.fieldText);
  }

  return (
    <>
      <Card style={[styles.card, outlineStyle]}>
        <SecondaryText variant="heading">Esperanto word</SecondaryText>
        <TextField
          {...CONVERTING_FIELD_PROPS}
          {...focusProps}
          ref={ref}
          aria-label="Esperanto word"
          autoFocus={value === ""}
          value={value}
          onChangeText={changeText}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmitEditing}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.input}
        />
        <SecondaryText>{HINTS[conversion]}</SecondaryText>
      </Card>
      <FieldMessage text={error?.message} />
      {isInDictionary && !error && (
        <FieldMessage
          severity="warning"
          text="The dictionary already has this word. You can still save yours."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  input: { fontFamily: FONTS.serifBold, fontSize: WORD_SIZES.card },
});
