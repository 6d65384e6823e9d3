import {
  getEntryRow,
  getHeading,
  getSearchField,
  getTextField,
  getVisibleText,
  launchApp,
  openTab,
  scrollUntilVisible,
  tapButton,
} from "@/e2e/support/actions";
import { expect, test } from "@/e2e/support/test";

function getWord(page, name) {
  return page.getByRole("link", { name, exact: true, includeHidden: true });
}

async function readText(page, text) {
  await launchApp(page);
  await tapButton(page, "Reader");
  await getTextField(page, "Esperanto text").fill(text);
  await tapButton(page, "Read");
}

test("stars a word from a pasted text", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await launchApp(page);
  await page.evaluate(() => navigator.clipboard.writeText("La infanoj mangxis pomojn."));
  await tapButton(page, "Reader");
  await tapButton(page, "Paste");
  await getWord(page, "manĝis").tap();
  await tapButton(page, "Add to favorites");
  await tapButton(page, "Close");
  await tapButton(page, "Back");
  await openTab(page, "Favorites");
  await expect(getEntryRow(page, "manĝi")).toBeVisible();
});

test("looks up the next word while the sheet is open", async ({ page }) => {
  await readText(page, "La infanoj manghis pomojn.");
  await getWord(page, "manĝis").tap();
  await expect(getVisibleText(page, "past tense of manĝi")).toBeInViewport();
  await getWord(page, "infanoj").tap();
  await expect(getVisibleText(page, "plural of infano")).toBeInViewport();
});

test("scrolls a tapped word above the sheet", async ({ page }) => {
  await readText(page, `${"La hundo kuras.\n\n".repeat(12)}Fine venis elefanto.`);
  await getWord(page, "elefanto").tap();
  await expect
    .poll(async () => (await getWord(page, "elefanto").boundingBox()).y)
    .toBeLessThan(page.viewportSize().height / 2);
});

test("keeps the scroll position after opening an entry", async ({ page }) => {
  await readText(page, `${"La hundo kuras.\n\n".repeat(60)}Fine venis elefanto.`);
  await scrollUntilVisible(page, getVisibleText(page, /^Tap any word/));
  // Scrolled to its end, the text stays still on a tap.
  await getWord(page, "elefanto").evaluate((word) => word.scrollIntoView());
  await getWord(page, "elefanto").tap();
  const expectedBox = await getWord(page, "elefanto").boundingBox();

  await tapButton(page, "Open entry");
  await expect(getHeading(page, "How it is built")).toBeVisible();
  await tapButton(page, "Back");
  await expect.poll(() => getWord(page, "elefanto").boundingBox()).toEqual(expectedBox);
});

test("opens Search from a search link", async ({ page }) => {
  await page.goto("/search?q=cxielarko");
  await expect(getSearchField(page)).toHaveValue("ĉielarko");
  await expect(getEntryRow(page, "ĉielarko")).toBeVisible();
});
