import { zodResolver } from "@hookform/resolvers/zod";
import capitalize from "lodash/capitalize";
import { useRef, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Button } from "@/src/lib/components/controls/button";
import { PickerRow } from "@/src/lib/components/controls/picker-row";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { RowGroup } from "@/src/lib/components/layout/card";
import { PAGE_SCROLL_PROPS, Screen } from "@/src/lib/components/layout/screen";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { TopBar, TopBarTitle } from "@/src/lib/components/layout/top-bar";
import type { CustomEntry, CustomEntryInput } from "@/src/lib/database/entry";
import {
  PART_OF_SPEECH_LABELS,
  PARTS_OF_SPEECH,
  type PartOfSpeech,
} from "@/src/lib/esperanto/part-of-speech";
import { inferPartOfSpeech } from "@/src/lib/esperanto/part-of-speech-inference";
import {
  customEntrySchema,
  toFormValues,
} from "@/src/lib/features/custom-entries/custom-entry-schema";
import { GlossFields } from "./gloss-fields";
import { HeadwordField } from "./headword-field";
import { NoteField } from "./note-field";
import { RootField } from "./root-field";
import { UnsavedChangesGuard } from "./unsaved-changes-guard";
import { useSaveEntry } from "./use-save-entry";

/** Leaves room for a field's error between the caret and the keyboard. */
const KEYBOARD_CLEARANCE = 96;

interface CustomEntryFormProps {
  editedEntry?: CustomEntry;
  /** The initial texts of a new entry. */
  headword?: string;
  gloss?: string;
}

function proposePartOfSpeech(headword: string): PartOfSpeech {
  return headword.trim() === "" ? "noun" : inferPartOfSpeech(headword.trim());
}

export function CustomEntryForm({
  editedEntry,
  headword = "",
  gloss = "",
}: CustomEntryFormProps): ReactNode {
  const newEntry: CustomEntryInput = {
    eo: headword,
    en: [gloss],
    pos: proposePartOfSpeech(headword),
    rootId: null,
    note: null,
  };
  const form = useForm({
    resolver: zodResolver(customEntrySchema),
    defaultValues: toFormValues(editedEntry ?? newEntry),
  });
  const {
    control,
    formState: { isDirty, isSubmitted },
  } = form;
  const { value: pos, onChange: changePos } = useController({ control, name: "pos" }).field;
  const { goBack } = useScreenNavigation();
  const { submitForm, isSaved } = useSaveEntry(form, editedEntry);
  // The part of speech follows the headword's ending until the user has chosen one.
  const isPosChosen = useRef(editedEntry !== undefined);

  function updateProposedPos(text: string): void {
    if (!isPosChosen.current) changePos(proposePartOfSpeech(text));
  }

  function choosePos(chosenPos: PartOfSpeech): void {
    isPosChosen.current = true;
    changePos(chosenPos);
    revalidateField("eo");
  }

  /** The form revalidates only the edited input, but these errors depend on other inputs. */
  function revalidateField(name: "eo" | "glosses"): void {
    if (isSubmitted) void form.trigger(name);
  }

  const topBar = (
    <TopBar
      leading={<Button variant="bar" label="Cancel" onPress={goBack} style={styles.cancelButton} />}
      actions={<Button variant="bar" label="Save" onPress={submitForm} style={styles.saveButton} />}
    >
      <TopBarTitle isCentered title={editedEntry ? "Edit entry" : "New entry"} />
    </TopBar>
  );
  return (
    <Screen topBar={topBar}>
      <KeyboardAwareScrollView
        {...PAGE_SCROLL_PROPS}
        keyboardDismissMode="interactive"
        bottomOffset={KEYBOARD_CLEARANCE}
      >
        <HeadwordField
          control={control}
          onChangeHeadword={updateProposedPos}
          onSubmitEditing={() => form.setFocus("glosses.0.text")}
        />
        <SectionHeading title="English meanings" />
        <GlossFields control={control} onChangeGloss={() => revalidateField("glosses")} />
        <SectionHeading title="Details" />
        <RowGroup>
          <PickerRow
            icon="partOfSpeech"
            label="Part of speech"
            values={PARTS_OF_SPEECH}
            getValueLabel={(value) => capitalize(PART_OF_SPEECH_LABELS[value].name)}
            selectedValue={pos}
            onSelect={choosePos}
          />
          <RootField control={control} />
        </RowGroup>
        <SectionHeading title="Note" />
        <NoteField control={control} />
      </KeyboardAwareScrollView>
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}

// Equal widths center the title between the two buttons.
const styles = StyleSheet.create({
  cancelButton: { minWidth: 80, justifyContent: "flex-start" },
  saveButton: { minWidth: 80, justifyContent: "flex-end" },
});
