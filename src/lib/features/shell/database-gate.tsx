import type { ReactNode } from "react";
import { Button } from "@/src/lib/components/controls/button";
import { LoadingView } from "@/src/lib/components/feedback/loading-view";
import { StatusView } from "@/src/lib/components/feedback/status-view";
import { Screen } from "@/src/lib/components/layout/screen";
import type { StartupFailure } from "@/src/lib/database/startup";
import { RepositoriesProvider } from "@/src/lib/stores/repositories-context";
import { useDatabases } from "./use-databases";

const FAILURE_TEXTS: Record<StartupFailure, { title: string; message: string }> = {
  dictionary: {
    title: "The dictionary didn’t open",
    message:
      "Your favorites and custom entries are safe. If your device is low on space, free some and try again.",
  },
  storageFull: {
    title: "Your device is out of space",
    message: "Your favorites and custom entries are safe. Free some space and try again.",
  },
  userDataNewer: {
    title: "Update Vortero to continue",
    message:
      "Your words were saved by a newer version of Vortero. They are kept unchanged and will open after you update.",
  },
  userDataUnreadable: {
    title: "Your saved words didn’t open",
    message:
      "The file with your favorites and custom entries couldn’t be read. It is kept unchanged, but removing the app would delete it. Restart your device and try again.",
  },
};

interface DatabaseGateProps {
  /** Must remount this component. */
  onRetry: () => void;
  children: ReactNode;
}

/** Renders `children` once both databases are open. */
export function DatabaseGate({ onRetry, children }: DatabaseGateProps): ReactNode {
  const state = useDatabases();
  if (state.status === "open") {
    return <RepositoriesProvider repositories={state.databases}>{children}</RepositoriesProvider>;
  }
  return (
    <Screen>
      {state.status === "opening" ? (
        <LoadingView message="Preparing the dictionary…" />
      ) : (
        <StatusView isError icon="dictionaryError" {...FAILURE_TEXTS[state.failure]}>
          <Button label="Retry" onPress={onRetry} />
        </StatusView>
      )}
    </Screen>
  );
}
