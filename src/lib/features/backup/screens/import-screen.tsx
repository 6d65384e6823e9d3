import type { ReactNode } from "react";
import { Button } from "@/src/lib/components/controls/button";
import { StatusView } from "@/src/lib/components/feedback/status-view";
import { useAnnouncement } from "@/src/lib/components/hooks/use-announcement";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { ButtonBar } from "@/src/lib/components/layout/button-bar";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { ImportIntroduction } from "./import-introduction";
import { PreviewList } from "./preview-list";
import { ProgressDialog } from "./progress-dialog";
import { useImport } from "./use-import";

export function ImportScreen(): ReactNode {
  const { goBack } = useScreenNavigation();
  const { step, progress, chooseFile, confirmImport } = useImport();
  useAnnouncement(step.name === "done" ? step.title : undefined);

  const footer = (
    <ButtonBar>
      {step.name === "start" ? (
        <Button icon="file" label="Choose a file" onPress={chooseFile} />
      ) : (
        <Button
          variant={step.name === "refused" ? "primary" : "tonal"}
          label={step.name === "preview" ? "Change file" : "Choose another file"}
          onPress={chooseFile}
        />
      )}
      {step.name === "preview" && step.content.confirmLabel !== null && (
        <Button label={step.content.confirmLabel} onPress={() => confirmImport(step.prepared)} />
      )}
      {step.name === "done" && <Button label="Done" onPress={goBack} />}
    </ButtonBar>
  );

  return (
    <StackScreen title="Restore or import" footer={footer}>
      {step.name === "start" && <ImportIntroduction />}
      {step.name === "preview" && <PreviewList fileName={step.fileName} content={step.content} />}
      {step.name === "refused" && (
        <StatusView isError icon="error" title={step.title} message={step.message} />
      )}
      {step.name === "done" && <StatusView icon="done" title={step.title} message={step.message} />}
      {progress && <ProgressDialog {...progress} />}
    </StackScreen>
  );
}
