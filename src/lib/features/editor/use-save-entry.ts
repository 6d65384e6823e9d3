import { router } from "expo-router";
import { useEffect, useState } from "react";
import type { FieldErrors } from "react-hook-form";
import { Keyboard } from "react-native";
import uuid from "react-native-uuid";
import { useExclusiveAction } from "@/src/lib/components/hooks/use-exclusive-action";
import type { CustomEntry, CustomEntryInput } from "@/src/lib/database/entry";
import { tokenizeText } from "@/src/lib/esperanto/tokenizer";
import type { CustomEntryFormValues } from "@/src/lib/features/custom-entries/custom-entry-schema";
import { useRepositories } from "@/src/lib/stores/repositories-context";
import { attemptAction, showSnackbar } from "@/src/lib/stores/snackbar-store";
import type { EditorForm } from "./editor-form-types";

interface SaveState {
  submitForm: () => void;
  isSaved: boolean;
}

/** Validates and stores `form`, then returns to the list. `editedEntry` is unset for a new entry. */
export function useSaveEntry(form: EditorForm, editedEntry: CustomEntry | undefined): SaveState {
  const { dictionaryRepo, userDataRepo } = useRepositories();
  const [id] = useState(() => editedEntry?.id ?? uuid.v4());
  const [isSaved, setIsSaved] = useState(false);

  // Navigating in an effect lets the guard for unsaved changes turn off first.
  useEffect(() => {
    if (isSaved) router.dismissTo("/custom");
  }, [isSaved]);

  async function saveEntry(input: CustomEntryInput): Promise<void> {
    Keyboard.dismiss();
    const duplicate = await userDataRepo.findDuplicate(input);
    if (duplicate && duplicate.id !== id) {
      const message = "You already have this word with this part of speech.";
      form.setError("eo", { message }, { shouldFocus: true });
      return;
    }
    const morphemes = tokenizeText(input.eo, await dictionaryRepo.loadRootTable([input.eo]));
    const updatedAt = new Date().toISOString();
    const createdAt = editedEntry?.createdAt ?? updatedAt;
    await userDataRepo.saveCustomEntries([{ ...input, id, morphemes, createdAt, updatedAt }]);
    showSnackbar(`Saved “${input.eo}”`);
    setIsSaved(true);
  }

  // The form focuses a field with an error, but this error belongs to the list of glosses.
  function focusEmptyGloss({ eo, glosses }: FieldErrors<CustomEntryFormValues>): void {
    if (!eo && (glosses?.root ?? glosses)?.message) form.setFocus("glosses.0.text");
  }

  const submitForm = useExclusiveAction(() =>
    attemptAction("Couldn’t save this entry.", form.handleSubmit(saveEntry, focusEmptyGloss)),
  );
  return { submitForm, isSaved };
}
