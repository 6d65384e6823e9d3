import {
  addFavorites,
  getButton,
  getEntryRow,
  getEntryRows,
  getHeading,
  getSearchField,
  launchApp,
  openTab,
  scrollUntilVisible,
  swipeLeft,
  tapButton,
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
  await page.getByRole("radio", { name: "Dark" }).tap({ trial: true });
  await tapButton(page, "Close");
  await expect(getButton(page, "Theme, System")).toBeVisible();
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
