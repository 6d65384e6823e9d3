import { customEntrySchema, toFormValues } from "./custom-entry-schema";

const VALID_ENTRY = { eo: "memeo", en: ["meme"], pos: "noun", rootId: null, note: null };

function parseEntry(fields) {
  return customEntrySchema.safeParse(toFormValues({ ...VALID_ENTRY, ...fields }));
}

function createGlosses(glossCount) {
  return Array.from({ length: glossCount }, (_, index) => `gloss ${index}`);
}

test.each([
  ["a headword of 1 character", { eo: "a" }],
  ["a headword of 60 characters", { eo: "ĉ".repeat(60) }],
  ["a headword with capitals, spaces and hyphens", { eo: "Ĉi-jara Eŭropo" }],
  ["a gloss of 200 characters", { en: ["a".repeat(200)] }],
  ["20 glosses", { en: createGlosses(20) }],
  ["a note of 1,000 characters", { note: "a".repeat(1000) }],
  ["a note of several lines", { note: "one\n\ntwo" }],
])("accepts %s unchanged", (_, fields) => {
  expect(parseEntry(fields).data).toEqual({ ...VALID_ENTRY, ...fields });
});

test.each([
  ["a blank headword", { eo: " " }, "eo"],
  ["a headword of 61 characters", { eo: "a".repeat(61) }, "eo"],
  ["a headword with an x", { eo: "cxefo" }, "eo"],
  ["a headword with a digit", { eo: "memeo2" }, "eo"],
  ["a headword with a foreign diacritic", { eo: "kafé" }, "eo"],
  ["a headword without a letter", { eo: "- -" }, "eo"],
  ["only blank glosses", { en: ["", " "] }, "glosses"],
  ["a gloss of 201 characters", { en: ["meme", "a".repeat(201)] }, "glosses.1.text"],
  ["21 glosses", { en: createGlosses(21) }, "glosses"],
  ["an unknown part of speech", { pos: "article" }, "pos"],
  ["a note of 1,001 characters", { note: "a".repeat(1001) }, "note"],
])("rejects %s", (_, fields, expectedPath) => {
  expect(parseEntry(fields).error?.issues[0].path.join(".")).toBe(expectedPath);
});

test.each([
  ["composes a combining circumflex", { eo: "c\u0302efo" }, { eo: "ĉefo" }],
  ["removes extra spaces", { eo: " bona  memeo " }, { eo: "bona memeo" }],
  ["drops blank glosses", { en: ["", " meme ", " "] }, { en: ["meme"] }],
  ["stores a blank note as null", { note: " \n" }, { note: null }],
])("%s", (_, fields, expectedFields) => {
  expect(parseEntry(fields).data).toMatchObject(expectedFields);
});
