// Times the frames that follow an input, inside the page.

/** Lets a step finish its rendering, also off screen. */
const IDLE_WAIT_MS = 600;

/** Runs in the page. Records the last input, and each paint that adds or changes a `selector`. */
function observePaints(selector) {
  const probe = (window.paintProbe = { selector, inputTime: 0, paintTimes: [] });
  for (const type of ["input", "touchend"]) {
    addEventListener(type, ({ timeStamp }) => (probe.inputTime = timeStamp), true);
  }
  new MutationObserver((mutations) => {
    const isRelevant = [...document.querySelectorAll(probe.selector)].some((element) =>
      mutations.some(({ target }) => element.contains(target) || target.contains(element)),
    );
    if (!isRelevant) return;
    // A message posted from an animation frame arrives after that frame is painted.
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => probe.paintTimes.push(performance.now());
    requestAnimationFrame(() => port2.postMessage(null));
  }).observe(document, { childList: true, characterData: true, subtree: true });
}

/** Each page load then counts as an input, after which `selector` appears. */
export function installPaintProbe(page, selector) {
  return page.addInitScript(observePaints, selector);
}

export async function waitUntilIdle(page) {
  await page.waitForTimeout(IDLE_WAIT_MS);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve())));
}

/** Resolves to the milliseconds from the last input to each recorded paint. */
export async function readPaintDelays(page) {
  await waitUntilIdle(page);
  const { inputTime, paintTimes } = await page.evaluate(() => window.paintProbe);
  return paintTimes.map((paintTime) => paintTime - inputTime);
}

export async function measureInput(page, selector, sendInput) {
  await page.evaluate(
    (value) => Object.assign(window.paintProbe, { selector: value, paintTimes: [] }),
    selector,
  );
  await sendInput();
  return readPaintDelays(page);
}

/** Resolves to the milliseconds from a tap on `locator` to the first paint of `selector`. */
export async function measureTap(page, locator, selector) {
  await waitUntilIdle(page);
  const { x, y, height } = await locator.boundingBox();
  const [delayMs] = await measureInput(page, selector, () =>
    page.touchscreen.tap(x + 8, y + height / 2),
  );
  return delayMs;
}
