import { defineConfig } from "@playwright/test";
import journeysConfig from "../../playwright.config";

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
];
const COLOR_SCHEMES = ["light", "dark"] as const;

export default defineConfig({
  ...journeysConfig,
  globalSetup: "../support/setUpScreenshots.ts",
  // Reanimated skips its animations under reduced motion, so no picture shows one half done.
  use: { ...journeysConfig.use, deviceScaleFactor: 1.5, contextOptions: { reducedMotion: "reduce" } },
  projects: VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({ name: `${viewport.width}-${colorScheme}`, use: { viewport, colorScheme } })),
  ),
});
