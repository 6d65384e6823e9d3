import {
  addFavorites,
  getVisibleText,
  launchApp,
  openTab,
  tapButton,
  tapPracticeButton,
} from "@/e2e/support/actions";
import { expect, test } from "@/e2e/support/test";

async function gradeCard(page, grade) {
  await tapPracticeButton(page, "Show answer");
  await tapPracticeButton(page, new RegExp(`^${grade}, `));
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await addFavorites(page, ["hundo", "kato"]);
  await openTab(page, "Favorites");
  await tapButton(page, "Start");
  await tapButton(page, "Start round");
});

test("leaves nothing due after a whole round", async ({ page }) => {
  await gradeCard(page, "Easy");
  await gradeCard(page, "Easy");
  await expect(getVisibleText(page, "You remembered 2 of 2 words.")).toBeVisible();
  await tapPracticeButton(page, "Done");
  await expect(getVisibleText(page, /^Next review in \d+ days$/)).toBeVisible();
});

test("keeps a grade when the app closes in the middle of a round", async ({ page }) => {
  await gradeCard(page, "Easy");
  await expect(getVisibleText(page, "2 of 2")).toBeVisible();
  await page.goto("/favorites");
  await expect(getVisibleText(page, "1 word to review today")).toBeVisible();
});
