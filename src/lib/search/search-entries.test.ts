import {
  createRepositoriesWith,
  searchHeadwords,
  searchText,
} from "@/test/support/test-dictionary";
import { createCustomEntryRecord, createTestRepositories } from "@/test/support/test-repositories";
import { lookUpWord } from "./search-entries";
import { describeInflection } from "./search-result";

const ROWS = [
  ["la", "the"],
  ["por", "for"],
  ["poro", "pore"],
  ["se", "if"],
  ["koro", "heart"],
  ["koloro", "color"],
  ["muso", "mouse"],
  ["manĝi", "to eat"],
  ["rezigni", "to give up"],
  ["ŝipo", "boat | ship"],
  ["ŝipano", "sailor"],
  ["preĝejo", "church (building)"],
  ["kafejo", "café"],
  ["ĉashundo", "hunting dog"],
  ["e-poŝto", "e-mail"],
  ["dank' al", "thanks to"],
  ["groco", "144"],
  ["malantaŭen", "backward(s)"],
];

async function createCustomRepositories() {
  const repositories = await createRepositoriesWith([]);
  await repositories.userDataRepo.saveCustomEntries(
    ROWS.map(([eo, glosses]) => createCustomEntryRecord({ eo, en: glosses.split(" | ") })),
  );
  return repositories;
}

describe.each([
  ["dictionary entries", () => createRepositoriesWith(ROWS)],
  ["custom entries", createCustomRepositories],
])("%s", (_source, createRepositories) => {
  let repositories;
  beforeAll(async () => {
    repositories = await createRepositories();
  });

  test.each([
    ["the X-system", "sxipo", "ŝipo"],
    ["the H-system", "chashundo", "ĉashundo"],
    ["missing diacritics", "pregejo", "preĝejo"],
    ["upper case", "MANĜI", "manĝi"],
    ["decomposed letters", "mang\u0302i", "manĝi"],
    ["pasted punctuation and invisible characters", " «mu\u00adso»,\n", "muso"],
    ["single quotation marks", "‘por’", "por"],
    ["a curly apostrophe", "dank’ al", "dank' al"],
    ["a space for a hyphen", "e mail", "e-poŝto"],
    ["the start of a headword", "rezi", "rezigni"],
    ["the middle of a headword", "zign", "rezigni"],
    ["the last two letters of a headword", "ni", "rezigni"],
    ["a later word of a gloss", "dog", "ĉashundo"],
    ["the middle of a gloss", "ailo", "ŝipano"],
    ["a word in parentheses", "building", "preĝejo"],
    ["a gloss without its accent", "cafe", "kafejo"],
    ["parentheses inside a word", "backward(s)", "malantaŭen"],
    ["digits", "144", "groco"],
  ])("match a query with %s", async (_case, text, expected) => {
    expect((await searchHeadwords(repositories, text))[0]).toBe(expected);
  });

  test.each([
    ["manĝis", "past tense of manĝi"],
    ["mangxis", "past tense of manĝi"],
    ["manghis", "past tense of manĝi"],
    ["mangis", "past tense of manĝi"],
    ["shipojn", "plural direct object form of ŝipo"],
    ["kor'", "shortened form of koro"],
    ["por’", "shortened form of poro"],
    ["l'", "shortened form of la"],
    ["mice", "plural of mouse"],
    ["churches", "plural of church"],
    ["ate", "past form of eat"],
    ["gave up", "past form of give up"],
    ["colour", "British spelling of color"],
    ["manĝi", undefined],
  ])("give %s the reason %j", async (text, expected) => {
    const { results } = await searchText(repositories, text);
    expect(describeInflection(results[0])).toBe(expected);
  });

  test.each([
    ["a verb form of a noun", "musas"],
    ["a past form of an English noun", "hearted"],
    ["a folded H-system reading", "she"],
    ["a LIKE wildcard", "m%o"],
    ["a single-character wildcard", "m_so"],
    ["an FTS operator", "muso OR koro"],
    ["an unbalanced quotation mark", 'mu"so'],
    ["SQL", "x'; DROP TABLE term; --"],
    ["punctuation only", "*"],
    ["an emoji", "😀"],
    ["no text", ""],
  ])("do not match %s", async (_case, text) => {
    expect(await searchHeadwords(repositories, text)).toEqual([]);
  });

  test.each([
    ["muso", "merged", "auto", ["muso"]],
    ["mouse", "merged", "auto", ["muso"]],
    ["muso", "eo_en", "auto", ["muso"]],
    ["mouse", "eo_en", "auto", []],
    ["muso", "en_eo", "auto", []],
    ["mouse", "en_eo", "auto", ["muso"]],
    ["ship", "merged", "auto", ["ŝipo", "ŝipano"]],
    ["ship", "merged", "off", ["ŝipo"]],
    ["sxipo", "merged", "off", []],
    ["shipo", "merged", "x", []],
    ["church", "merged", "h", ["preĝejo"]],
  ])(
    "answer %j in mode %s with conversion %s with %j",
    async (text, mode, conversion, expected) => {
      expect(await searchHeadwords(repositories, text, mode, conversion)).toEqual(expected);
    },
  );

  test.each([
    ["ŝipo", null],
    ["boat", 0],
    ["ship", 1],
  ])("report for %j the senseIndex %s", async (text, expected) => {
    expect((await searchText(repositories, text)).results[0].senseIndex).toBe(expected);
  });
});

describe("lookUpWord", () => {
  async function lookUpText(text) {
    const request = { typedText: text, fieldText: text, mode: "eo_en", conversion: "auto" };
    return lookUpWord(await createTestRepositories(), request);
  }

  test("returns only the exact tier", async () => {
    const { results } = await lookUpText("hundo");
    expect(results.map(({ entry }) => entry.eo)).toEqual(["hundo"]);
  });

  test("analyzes an unlisted word", async () => {
    expect(await lookUpText("katetoj")).toMatchObject({
      results: [],
      analysis: { lemma: "kateto" },
    });
  });
});
