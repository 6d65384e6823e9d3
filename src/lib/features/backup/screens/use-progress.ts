import { useState } from "react";
import type { ReportProgress } from "@/src/lib/database/user-data/batches";

export interface Progress {
  title: string;
  fraction: number;
}

interface ProgressState {
  /** Null while no task runs. */
  progress: Progress | null;
  runWithProgress: <Result>(
    title: string,
    task: (reportProgress: ReportProgress) => Promise<Result>,
  ) => Promise<Result>;
}

/** A timeout that starts in an animation frame ends after that frame is drawn. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function useProgress(): ProgressState {
  const [progress, setProgress] = useState<Progress | null>(null);
  return {
    progress,
    async runWithProgress(title, task) {
      async function reportProgress(fraction: number): Promise<void> {
        setProgress({ title, fraction });
        await waitForPaint();
      }

      try {
        await reportProgress(0);
        return await task(reportProgress);
      } finally {
        setProgress(null);
      }
    },
  };
}
