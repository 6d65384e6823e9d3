import { useEffect, useState } from "react";
import {
  openDatabases,
  StartupError,
  type Databases,
  type StartupFailure,
} from "@/src/lib/database/startup";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { useChangeSettings, useSettings } from "@/src/lib/stores/settings-store";

type DatabaseState =
  | { status: "opening" }
  | { status: "open"; databases: Databases }
  | { status: "failed"; failure: StartupFailure };

/** Keeps the integrity check from competing with the first screen for the disk. */
const INTEGRITY_CHECK_DELAY_MS = 2000;

/** Opens the databases on mount and closes them on unmount. Settings must be loaded. */
export function useDatabases(): DatabaseState {
  const { files } = useAdapters();
  const changeSettings = useChangeSettings();
  const [state, setState] = useState<DatabaseState>({ status: "opening" });

  useEffect(() => {
    function showFailure(error: unknown): void {
      setState({
        status: "failed",
        failure: error instanceof StartupError ? error.failure : "dictionary",
      });
    }

    const { dataVersion } = useSettings.getState();
    const opening = openDatabases({
      files,
      extractedDataVersion: dataVersion,
      onDictionaryFailure: showFailure,
    });
    opening.then(async (databases) => {
      setState({ status: "open", databases });
      if (dataVersion === files.bundledDataVersion) return;
      await changeSettings({ dataVersion: files.bundledDataVersion });
    }, showFailure);

    // showFailure has already handled a rejection of `opening`.
    return () => void opening.then((databases) => databases.close()).catch(() => undefined);
  }, [files, changeSettings]);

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
