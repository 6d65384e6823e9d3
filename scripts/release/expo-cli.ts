import { execFileSync } from "node:child_process";

const RELEASE_ENVIRONMENT = {
  ...process.env,
  APP_VARIANT: "release",
  CI: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};

/** Runs an executable of the `expo` package for the release variant, offline. Returns its stdout. */
export function runExpo(executableName: "cli" | "autolinking", args: string[]): string {
  const executablePath = require.resolve(`expo/bin/${executableName}`);
  return execFileSync(process.execPath, [executablePath, ...args], {
    env: RELEASE_ENVIRONMENT,
    encoding: "utf8",
    // The error of a failed command includes its stderr.
    stdio: "pipe",
  });
}
