import { readFileSync } from "node:fs";
import { chooseFile } from "@/e2e/scenes/backup-scenes";
import {
  addCustomEntry,
  addFavorites,
  getButton,
  getEntryRow,
  getHeading,
  getVisibleText,
  launchApp,
  openTab,
  openWord,
  tapButton,
  tapRadio,
} from "@/e2e/support/actions";
import { expect, test } from "@/e2e/support/test";

const ENTRY = { headword: "ĉefaĉulo", gloss: "bad boss", root: "ĉef", note: "=Heard at work" };

async function exportFile(page, buttonName) {
  await tapButton(page, "Back up or export");
  const pendingDownload = page.waitForEvent("download");
  await tapButton(page, buttonName);
  const download = await pendingDownload;
  const buffer = readFileSync(await download.path());
  return { name: download.suggestedFilename(), mimeType: "application/octet-stream", buffer };
}

/** The preview keeps the user database and the settings in localStorage. */
async function wipeUserData(page) {
  await page.evaluate(() => localStorage.clear());
  await launchApp(page);
  await openTab(page, "Custom");
  await expect(getHeading(page, "Add your own words")).toBeVisible();
}

async function importFile(page, file, confirmLabel) {
  await tapButton(page, "Settings");
  await tapButton(page, "Restore or import");
  await chooseFile(page, file);
  await tapButton(page, confirmLabel);
  await tapButton(page, "Done");
}

test("restores a backup after all data is wiped", async ({ page }) => {
  await launchApp(page);
  await addFavorites(page, ["hundo"]);
  await addCustomEntry(page, ENTRY);
  await tapButton(page, "Settings");
  await tapButton(page, "Theme, System");
  await tapRadio(page, "Dark");
  const file = await exportFile(page, "Save a backup");

  await wipeUserData(page);
  await importFile(page, file, "Restore");

  await expect(getButton(page, "Theme, Dark")).toBeVisible();
  await tapButton(page, "Back");
  await expect(getEntryRow(page, ENTRY.headword)).toBeVisible();
  for (const tabName of ["Favorites", "History"]) {
    await openTab(page, tabName);
    await expect(getHeading(page, tabName)).toBeVisible();
    await expect(getEntryRow(page, "hundo")).toBeVisible();
  }
});

test("imports a CSV export after all data is wiped", async ({ page }) => {
  await launchApp(page);
  await addCustomEntry(page, ENTRY);
  await tapButton(page, "Settings");
  const file = await exportFile(page, "Custom entries, 1 word");

  await wipeUserData(page);
  await importFile(page, file, "Import 1 word");

  await launchApp(page);
  await openWord(page, ENTRY.headword);
  await expect(getVisibleText(page, ENTRY.note)).toBeVisible();
});
