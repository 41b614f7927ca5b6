import path from "node:path";
import { chromium } from "@playwright/test";
import { buildLogoSvg } from "../src/theme/logo";
import { ROOT_DIRECTORY } from "./support/environment";
import { findChromium } from "./support/prerequisites";
import { runScript } from "./support/processes";

const IMAGE_SIZE = 1024;
const ICON_GAUGE_SCALE = 1.1;
// Android shows the central 72 dp of an adaptive icon's 108 dp layers.
const ADAPTIVE_GAUGE_SCALE = (ICON_GAUGE_SCALE * 72) / 108;

const SVG_BY_FILE_NAME = {
  // Each platform applies its own mask, so icon tiles have square corners.
  "icon.png": buildLogoSvg({ tileRadius: 0, gaugeScale: ICON_GAUGE_SCALE }),
  "adaptive-icon-background.png": buildLogoSvg({ tileRadius: 0, gaugeScale: 0 }),
  "adaptive-icon-foreground.png": buildLogoSvg({ tileRadius: null, gaugeScale: ADAPTIVE_GAUGE_SCALE }),
  "splash.png": buildLogoSvg(),
};

runScript(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, svg] of Object.entries(SVG_BY_FILE_NAME)) {
    const filePath = path.join(ROOT_DIRECTORY, "assets", fileName);
    await page.goto(`data:image/svg+xml,${encodeURIComponent(svg)}`);
    await page.screenshot({ path: filePath, omitBackground: true });
    console.log(`Wrote ${filePath}`);
  }
  await browser.close();
});
