import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CustomEntryForm } from "@/src/lib/features/editor/custom-entry-form";
import { EditEntryScreen } from "@/src/lib/features/editor/edit-entry-screen";

export default function EditorRoute(): ReactNode {
  const { id, headword = "", gloss = "" } = useLocalSearchParams();
  if (id) return <EditEntryScreen id={String(id)} />;
  return <CustomEntryForm headword={String(headword)} gloss={String(gloss)} />;
}
