import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/controls/button";
import { useExclusiveAction } from "@/src/lib/components/hooks/use-exclusive-action";
import { ModalDialog } from "./modal-dialog";

interface ConfirmActionDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  /** Called after either choice. */
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmActionDialog(props: ConfirmActionDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel = "Cancel", onConfirm, onClose } = props;
  const confirmAction = useExclusiveAction(async () => {
    onClose();
    await onConfirm();
  });
  return (
    <ModalDialog title={title} onClose={onClose}>
      <AppText color="secondaryText">{message}</AppText>
      <View style={styles.buttons}>
        <Button variant="text" label={cancelLabel} onPress={onClose} />
        <Button variant="destructive" label={confirmLabel} onPress={confirmAction} />
      </View>
    </ModalDialog>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
    marginTop: 8,
  },
});
