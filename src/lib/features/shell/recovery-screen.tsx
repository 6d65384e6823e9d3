import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { Button } from "@/src/lib/components/controls/button";
import { StatusView } from "@/src/lib/components/feedback/status-view";
import { Screen } from "@/src/lib/components/layout/screen";
import { EMPTY_FIELD_INPUT } from "@/src/lib/esperanto/field-input";
import { submitSearchInput } from "@/src/lib/stores/search-store";

/** Shown after a render error. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);

  function restartApp(): void {
    // The query outlives the screens, and could be the cause of the error.
    submitSearchInput(EMPTY_FIELD_INPUT);
    void retry();
  }

  return (
    <Screen>
      <StatusView
        isError
        icon="error"
        title="Something went wrong"
        message="Vortero couldn’t show this screen. Your favorites and custom entries are safe."
      >
        <Button label="Start again" onPress={restartApp} />
      </StatusView>
    </Screen>
  );
}
