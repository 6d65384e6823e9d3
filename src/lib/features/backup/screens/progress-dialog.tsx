import noop from "lodash/noop";
import type { ReactNode } from "react";
import { SecondaryText } from "@/src/lib/components/app-text";
import { ProgressBar } from "@/src/lib/components/feedback/progress-bar";
import { ModalDialog } from "@/src/lib/components/overlays/modal-dialog";
import type { Progress } from "./use-progress";

/** Stays open until its task ends: Android back and a tap outside do nothing. */
export function ProgressDialog({ title, fraction }: Progress): ReactNode {
  return (
    <ModalDialog title={title} onClose={noop}>
      <ProgressBar label={title} fraction={fraction} />
      <SecondaryText>Keep Vortero open until this finishes.</SecondaryText>
    </ModalDialog>
  );
}
