import { router, useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import { ConfirmActionDialog } from "@/src/lib/components/overlays/confirm-action-dialog";

/** Asks before the screen is left by Cancel, Android back or the iOS back gesture. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    // A link that leads away opens its own screen above the editor first.
    if (!navigation.isFocused()) router.back();
    setBlockedAction(data.action);
  });
  if (!blockedAction) return null;
  return (
    <ConfirmActionDialog
      title="Discard changes?"
      message="What you typed here won’t be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
