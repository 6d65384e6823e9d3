import { assert, constantFrom, property, string } from "fast-check";
import { splitIntoBlocks, splitIntoTokens } from "./text-blocks";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const arbitraryText = string({
  unit: constantFrom("ĉu", "A", " ", "\n", "\r\n", ". ", "’", "😀", "x".repeat(350)),
  size: "medium",
});

function listBlockTexts(text) {
  return splitIntoBlocks(text).map((block) => block.text);
}

function listWordTokens(text) {
  return splitIntoTokens(text).filter(({ isWord }) => isWord);
}

describe("splitIntoBlocks", () => {
  test("returns no block for whitespace", () => {
    expect(splitIntoBlocks(" \n\t\n")).toEqual([]);
  });

  test.each(["\n", "\r\n"])("starts a paragraph only after an empty line with %j", (newline) => {
    expect(splitIntoBlocks(["", "", "unu", "du", " ", "tri"].join(newline))).toMatchObject([
      { text: "unu", startsParagraph: false },
      { text: "du", startsParagraph: false },
      { text: "tri", startsParagraph: true },
    ]);
  });

  test("splits a long line after a sentence", () => {
    const sentence = `“${"vorto ".repeat(70)}fino!”`;
    expect(listBlockTexts(`${sentence} ${sentence}`)).toEqual([sentence, sentence]);
  });

  test("splits a long sentence between words", () => {
    const sentence = `${"vortero ".repeat(100)}fino`;
    const blockTexts = listBlockTexts(sentence);
    expect(blockTexts).toHaveLength(2);
    expect(blockTexts.join(" ")).toBe(sentence);
  });

  test("splits a line without spaces between code points", () => {
    expect(listBlockTexts("😀".repeat(700))).toEqual(["😀".repeat(600), "😀".repeat(100)]);
  });

  test("keeps every character that is not whitespace, in order", () => {
    assert(
      property(arbitraryText, (text) => {
        expect(listBlockTexts(text).join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("stops after the block that reaches endOffset", () => {
    expect(splitIntoBlocks("unu\ndu\ntri", 5).map(({ text }) => text)).toEqual(["unu", "du"]);
  });

  test("gives equal lines their own offsets", () => {
    expect(splitIntoBlocks("jes\n\n jes").map(({ start }) => start)).toEqual([0, 6]);
  });
});

describe("splitIntoTokens", () => {
  test.each([
    ["punctuation and digits", "Ĉu (vere) 12 ŝipoj?", ["Ĉu", "vere", "ŝipoj"]],
    ["elision", "de l' kor’", ["de", "l'", "kor’"]],
    ["a hyphen", "nord-okcidento", ["nord", "okcidento"]],
    ["a soft hyphen", "lern\u00ADejo", ["lern\u00ADejo"]],
    ["a combining circumflex", "c\u0302efo", ["c\u0302efo"]],
    ["no letters", "123 … 😀", []],
  ])("finds the words of a text with %s", (_, text, expectedWords) => {
    expect(listWordTokens(text).map((token) => token.text)).toEqual(expectedWords);
  });

  test("marks the first word of each sentence", () => {
    const tokens = listWordTokens("Venu, Kate! Ŝi diris: “Ne.” Bone");
    expect(tokens.filter(({ startsSentence }) => startsSentence).map(({ text }) => text)).toEqual([
      "Venu",
      "Ŝi",
      "Ne",
      "Bone",
    ]);
  });

  test("returns tokens that concatenate to the text", () => {
    assert(
      property(arbitraryText, (text) => {
        const tokenTexts = splitIntoTokens(text).map((token) => token.text);
        expect(tokenTexts.join("")).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
