export { RecoveryScreen as ErrorBoundary } from "@/src/lib/features/shell/recovery-screen";
export { RootLayout as default } from "@/src/lib/features/shell/root-layout";

// A deep link opens on top of the tabs, so that Back leads to Search.
export const unstable_settings = { anchor: "(tabs)" };
