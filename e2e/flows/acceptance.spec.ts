import {
  addCustomEntry,
  addFavorites,
  getEntryRow,
  getEntryRows,
  getHeading,
  getSearchField,
  getTextField,
  getVisibleText,
  launchApp,
  openTab,
  openWord,
  swipeLeft,
  scrollUntilVisible,
  tapButton,
  tapRadio,
  typeQuery,
} from "@/e2e/support/actions";
import { expect, test } from "@/e2e/support/test";

const DARK_PAGE_COLOR = "rgb(11, 14, 12)";
const DARK_TEXT_COLOR = "rgb(233, 238, 235)";

test("1. converts cxefo and lists ĉefo first", async ({ page }) => {
  await launchApp(page);
  await typeQuery(page, "cxefo");
  await expect(getSearchField(page)).toHaveValue("ĉefo");
  await expect(getEntryRows(page).first()).toHaveAccessibleName(/^ĉefo, /);
});

test("2. keeps English input in EN→EO mode", async ({ page }) => {
  await launchApp(page);
  await tapRadio(page, "EN → EO");
  await typeQuery(page, "church");
  await expect(getSearchField(page)).toHaveValue("church");
  await expect(getEntryRow(page, "preĝejo")).toContainText("church");
  await expect(getEntryRow(page, "eklezio")).toContainText("church");
});

test("3. lists both languages with badges in Merged mode", async ({ page }) => {
  await launchApp(page);
  await typeQuery(page, "hundo");
  await expect(getEntryRow(page, "hundo").getByText("EO", { exact: true })).toBeVisible();
  // No gloss contains "hundo", but "hund" also starts "hundred".
  await getSearchField(page).press("Backspace");
  await expect(getEntryRow(page, "cent").getByText("EN", { exact: true })).toBeVisible();
  await expect(getEntryRow(page, "hundo")).toBeVisible();
});

test("4. colors the parts of malsanulejo and shows the legend", async ({ page }) => {
  await launchApp(page);
  await openWord(page, "malsanulejo");
  const expectedColors = {
    mal: "rgb(168, 67, 10)",
    san: "rgb(10, 110, 63)",
    ul: "rgb(36, 80, 200)",
    ej: "rgb(36, 80, 200)",
    o: "rgb(156, 42, 134)",
  };
  for (const [part, color] of Object.entries(expectedColors)) {
    await expect(getVisibleText(getHeading(page, "malsanulejo"), part)).toHaveCSS("color", color);
  }
  await expect(page.getByRole("group", { name: /^Legend/ })).toBeInViewport();
});

test("5. opens a word from the root family of sana", async ({ page }) => {
  await launchApp(page);
  await openWord(page, "sana");
  await tapButton(page, /^Root family \(\d+ words\)/);
  await expect(getEntryRow(page, "sano")).toBeVisible();
  await scrollUntilVisible(page, getEntryRow(page, "malsana"));
  await getEntryRow(page, "malsana").tap();
  await expect(getHeading(page, "malsana")).toBeVisible();
});

test("6. conjugates manĝi", async ({ page }) => {
  await launchApp(page);
  await openWord(page, "manĝi");
  await tapButton(page, "Conjugation");
  const expectedEndings = `i as is os us u anta anto ante inta into inte onta onto onte
    ata ato ate ita ito ite ota oto ote`.split(/\s+/);
  await expect(page.getByRole("group")).toHaveText(
    expectedEndings.map((ending) => `manĝ${ending}`),
  );
});

test("7. creates a custom entry that ranks first", async ({ page }) => {
  await launchApp(page);
  await addCustomEntry(page, { headword: "memeo", gloss: "meme", root: "memor" });
  await expect(getEntryRow(page, "memeo")).toBeVisible();
  await openTab(page, "Search");
  await typeQuery(page, "memeo");
  await expect(getEntryRows(page).first()).toHaveText(/^memeo.*custom/);
  await getEntryRow(page, "memeo").tap();
  await expect(getVisibleText(page, "memor-")).toBeVisible();
});

test("8. blocks saving an entry without a gloss", async ({ page }) => {
  await page.goto("/editor");
  await getTextField(page, "Esperanto word").fill("memeo");
  await tapButton(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("Add at least one meaning.");
  await expect(getTextField(page, "Meaning 1")).toBeFocused();
});

test("9. removes a deleted entry from Search, Favorites and History", async ({ page }) => {
  await launchApp(page);
  await addCustomEntry(page, { headword: "memeo", gloss: "meme" });
  await openTab(page, "Search");
  await addFavorites(page, ["memeo"]);
  await openTab(page, "Favorites");
  await getEntryRow(page, "memeo").tap();
  await tapButton(page, "Delete");
  await tapButton(page.getByRole("dialog"), "Delete");
  await expect(getHeading(page, "No favorites yet")).toBeVisible();
  await openTab(page, "History");
  await expect(getHeading(page, "No history yet")).toBeVisible();
  await openTab(page, "Search");
  await expect(getHeading(page, "No matches")).toBeVisible();
});

test("10. removes a favorite by swiping, then clears all", async ({ page }) => {
  await launchApp(page);
  await addFavorites(page, ["hundo", "kato"]);
  await openTab(page, "Favorites");
  await swipeLeft(page, getEntryRow(page, "hundo"));
  await expect(getEntryRows(page)).toHaveText([/^kato/]);
  await tapButton(page, "Clear all");
  await tapButton(page.getByRole("dialog"), "Clear all");
  await expect(getVisibleText(page, "Tap the star on any word to save it here.")).toBeVisible();
});

test("11. works offline, and no request leaves the app's origin", async ({
  page,
  context,
  baseURL,
}) => {
  const requestOrigins = new Set();
  context.on("request", (request) => requestOrigins.add(new URL(request.url()).origin));
  // The preview's origin stands in for the app package, so it is reachable during the launch.
  await launchApp(page);
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);

  await openWord(page, "hundo");
  await tapButton(page, "Back");
  await addCustomEntry(page, { headword: "memeo", gloss: "meme", root: "memor" });
  await expect(getEntryRow(page, "memeo")).toBeVisible();
  expect([...requestOrigins]).toEqual([baseURL]);
});

test("12. switches to Dark at once and keeps it over a restart", async ({ page }) => {
  await page.goto("/favorites");
  await tapButton(page, "Settings");
  await tapButton(page, "Theme, System");
  await tapRadio(page, "Dark");
  await expect(getHeading(page, "Settings")).toHaveCSS("color", DARK_TEXT_COLOR);
  await tapButton(page, "Back");
  await expect(getHeading(page, "Favorites")).toHaveCSS("color", DARK_TEXT_COLOR);
  await page.reload();
  await expect(getHeading(page, "Favorites")).toHaveCSS("color", DARK_TEXT_COLOR);
  await expect(page.locator("body")).toHaveCSS("background-color", DARK_PAGE_COLOR);
});
