// Writes build/screenshots/<viewport>/<scene>-<theme>.png.
import { test } from "@playwright/test";
import { openScene, SCENES, SETTLE_TIME_MS } from "./scenes/scenes";

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1032, height: 1376 },
};

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(viewportName, () => {
    test.use({ viewport });
    for (const scene of SCENES) {
      test(scene.name, async ({ page }) => {
        await openScene(page, scene);
        const pathPrefix = `build/screenshots/${viewportName}/${scene.name}`;
        await page.screenshot({ path: `${pathPrefix}-light.png` });
        await page.emulateMedia({ colorScheme: "dark" });
        await page.waitForTimeout(SETTLE_TIME_MS);
        await page.screenshot({ path: `${pathPrefix}-dark.png` });
      });
    }
  });
}
