import { DEFAULT_SETTINGS } from "@/src/lib/stores/settings";
import { planSettings } from "./plan-settings";

test.each([
  ["restores a setting that has its default", {}, { theme: "dark" }, { theme: "dark" }],
  ["keeps a setting that the user changed", { theme: "light" }, { theme: "dark" }, {}],
  ["does not reset a setting to its default", { historyEnabled: false }, {}, {}],
  ["never restores dataVersion", {}, { dataVersion: 7 }, {}],
])("%s", (_, current, backup, expectedChanges) => {
  expect(
    planSettings({ ...DEFAULT_SETTINGS, ...current }, { ...DEFAULT_SETTINGS, ...backup }),
  ).toEqual(expectedChanges);
});
