import isEmpty from "lodash/isEmpty";
import { useState } from "react";
import { formatCount } from "@/src/lib/components/format-count";
import { useExclusiveAction } from "@/src/lib/components/hooks/use-exclusive-action";
import type { Preferences } from "@/src/lib/features/backup/backup-schema";
import { FileRefusalError } from "@/src/lib/features/backup/file-refusal";
import {
  commitImport,
  prepareImport,
  type PreparedImport,
} from "@/src/lib/features/backup/import-file";
import { planSettings } from "@/src/lib/features/backup/restore/plan-settings";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { useRepositories } from "@/src/lib/stores/repositories-context";
import { useChangeSettings, useSettings } from "@/src/lib/stores/settings-store";
import { attemptAction, hideSnackbar } from "@/src/lib/stores/snackbar-store";
import { describeCsvImport } from "./describe-csv-import";
import { describeRestore } from "./describe-restore";
import type { PreviewContent } from "./preview-content";
import { useProgress, type Progress } from "./use-progress";

type ImportStep =
  | { name: "start" }
  | { name: "preview"; fileName: string; prepared: PreparedImport; content: PreviewContent }
  | { name: "refused" | "done"; title: string; message: string };

interface ImportState {
  step: ImportStep;
  progress: Progress | null;
  chooseFile: () => void;
  confirmImport: (prepared: PreparedImport) => void;
}

function createPreviewStep(fileName: string, prepared: PreparedImport): ImportStep {
  const content =
    prepared.kind === "backup"
      ? describeRestore(prepared.backup, prepared.plan, useSettings.getState())
      : describeCsvImport(prepared.wordList, prepared.plan);
  const hasDetails =
    content.notices.length > 0 || content.sections.some(({ items }) => items.length > 0);
  return hasDetails
    ? { name: "preview", fileName, prepared, content }
    : { name: "done", title: "Nothing to restore", message: content.summary };
}

export function useImport(): ImportState {
  const repositories = useRepositories();
  const { sharing } = useAdapters();
  const changeSettings = useChangeSettings();
  const { progress, runWithProgress } = useProgress();
  const [step, setStep] = useState<ImportStep>({ name: "start" });

  async function previewFile(): Promise<void> {
    const file = await sharing.pickFile();
    if (!file) return;
    try {
      const prepared = await runWithProgress("Reading the file", (reportProgress) =>
        prepareImport(repositories, file, reportProgress),
      );
      setStep(createPreviewStep(file.name, prepared));
    } catch (error) {
      if (!(error instanceof FileRefusalError)) throw error;
      setStep({ name: "refused", title: error.title, message: error.message });
    }
  }

  async function restoreSettings(backupSettings: Preferences): Promise<boolean> {
    const changes = planSettings(useSettings.getState(), backupSettings);
    return isEmpty(changes) || changeSettings(changes);
  }

  async function storeFile(prepared: PreparedImport): Promise<void> {
    // The failure of an earlier attempt must not show beside this attempt's success.
    hideSnackbar();
    const { customEntries } = await runWithProgress("Saving your words", (reportProgress) =>
      commitImport(repositories, prepared, reportProgress),
    );
    if (prepared.kind === "csv") {
      const title = `Imported ${formatCount(customEntries.length, "word")}`;
      setStep({ name: "done", title, message: "Look in Custom entries, or search as usual." });
      return;
    }
    const message = (await restoreSettings(prepared.backup.settings))
      ? "Your words are back on this device."
      : "Your words are back, but your settings weren’t saved. Restore the file again to add them.";
    setStep({ name: "done", title: "Backup restored", message });
  }

  const chooseFile = useExclusiveAction(() =>
    attemptAction("Couldn’t read this file.", previewFile),
  );
  const confirmImport = useExclusiveAction((prepared: PreparedImport) =>
    attemptAction("Couldn’t save these words, so nothing was changed.", () => storeFile(prepared)),
  );
  return { step, progress, chooseFile, confirmImport };
}
