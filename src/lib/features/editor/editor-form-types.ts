import type { UseFormReturn } from "react-hook-form";
import type { CustomEntryInput } from "@/src/lib/database/entry";
import type { CustomEntryFormValues } from "@/src/lib/features/custom-entries/custom-entry-schema";

export type EditorForm = UseFormReturn<CustomEntryFormValues, unknown, CustomEntryInput>;

export interface EditorFieldProps {
  control: EditorForm["control"];
}
