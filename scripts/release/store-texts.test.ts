import { readFileSync } from "node:fs";

test.each([
  ["android/en-US/title.txt", 30],
  ["android/en-US/short_description.txt", 80],
  ["android/en-US/full_description.txt", 4000],
  ["android/en-US/changelogs/default.txt", 500],
  ["en-US/name.txt", 30],
  ["en-US/subtitle.txt", 30],
  ["en-US/keywords.txt", 100],
  ["en-US/promotional_text.txt", 170],
  ["en-US/description.txt", 4000],
  ["en-US/release_notes.txt", 4000],
])("%s fits the store's limit of %i characters", (path, maxLength) => {
  const text = readFileSync(`fastlane/metadata/${path}`, "utf8").trim();
  expect(text.length).toBeLessThanOrEqual(maxLength);
});
