import type { ReactNode } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import type { Adapters } from "@/src/lib/platform/adapters";
import { AdaptersContext } from "@/src/lib/platform/adapters-context";
import { ResolvedThemeProvider } from "@/src/lib/theme/use-palette";

interface PlatformProvidersProps {
  adapters: Adapters;
  children: ReactNode;
}

/** Wraps the router, so that the recovery screen has these providers too. */
export function PlatformProviders({ adapters, children }: PlatformProvidersProps): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      {/* Preloading can flash the iOS keyboard at launch (keyboard-controller#1077). */}
      <KeyboardProvider preload={false}>
        <ResolvedThemeProvider>{children}</ResolvedThemeProvider>
      </KeyboardProvider>
    </AdaptersContext>
  );
}
