// Starts Metro for phones and for the browser preview. Arguments go to the phone's `expo start`.
import { lanNetworkSync } from "lan-network";
import { spawn } from "node:child_process";
import qrCode from "qrcode-terminal";

const phonePort = process.env.PHONE_PORT ?? "8081";
const previewPort = process.env.PREVIEW_PORT ?? "8090";
const startCommand = [require.resolve("expo/bin/cli"), "start"];
const env = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env };

const servers = [
  spawn(process.execPath, [...startCommand, "--localhost", "--port", previewPort], {
    cwd: "dev",
    env,
    stdio: ["ignore", "ignore", "inherit"],
  }),
  spawn(process.execPath, [...startCommand, "--port", phonePort, ...process.argv.slice(2)], {
    env,
    stdio: "inherit",
  }),
];

function stopServers(): void {
  for (const server of servers) server.kill();
}

for (const server of servers) {
  server.on("exit", (exitCode) => {
    if (exitCode) {
      console.error("A server failed. If its port is in use, set PHONE_PORT or PREVIEW_PORT.");
      process.exitCode = exitCode;
    }
    stopServers();
  });
}
process.on("SIGINT", stopServers);
process.on("SIGTERM", stopServers);

// Expo prints its own QR code only to an interactive terminal.
if (!process.stdout.isTTY || process.env.CI) {
  const phoneUrl = `exp://${lanNetworkSync().address}:${phonePort}`;
  qrCode.generate(phoneUrl, { small: true });
  console.log(`Phone (Expo Go): ${phoneUrl}`);
}
console.log(`Browser preview: http://localhost:${previewPort}`);
