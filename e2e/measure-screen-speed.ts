// A benchmark of the exported preview with a throttled CPU. Playwright only drives the browser.
import { test } from "@playwright/test";
import times from "lodash/times";
import { createWordSampler } from "@/scripts/benchmark/query-sets";
import { createRandom } from "@/scripts/benchmark/random";
import { createReaderText } from "@/scripts/benchmark/reader-text";
import { computePercentiles, printTable } from "@/scripts/benchmark/statistics";
import { readSourceEntries } from "@/scripts/dictionary/source-entries";
import { DATA_DIRECTORY } from "@/scripts/paths";
import { SEARCH_DEBOUNCE_MS } from "@/src/lib/stores/search-store";
import {
  getButton,
  getSearchField,
  getTextField,
  launchApp,
  openWord,
  tapButton,
} from "./support/actions";

const CPU_SLOWDOWN = 4;
const REPEAT_COUNT = 10;
/** Lets a step finish its rendering, also off screen. */
const IDLE_WAIT_MS = 600;
/** The preview runs the integrity check on the main thread, two seconds after the launch. */
const INTEGRITY_CHECK_WAIT_MS = 12_000;

/** Runs in the page. Records the last input, and the first paint after each change of content. */
function installProbe() {
  const probe = (window.speedProbe = { inputTime: 0, paintTime: NaN, selector: "input" });
  for (const type of ["beforeinput", "touchend"]) {
    addEventListener(type, ({ timeStamp }) => (probe.inputTime = timeStamp), true);
  }
  new MutationObserver(() => {
    if (!probe.selector || !document.querySelector(probe.selector)) return;
    probe.selector = null;
    // A message posted from an animation frame arrives after that frame is painted.
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => (probe.paintTime = performance.now());
    requestAnimationFrame(() => port2.postMessage(null));
  }).observe(document, { childList: true, characterData: true, subtree: true });
}

/** Resolves to NaN when nothing was painted. */
async function readDurationMs(page) {
  await page.waitForTimeout(IDLE_WAIT_MS);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve())));
  return page.evaluate(() => window.speedProbe.paintTime - window.speedProbe.inputTime);
}

/** Times from the input of `act` to the first changed frame in which `selector` matches. */
async function measureInput(page, selector, act) {
  await page.evaluate(
    (value) => Object.assign(window.speedProbe, { selector: value, paintTime: NaN }),
    selector,
  );
  await act();
  return readDurationMs(page);
}

async function measureTap(page, locator, selector) {
  await page.waitForTimeout(IDLE_WAIT_MS);
  const { x, y, height } = await locator.boundingBox();
  return measureInput(page, selector, () => page.touchscreen.tap(x + 8, y + height / 2));
}

test("screen speed", async ({ page }) => {
  test.setTimeout(15 * 60_000);
  const seed = Number(process.env.SEED ?? 1);
  const sampler = createWordSampler(readSourceEntries(DATA_DIRECTORY), createRandom(seed));
  const durationsByStep = new Map();
  function recordDuration(step, durationMs) {
    durationsByStep.set(step, [...(durationsByStep.get(step) ?? []), Math.round(durationMs)]);
  }

  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate: CPU_SLOWDOWN });
  await page.addInitScript(installProbe);
  for (let launchIndex = 0; launchIndex <= REPEAT_COUNT; launchIndex++) {
    await launchApp(page);
    recordDuration(
      launchIndex === 0 ? "first launch to a usable field" : "launch to a usable field",
      await readDurationMs(page),
    );
  }
  await page.waitForTimeout(INTEGRITY_CHECK_WAIT_MS);

  for (const word of times(REPEAT_COUNT, () => [
    sampler.pickHeadword(),
    sampler.pickEnglishWord(),
  ]).flat()) {
    await getSearchField(page).clear();
    await page.waitForTimeout(IDLE_WAIT_MS);
    for (const key of word) {
      const durationMs = await measureInput(page, "main", () => page.keyboard.type(key));
      // A key that leaves the rows on screen as they are has no paint to time.
      if (Number.isNaN(durationMs)) continue;
      recordDuration("debounce to painted results", durationMs - SEARCH_DEBOUNCE_MS);
    }
    recordDuration(
      "open a word",
      await measureInput(page, "[aria-label^=Legend]", () => page.touchscreen.tap(200, 90)),
    );
    await tapButton(page, "Back");
  }

  await openWord(page, "reto");
  for (let index = 0; index < REPEAT_COUNT; index++) {
    recordDuration(
      "open the largest root family",
      await measureTap(page, getButton(page, /^Root family/), "[aria-label=ret-]"),
    );
    await tapButton(page, "Back");
  }
  await tapButton(page, "Back");

  await tapButton(page, "Reader");
  for (const length of times(REPEAT_COUNT, () => [2000, 20_000]).flat()) {
    await getTextField(page, "Esperanto text").fill(createReaderText(sampler, length));
    recordDuration(
      `Reader, first screen of ${length} characters`,
      await measureTap(page, getButton(page, "Read"), "[role=link]"),
    );
    recordDuration(
      `Reader, tap in ${length} characters`,
      await measureTap(page, page.getByRole("link").first(), "[role=dialog] h1"),
    );
    await tapButton(page, "Close");
    await tapButton(page, "Edit");
  }

  printTable(
    `Exported preview, CPU slowed ${CPU_SLOWDOWN}×, seed ${seed} (ms)`,
    [...durationsByStep].map(([step, durations]) => ({
      step,
      count: durations.length,
      ...computePercentiles(durations),
    })),
  );
});
