import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/find-chromium";

const port = process.env.PREVIEW_PORT ?? "8091";
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: "e2e",
  outputDir: "build/test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  // A first launch extracts and checks the dictionary.
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testMatch: "flows/*.spec.ts" },
    { name: "screenshots", testMatch: "capture-screenshots.ts", use: { deviceScaleFactor: 2 } },
    { name: "store", testMatch: "capture-store-screenshots.ts" },
    { name: "speed", testMatch: "measure-screen-speed.ts" },
  ],
  webServer: { command: `sirv dev/build --single --quiet --port ${port}`, url: baseURL },
});
