import { createRepositoriesWith } from "@/test/support/test-dictionary";
import { tokenizeBlock } from "./reader-lookup";

const ROWS = [
  ["Linukso", "Linux"],
  ["Baĥo", "Bach"],
  ["baĉato", "bachata"],
  ["ĉar", "because"],
  ["karbigi", "to char"],
  ["Ĉinio", "China"],
];

test.each([
  ["keeps foreign names", "pri Linux kaj Bach", "pri Linux kaj Bach"],
  ["converts Esperanto names", "al Chinio kaj Cxinio", "al Ĉinio kaj Ĉinio"],
  ["converts a first word that is also English", "Char mi", "Ĉar mi"],
])("tokenizeBlock %s", async (_case, blockText, expectedText) => {
  const tokens = tokenizeBlock(await createRepositoriesWith(ROWS), blockText);
  expect(tokens.map(({ text }) => text).join("")).toBe(expectedText);
});
