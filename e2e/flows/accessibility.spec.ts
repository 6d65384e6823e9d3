import { AxeBuilder } from "@axe-core/playwright";
// Scenes cause failures on purpose, so these tests allow console errors.
import { expect, test } from "@playwright/test";
import { openScene, SCENES } from "@/e2e/scenes/scenes";

const MIN_TOUCH_TARGET = 48;
/** Links are left out: they are words inside a sentence, which WCAG 2.5.8 exempts. */
const CONTROL_SELECTOR = "[role=button], [role=radio], [role=switch], [role=tab], input, textarea";

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(({ ariaLabel }) => `touch target under ${minSize}: ${ariaLabel}`),
      MIN_TOUCH_TARGET,
    );
}

for (const scene of SCENES) {
  test(`${scene.name} has no serious accessibility finding`, async ({ page }) => {
    await openScene(page, scene);
    expect([...(await listSeriousViolations(page)), ...(await listSmallControls(page))]).toEqual(
      [],
    );
  });
}
