import { defineConfig } from "@playwright/test";
import { PREVIEW_URL } from "./e2e/support/preview";
import { loadEnvironmentFile } from "./scripts/support/environment";
import { findChromium } from "./scripts/support/prerequisites";

loadEnvironmentFile();

export default defineConfig({
  globalSetup: "./e2e/support/setUpJourneys.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: "journeys", testDir: "e2e", testIgnore: "screenshots/**" }],
});
