import { expect } from "@playwright/test";
import { getVisibleText } from "@/e2e/support/actions";
import { ABOUT_SCENES } from "./about-scenes";
import { BACKUP_SCENES } from "./backup-scenes";
import { FORM_SCENES } from "./form-scenes";
import { LIST_SCENES } from "./list-scenes";
import { SEARCH_SCENES } from "./search-scenes";
import { STUDY_SCENES } from "./study-scenes";
import { WORD_SCENES } from "./word-scenes";

/**
 * Every screen and state, for the screenshots and the accessibility checks. A scene runs
 * `prepare`, loads `url`, runs `interact`, and is ready when `expectedText` shows.
 */
export const SCENES = [
  ...SEARCH_SCENES,
  ...WORD_SCENES,
  ...LIST_SCENES,
  ...FORM_SCENES,
  ...STUDY_SCENES,
  ...BACKUP_SCENES,
  ...ABOUT_SCENES,
];

/** Covers the animation of a sheet, and the layout of a list after a resize. */
export const SETTLE_TIME_MS = 500;

export async function openScene(page, { prepare, url = "/", interact, expectedText }) {
  await prepare?.(page);
  await page.goto(url);
  await interact?.(page);
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await page.waitForTimeout(SETTLE_TIME_MS);
}
