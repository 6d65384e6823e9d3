import { convertInput, listHSpellings } from "./conversion";

const HEADWORDS = `aŭ aŭto ĉashundo ĉefo ĉina ĉuro eŭnuĥo flughaveno manĝi ŝanĝi ŝi ŝipo`.split(
  " ",
);
const ENGLISH_WORDS = ["auxiliary", "china", "church", "luxury", "she", "ship"];

const lexicon = {
  isHeadword: (text) => HEADWORDS.includes(text.toLowerCase()),
  startsHeadword: (text) => HEADWORDS.some((word) => word.startsWith(text.toLowerCase())),
  isEnglishWord: (text) => ENGLISH_WORDS.includes(text.toLowerCase()),
  startsEnglishWord: (text) => ENGLISH_WORDS.some((word) => word.startsWith(text.toLowerCase())),
};

function convertText(typedText, conversion, context) {
  return convertInput(typedText, lexicon, { conversion, context });
}

test.each([
  ["off", "merged"],
  ["off", "eo_en"],
  ["off", "editor"],
  ["auto", "en_eo"],
  ["x", "en_eo"],
  ["h", "en_eo"],
])("conversion %s in context %s keeps the text as typed", (conversion, context) => {
  expect(convertText("cxefo shipo", conversion, context)).toBe("cxefo shipo");
});

test.each([
  ["x", "cx gx hx jx sx ux", "ĉ ĝ ĥ ĵ ŝ ŭ"],
  ["x", "Cx GX hX", "Ĉ Ĝ ĥ"],
  ["x", "luxury", "lŭury"],
  ["x", "shipo taxi", "shipo taxi"],
  ["h", "ch gh hh jh sh uh", "ĉ ĝ ĥ ĵ ŝ ŭ"],
  ["h", "Ch GH sH", "Ĉ Ĝ ŝ"],
  ["h", "church flughaveno", "ĉurĉ fluĝaveno"],
  ["h", "cxefo the", "cxefo the"],
])("conversion %s shows %j as %j", (conversion, typedText, expected) => {
  expect(convertText(typedText, conversion, "merged")).toBe(expected);
});

test.each([
  ["a whole English word whose conversion is a headword", "china", "china"],
  ["a whole English word with an X pair", "luxury", "luxury"],
  ["an X pair", "cxefo", "ĉefo"],
  ["an X pair in an unknown word", "blorgxo", "blorĝo"],
  ["an X pair that starts only an English word", "auxil", "auxil"],
  ["an X pair that starts an English word and a headword", "aux", "aŭ"],
  ["an H pair in a headword", "shipo", "ŝipo"],
  ["an H pair in a headword that starts an English word", "shi", "ŝi"],
  ["an H pair in an inflected form", "manghos", "manĝos"],
  ["an H pair that starts a headword", "mangh", "manĝ"],
  ["an H pair that starts a headword as typed", "flugh", "flugh"],
  ["an H pair in a form of a headword as typed", "flughavenojn", "flughavenojn"],
  ["an H pair that starts an English word", "chur", "chur"],
  ["an H pair that starts no headword", "night", "night"],
  ["two H pairs of which one is a letter", "chashundo", "ĉashundo"],
  ["overlapping H pairs", "euhnuhho", "eŭnuĥo"],
  ["both systems in one word", "sxanghi", "ŝanĝi"],
  ["upper case", "MANGHOS", "MANĜOS"],
  ["several words", "she, shipo; church!", "she, ŝipo; church!"],
])("Auto in Merged mode handles %s", (_case, typedText, expected) => {
  expect(convertText(typedText, "auto", "merged")).toBe(expected);
});

test.each([
  ["china", "ĉina"],
  ["chur", "ĉur"],
  ["auxil", "aŭil"],
  ["church", "church"],
  ["flugh", "flugh"],
])("Auto in EO→EN mode ignores English words and shows %j as %j", (typedText, expected) => {
  expect(convertText(typedText, "auto", "eo_en")).toBe(expected);
});

test.each([
  ["blogacho", "blogaĉo"],
  ["Shercomemeo", "Ŝercomemeo"],
  ["emogxio", "emoĝio"],
  ["flughaveneto", "flughaveneto"],
  ["chashundido", "ĉashundido"],
  ["flugho", "fluĝo"],
])("Auto in the editor shows %j as %j", (typedText, expected) => {
  expect(convertText(typedText, "auto", "editor")).toBe(expected);
});

test("needs no lexicon for words without a pair", () => {
  expect(convertInput("la hundo", {}, { conversion: "auto", context: "merged" })).toBe("la hundo");
});

test.each([
  ["hundo", 3, ["hundo"]],
  ["chashundo", 3, ["chashundo", "chaŝundo", "ĉashundo", "ĉaŝundo"]],
  ["chashundo", 1, ["chashundo", "ĉashundo"]],
  ["antau", 3, ["antau", "antaŭ"]],
  ["antauh", 3, ["antauh", "antaŭ"]],
])("lists the H-system spellings of %j for at most %d pairs", (word, maxPairCount, expected) => {
  expect(listHSpellings(word, maxPairCount)).toEqual(expected);
});
