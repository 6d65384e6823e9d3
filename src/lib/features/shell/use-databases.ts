import { useEffect, useState } from "react";
import {
  openDatabases,
  StartupError,
  type Databases,
  type StartupFailure,
} from "@/src/lib/database/startup";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { saveSettings, useSettings } from "@/src/lib/stores/settings-store";

type DatabaseState =
  | { status: "opening" }
  | { status: "open"; databases: Databases }
  | { status: "failed"; failure: StartupFailure };

/** Keeps the integrity check from competing with the first screen for the disk. */
const INTEGRITY_CHECK_DELAY_MS = 2000;

/** Opens the databases on mount and closes them on unmount. Settings must be loaded. */
export function useDatabases(): DatabaseState {
  const { files, storage } = useAdapters();
  const [state, setState] = useState<DatabaseState>({ status: "opening" });

  useEffect(() => {
    function showFailure(error: unknown): void {
      setState({
        status: "failed",
        failure: error instanceof StartupError ? error.failure : "dictionary",
      });
    }

    const { dataVersion } = useSettings.getState();
    const databasesPromise = openDatabases({
      files,
      extractedDataVersion: dataVersion,
      onDictionaryFailure: showFailure,
    });
    databasesPromise.then(async (databases) => {
      setState({ status: "open", databases });
      if (dataVersion === files.bundledDataVersion) return;
      // After a failed write, the next launch only extracts again.
      await saveSettings(storage, { dataVersion: files.bundledDataVersion }).catch(() => undefined);
    }, showFailure);

    // showFailure has already handled a rejection of `databasesPromise`.
    return () =>
      void databasesPromise.then((databases) => databases.close()).catch(() => undefined);
  }, [files, storage]);

  useEffect(() => {
    if (state.status !== "open") return;
    const timeoutId = setTimeout(
      () => void state.databases.verifyDictionary(),
      INTEGRITY_CHECK_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [state]);

  return state;
}
