import { useState, type ReactNode } from "react";
import { LinkRow } from "@/src/lib/components/controls/list-rows";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { RowGroup } from "@/src/lib/components/layout/card";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { ConfirmActionDialog } from "@/src/lib/components/overlays/confirm-action-dialog";
import type { CustomEntry } from "@/src/lib/database/entry";

interface CustomEntryActionsProps {
  entry: CustomEntry;
  onDelete: (entry: CustomEntry) => Promise<void>;
}

export function CustomEntryActions({ entry, onDelete }: CustomEntryActionsProps): ReactNode {
  const { openScreen } = useScreenNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SectionHeading title="Your entry" />
      <RowGroup>
        <LinkRow
          icon="edit"
          label="Edit"
          onPress={() => openScreen({ pathname: "/editor", params: { id: entry.id } })}
        />
        <LinkRow icon="delete" label="Delete" isDestructive onPress={() => setIsConfirming(true)} />
      </RowGroup>
      {isConfirming && (
        <ConfirmActionDialog
          title={`Delete “${entry.eo}”?`}
          message="It’s also removed from your favorites and history. This can’t be undone."
          confirmLabel="Delete"
          onConfirm={() => onDelete(entry)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
