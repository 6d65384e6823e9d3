// Renders the committed icon, splash and store PNGs from the SVG files in assets/icons.
import { chromium, type Page } from "@playwright/test";
import mapValues from "lodash/mapValues";
import { readFileSync } from "node:fs";
import appConfig from "@/app.json";
import { DARK_PALETTE, LIGHT_PALETTE } from "@/src/lib/theme/palettes";
import { findChromium } from "./find-chromium";
import { runCommand } from "./run-command";

const ICON_DIRECTORY = "assets/icons";
const PLAY_IMAGE_DIRECTORY = "fastlane/metadata/android/en-US/images";

interface ImageSpec {
  svgFileName: string;
  width: number;
  height: number;
  /** The width of the centered SVG, as a fraction of `width`. */
  scale: number;
  /** Values for the SVG's CSS variables, which are named after palette colors. */
  colors: Record<string, string>;
  backgroundColor: string;
}

const ICON_SPEC: ImageSpec = {
  svgFileName: "logo.svg",
  width: 1024,
  height: 1024,
  scale: 0.88,
  colors: DARK_PALETTE,
  backgroundColor: appConfig.expo.android.adaptiveIcon.backgroundColor,
};
const SPLASH_SPEC: ImageSpec = { ...ICON_SPEC, backgroundColor: "transparent", scale: 1 };
/** An adaptive icon is 108 dp wide, and its safe zone is a circle of 66 dp. */
const ADAPTIVE_SPEC: ImageSpec = { ...SPLASH_SPEC, scale: 58 / 108 };

const SPEC_BY_OUTPUT_PATH: Record<string, ImageSpec> = {
  [`${ICON_DIRECTORY}/icon.png`]: ICON_SPEC,
  [`${ICON_DIRECTORY}/adaptive-foreground.png`]: ADAPTIVE_SPEC,
  [`${ICON_DIRECTORY}/adaptive-monochrome.png`]: {
    ...ADAPTIVE_SPEC,
    colors: mapValues(DARK_PALETTE, () => "black"),
  },
  [`${ICON_DIRECTORY}/splash-light.png`]: { ...SPLASH_SPEC, colors: LIGHT_PALETTE },
  [`${ICON_DIRECTORY}/splash-dark.png`]: SPLASH_SPEC,
  [`${PLAY_IMAGE_DIRECTORY}/icon.png`]: { ...ICON_SPEC, width: 512, height: 512 },
  [`${PLAY_IMAGE_DIRECTORY}/featureGraphic.png`]: {
    ...ICON_SPEC,
    svgFileName: "wordmark.svg",
    height: 500,
    scale: 0.6,
  },
};

async function renderImage(page: Page, outputPath: string, spec: ImageSpec): Promise<void> {
  const variables = Object.entries(spec.colors).map(([name, color]) => `--${name}: ${color};`);
  await page.setViewportSize({ width: spec.width, height: spec.height });
  await page.setContent(`
    <style>
      body {
        display: grid; place-items: center; height: 100vh; margin: 0;
        background: ${spec.backgroundColor}; ${variables.join(" ")}
      }
      svg { width: ${spec.width * spec.scale}px; }
    </style>
    ${readFileSync(`${ICON_DIRECTORY}/${spec.svgFileName}`, "utf8")}`);
  await page.screenshot({ path: outputPath, omitBackground: true });
}

runCommand(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const [outputPath, spec] of Object.entries(SPEC_BY_OUTPUT_PATH)) {
      await renderImage(page, outputPath, spec);
      console.log(`Wrote ${outputPath}`);
    }
  } finally {
    await browser.close();
  }
});
