import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { LinkRow } from "@/src/lib/components/controls/list-rows";
import { Sheet } from "@/src/lib/components/overlays/sheet";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";
import type { EditorFieldProps } from "./editor-form-types";
import { RootPicker } from "./root-picker";

export function RootField({ control }: EditorFieldProps): ReactNode {
  const { value: rootId, onChange } = useController({ control, name: "rootId" }).field;
  const headword = useWatch({ control, name: "eo" });
  const [isOpen, setIsOpen] = useState(false);
  const { data: [root] = [] } = useDatabaseQuery({
    key: ["root", rootId],
    dependsOn: [],
    keepsPreviousData: true,
    load: ({ dictionaryRepo }) => dictionaryRepo.getRoots([rootId]),
  });
  const rootLabel = root ? `${root.text}- (${root.meaning})` : "";

  function selectRoot(selectedRootId: number | null): void {
    setIsOpen(false);
    onChange(selectedRootId);
  }

  return (
    <>
      <LinkRow
        icon="rootFamily"
        label="Root family"
        value={rootId === null ? "None" : rootLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Root family" variant="search" onClose={() => setIsOpen(false)}>
          <RootPicker
            headword={headword}
            selectedRootId={root?.id ?? rootId}
            onSelect={selectRoot}
          />
        </Sheet>
      )}
    </>
  );
}
