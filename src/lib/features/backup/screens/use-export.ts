import { useExclusiveAction } from "@/src/lib/components/hooks/use-exclusive-action";
import { createBackupFile } from "@/src/lib/features/backup/create-backup";
import { exportCustomEntries, exportFavorites } from "@/src/lib/features/backup/csv/export-csv";
import { FileRefusalError } from "@/src/lib/features/backup/file-refusal";
import type { TextFile } from "@/src/lib/platform/adapters";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { useRepositories } from "@/src/lib/stores/repositories-context";
import { useSettings } from "@/src/lib/stores/settings-store";
import { attemptAction, showSnackbar } from "@/src/lib/stores/snackbar-store";
import { useProgress, type Progress } from "./use-progress";

type ExportKind = "backup" | "favorites" | "customEntries";

interface ExportState {
  progress: Progress | null;
  /** Creates the file and opens the share sheet. */
  exportFile: (kind: ExportKind) => void;
}

export function useExport(): ExportState {
  const repositories = useRepositories();
  const { sharing } = useAdapters();
  const { progress, runWithProgress } = useProgress();

  function createFile(kind: ExportKind): Promise<TextFile> {
    const now = new Date();
    if (kind === "favorites") return exportFavorites(repositories, now);
    if (kind === "customEntries") return exportCustomEntries(repositories, now);
    return createBackupFile(repositories.userDataRepo, useSettings.getState(), now);
  }

  async function shareFile(kind: ExportKind): Promise<void> {
    try {
      await sharing.shareFile(await runWithProgress("Preparing the file", () => createFile(kind)));
    } catch (error) {
      if (!(error instanceof FileRefusalError)) throw error;
      showSnackbar(`${error.title}. ${error.message}`);
    }
  }

  const exportFile = useExclusiveAction((kind: ExportKind) =>
    attemptAction("Couldn’t save this file.", () => shareFile(kind)),
  );
  return { progress, exportFile };
}
