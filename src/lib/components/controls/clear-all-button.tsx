import { useState, type ReactNode } from "react";
import { ConfirmActionDialog } from "@/src/lib/components/overlays/confirm-action-dialog";
import { Button } from "./button";

interface ClearAllButtonProps {
  /** The title and message of the confirmation. */
  title: string;
  message: string;
  onConfirm: () => unknown;
}

export function ClearAllButton(props: ClearAllButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="bar" label="Clear all" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmActionDialog
          {...props}
          confirmLabel="Clear all"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
