import {
  cleanText,
  hasSeveralWords,
  listWords,
  normalizeSpelling,
  toSearchKey,
} from "./normalization";

test.each([
  ["upper case", "ĈEFO", "ĉefo"],
  ["a decomposed letter", "c\u0302efo", "ĉefo"],
  ["u with a caron", "AǓTO", "aŭto"],
  ["a curly apostrophe", "dank’ al", "dank' al"],
  ["an acute accent used as an apostrophe", "don´t", "don't"],
  ["a non-breaking hyphen", "e\u2011poŝto", "e-poŝto"],
  ["a soft hyphen", "hun\u00addo", "hundo"],
  ["a zero-width space", "hun\u200bdo", "hundo"],
  ["a byte order mark", "\ufeffhundo", "hundo"],
  ["repeated and non-breaking spaces", " bonan \u00a0 tagon ", "bonan tagon"],
  ["a line break and a tab", "bonan\r\n\ttagon", "bonan tagon"],
  ["surrounding punctuation", "«Hundo!»,", "hundo"],
  ["surrounding emoji", "🐶 hundo 🐶", "hundo"],
  ["a ligature", "ﬁsh", "fish"],
  ["full-width letters", "Ｈｕｎｄｏ", "hundo"],
  ["the hyphens of an affix", "(-ej-)", "-ej-"],
  ["a list bullet", "- hundo", "hundo"],
  ["punctuation only", "?!…", ""],
])("normalizes the spelling of text with %s", (_case, text, expected) => {
  expect(normalizeSpelling(text)).toBe(expected);
});

test.each([
  ["Eĥoŝanĝo ĉiuĵaŭde", "ehosango ciujaude"],
  ["café", "cafe"],
  ["don’t", "dont"],
  ["e-poŝto", "e posto"],
  ["-ej-", "ej"],
  ['a* OR "b" NEAR(c_%d)', "a or b near c d"],
  ["3.14", "3 14"],
  ["日本", "日本"],
])("the search key of %j is %j", (text, expected) => {
  expect(toSearchKey(text)).toBe(expected);
});

test("cleanText keeps case and punctuation", () => {
  expect(cleanText(" C\u0302u\u200b  vere?\n")).toBe("Ĉu vere?");
});

test("listWords splits at spaces, digits and punctuation", () => {
  expect(listWords("Ĉu 2 e-poŝtoj?")).toEqual(["Ĉu", "e", "poŝtoj"]);
});

test.each([
  ["bonan tagon", true],
  ["e-poŝto", false],
  ["hundo !", false],
  ["3 hundoj", false],
  ["", false],
])("hasSeveralWords(%j) is %s", (text, expected) => {
  expect(hasSeveralWords(text)).toBe(expected);
});
