import { expect } from "@playwright/test";

/** Longer than the double-tap timeout, within which the app ignores a repeated action. */
const DOUBLE_TAP_WAIT_MS = 350;

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function getSearchField(page) {
  return page.getByRole("searchbox", { name: "Search the dictionary" });
}

export function getTextField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole("heading", { name, exact: true });
}

export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getEntryRow(page, headword) {
  return page.getByRole("button", { name: new RegExp(`^${headword}, `) });
}

/** The label of an entry row is "headword, part of speech, senses…". */
export function getEntryRows(page) {
  return page.getByRole("button", {
    name: /^[^,:]+, (noun|verb|adjective|adverb|pronoun|phrase), /,
  });
}

/** Lets a sheet finish opening first. Playwright would scroll it into view, which no user can. */
async function tapControl(page, control) {
  await control.waitFor();
  await expect(page.locator("[role=dialog][aria-busy=true]")).toHaveCount(0);
  await control.tap();
}

export function tapButton(page, name) {
  return tapControl(page, getButton(page, name));
}

export async function tapPracticeButton(page, name) {
  await page.waitForTimeout(DOUBLE_TAP_WAIT_MS);
  await tapButton(page, name);
}

export function tapRadio(page, name) {
  return tapControl(page, page.getByRole("radio", { name, exact: true }));
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).tap();
}

export async function launchApp(page) {
  await page.goto("/");
  await expect(getSearchField(page)).toBeVisible();
}

/** Types `text` key by key into the emptied search field. */
export async function typeQuery(page, text) {
  await getSearchField(page).clear();
  await getSearchField(page).pressSequentially(text);
}

export async function openWord(page, headword) {
  await getSearchField(page).fill(headword);
  await page
    .getByRole("button", { name: new RegExp(`^${headword}, .* match$`) })
    .first()
    .tap();
  await expect(getHeading(page, headword)).toBeVisible();
}

export async function addFavorites(page, headwords) {
  for (const headword of headwords) {
    await openWord(page, headword);
    await tapButton(page, "Add to favorites");
    await expect(getButton(page, "Remove from favorites")).toBeVisible();
    await tapButton(page, "Back");
  }
}

export async function searchRootPicker(page, text) {
  await tapButton(page, "Root family, None");
  const field = page.getByRole("searchbox", { name: "Search roots" });
  await tapControl(page, field);
  await field.fill(text);
}

/** Starts on any tab and ends on the Custom tab. */
export async function addCustomEntry(page, { headword, gloss, root, note }) {
  await openTab(page, "Custom");
  await tapButton(page, "New entry");
  await getTextField(page, "Esperanto word").fill(headword);
  await getTextField(page, "Meaning 1").fill(gloss);
  if (note) await getTextField(page, "Note").fill(note);
  if (root) {
    await searchRootPicker(page, root);
    await tapRadio(page, new RegExp(`^${root}-, `));
  }
  await tapButton(page, "Save");
  await expect(getHeading(page, "Custom entries")).toBeVisible();
}

/** Scrolls the middle of the screen down until `locator`, which may not exist yet, is in view. */
export async function scrollUntilVisible(page, locator) {
  await page.mouse.move(160, 280);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

/** Swipes with real touch events, which Playwright itself cannot send. */
export async function swipeLeft(page, locator, distance = 240) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: x + width - 20 - (distance * step) / stepCount, y: y + height / 2 }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
