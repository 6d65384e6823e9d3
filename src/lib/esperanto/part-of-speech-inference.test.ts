import { inferPartOfSpeech } from "./part-of-speech-inference";

test.each([
  ["hundo", "noun"],
  ["gepatroj", "noun"],
  ["bela", "adj"],
  ["bone", "adv"],
  ["hejmen", "adv"],
  ["manĝi", "verb"],
  ["pluvas", "verb"],
  ["mi", "pron"],
  ["ilin", "pron"],
  ["kiu", "pron"],
  ["kia", "adj"],
  ["kiam", "adv"],
  ["pri", "prep"],
  ["tri", "num"],
  ["unu", "num"],
  ["dudek", "num"],
  ["kaj", "conj"],
  ["tamen", "conj"],
  ["la", "particle"],
  ["ho", "interj"],
  ["saluton!", "interj"],
  ["Bonan tagon!", "phrase"],
  ["e-poŝto", "noun"],
  ["Zamenhof", "noun"],
  ["-ej-", "other"],
  ["mal-", "other"],
  ["k.t.p.", "other"],
  ["UEA", "other"],
])("the part of speech of %s is %s", (headword, expected) => {
  expect(inferPartOfSpeech(headword)).toBe(expected);
});
