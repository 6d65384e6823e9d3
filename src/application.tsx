import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { PlatformProviders } from "@/src/lib/features/shell/platform-providers";
import type { Adapters } from "@/src/lib/platform/adapters";

const routeContext = require.context("./app");

export function Application({ adapters }: { adapters: Adapters }): ReactNode {
  return (
    <PlatformProviders adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </PlatformProviders>
  );
}
