import {
  addFavorites,
  getButton,
  getEntryRow,
  getEntryRows,
  getHeading,
  getSearchField,
  getTextField,
  launchApp,
  openTab,
  scrollUntilVisible,
  swipeLeft,
  tapButton,
  tapRadio,
  typeQuery,
} from "@/e2e/support/actions";
import { expect, test } from "@/e2e/support/test";

test("keeps church intact when typed key by key in Merged mode", async ({ page }) => {
  await launchApp(page);
  await typeQuery(page, "church");
  await expect(getEntryRow(page, "preĝejo")).toBeVisible();
  await expect(getSearchField(page)).toHaveValue("church");
});

test("scrolls through all 100 results", async ({ page }) => {
  await page.goto("/search?q=mal");
  await scrollUntilVisible(page, page.getByText(/^Showing the first 100 matches/));
  await expect(getButton(page, / match$/)).toHaveCount(100);
});

test("closes a sheet on a tap outside it", async ({ page }) => {
  await page.goto("/settings");
  await tapButton(page, "Theme, System");
  await tapButton(page, "Close");
  await expect(getButton(page, "Theme, System")).toBeVisible();
});

test("takes a choice from a sheet with reduced motion", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.goto("/settings");
  await tapButton(page, "Theme, System");
  await tapRadio(page, "Dark");
  await expect(getButton(page, "Theme, Dark")).toBeVisible();
});

/** Taps `button` twice, and stops the clock so that the second tap comes as `title` appears. */
async function doubleTapButton(page, button, title) {
  const { x, y } = await button.boundingBox();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x + 20, y + 20);
  await expect(async () => {
    await page.clock.runFor(16);
    await expect(getHeading(page, title)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await page.touchscreen.tap(x + 20, y + 20);
  await page.clock.runFor(2000);
}

test("keeps a sheet open after a double tap on its row", async ({ page }) => {
  await page.clock.install();
  await page.goto("/settings");
  await doubleTapButton(page, getButton(page, "Theme, System"), "Theme");
  await expect(getHeading(page, "Theme")).toBeInViewport();
});

test("keeps a dialog open after a double tap on its button", async ({ page }) => {
  await page.clock.install();
  await page.goto("/editor");
  await getTextField(page, "Esperanto word").fill("memeo");
  await doubleTapButton(page, getButton(page, "Cancel"), "Discard changes?");
  await expect(getHeading(page, "Discard changes?")).toBeInViewport();
});

for (const tabName of ["Favorites", "History"]) {
  test.describe(tabName, () => {
    test.beforeEach(async ({ page }) => {
      await launchApp(page);
      await addFavorites(page, ["hundo", "kato"]);
      await openTab(page, tabName);
    });

    test("restores a swiped row with Undo", async ({ page }) => {
      await swipeLeft(page, getEntryRow(page, "hundo"));
      await expect(getEntryRows(page)).toHaveCount(1);
      await tapButton(page, "Undo");
      await expect(getEntryRow(page, "hundo")).toBeInViewport({ ratio: 1 });
    });

    test("opens a row after a swipe that was too short to remove it", async ({ page }) => {
      await swipeLeft(page, getEntryRow(page, "hundo"), 30);
      await getEntryRow(page, "hundo").tap();
      await expect(getHeading(page, "hundo")).toBeVisible();
    });

    test("does not open a row that a mouse swipes", async ({ page }) => {
      const { x, y, width } = await getEntryRow(page, "hundo").boundingBox();
      await page.mouse.move(x + width - 20, y + 20);
      await page.mouse.down();
      await page.mouse.move(x + 80, y + 20, { steps: 12 });
      await page.mouse.up();
      await expect(getButton(page, "Undo")).toBeVisible();
      await expect(getHeading(page, tabName)).toBeVisible();
    });
  });
}
