import sortBy from "lodash/sortBy";
import { hasOnlyEsperantoLetters, toAlphabeticalKey } from "./alphabet";

test.each([
  ["eĥoŝanĝo", true],
  ["ĈIUĴAŬDE", true],
  ["taxi", false],
  ["café", false],
  ["ĉi tiu", false],
  ["", false],
])("hasOnlyEsperantoLetters(%j) is %s", (word, expected) => {
  expect(hasOnlyEsperantoLetters(word)).toBe(expected);
});

test("sorts an accented letter after every word with its base letter", () => {
  const expected = ["celo", "cunamo", "ĉapo", "Danio", "suno", "Ŝanhajo", "tablo"];
  expect(sortBy([...expected].reverse(), toAlphabeticalKey)).toEqual(expected);
});
