// A benchmark of the exported preview with a throttled CPU. Playwright only drives the browser.
import { expect, test } from "@playwright/test";
import times from "lodash/times";
import { createWordSampler } from "@/scripts/benchmark/query-sets";
import { createRandom } from "@/scripts/benchmark/random";
import { createReaderText } from "@/scripts/benchmark/reader-text";
import { computePercentiles } from "@/scripts/benchmark/statistics";
import { printTable } from "@/scripts/benchmark/table";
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
import {
  installPaintProbe,
  measureInput,
  measureTap,
  readPaintDelays,
  waitUntilIdle,
} from "./support/paint-probe";

const CPU_SLOWDOWN = 4;
const REPEAT_COUNT = 10;
/** The preview runs the integrity check on the main thread, two seconds after the launch. */
const INTEGRITY_CHECK_WAIT_MS = 12_000;

test("screen speed", async ({ page }) => {
  test.setTimeout(15 * 60_000);
  const seed = Number(process.env.SEED ?? 1);
  const sampler = createWordSampler(readSourceEntries(DATA_DIRECTORY), createRandom(seed));
  const durationsByStep = new Map();
  function recordDuration(step, durationMs) {
    // A missing or negative duration means that the probe saw the wrong paint.
    expect(durationMs, step).toBeGreaterThan(0);
    durationsByStep.set(step, [...(durationsByStep.get(step) ?? []), Math.round(durationMs)]);
  }

  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate: CPU_SLOWDOWN });
  await installPaintProbe(page, "input");
  for (let launchIndex = 0; launchIndex <= REPEAT_COUNT; launchIndex++) {
    await launchApp(page);
    recordDuration(
      launchIndex === 0 ? "first launch to a usable field" : "launch to a usable field",
      (await readPaintDelays(page))[0],
    );
  }
  await page.waitForTimeout(INTEGRITY_CHECK_WAIT_MS);

  for (const word of times(REPEAT_COUNT, () => [
    sampler.pickHeadword(),
    sampler.pickEnglishWord(),
  ]).flat()) {
    await getSearchField(page).clear();
    await waitUntilIdle(page);
    for (const key of word) {
      const delaysMs = await measureInput(page, "main", () => page.keyboard.type(key));
      // A key that leaves the rows on screen as they are has no paint to time.
      if (delaysMs.length === 0) continue;
      recordDuration("debounce to painted results", delaysMs.at(-1) - SEARCH_DEBOUNCE_MS);
    }
    recordDuration(
      "open a word",
      await measureTap(page, getButton(page, / match$/).first(), "[aria-label^=Legend]"),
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
