// Writes the store screenshots into the directories that fastlane uploads.
import { test } from "@playwright/test";
import { openScene, SCENES } from "./scenes/scenes";

const PHONE_SCREENSHOTS = [
  { sceneName: "word-detail", colorScheme: "light" },
  { sceneName: "search-results", colorScheme: "light" },
  { sceneName: "root-family", colorScheme: "dark" },
  { sceneName: "conjugation", colorScheme: "light" },
  { sceneName: "reader-word-sheet", colorScheme: "light" },
];
const TABLET_SCREENSHOTS = [
  { sceneName: "search-results", colorScheme: "light" },
  { sceneName: "root-family", colorScheme: "dark" },
];

const DEVICES = [
  {
    // Google Play's recommended 1080 × 1920.
    pathPrefix: "fastlane/metadata/android/en-US/images/phoneScreenshots/phone",
    options: { viewport: { width: 432, height: 768 }, deviceScaleFactor: 2.5 },
    screenshots: PHONE_SCREENSHOTS,
  },
  {
    // The App Store's 6.9-inch size, 1320 × 2868.
    pathPrefix: "fastlane/screenshots/en-US/iphone",
    options: { viewport: { width: 440, height: 956 }, deviceScaleFactor: 3 },
    screenshots: PHONE_SCREENSHOTS,
  },
  {
    // The App Store's 13-inch size, 2064 × 2752, which an app that supports tablets must have.
    pathPrefix: "fastlane/screenshots/en-US/ipad",
    options: { viewport: { width: 1032, height: 1376 }, deviceScaleFactor: 2 },
    screenshots: TABLET_SCREENSHOTS,
  },
];

for (const { pathPrefix, options, screenshots } of DEVICES) {
  test.describe(pathPrefix, () => {
    test.use(options);
    for (const [index, { sceneName, colorScheme }] of screenshots.entries()) {
      test(sceneName, async ({ page }) => {
        const scene = SCENES.find(({ name }) => name === sceneName);
        if (!scene) throw new Error(`SCENES has no scene named "${sceneName}"`);
        await page.emulateMedia({ colorScheme });
        await openScene(page, scene);
        await page.screenshot({ path: `${pathPrefix}-${index + 1}.png` });
      });
    }
  });
}
