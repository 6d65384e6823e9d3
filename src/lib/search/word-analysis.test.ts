import { createRepositoriesWith, formatSegments, searchText } from "@/test/support/test-dictionary";
import { createTestRepositories } from "@/test/support/test-repositories";
import { summarizeMeanings } from "./morpheme-meanings";

async function analyzeText(text, mode, conversion) {
  return (await searchText(await createTestRepositories(), text, mode, conversion)).analysis;
}

test.each([
  ["hundidetojn", "hund-id-et-ojn", "hundideto"],
  ["Malbelegaj!", "mal-bel-eg-aj", "malbelega"],
  ["ekmangxetis", "ek-manĝ-et-is", "ekmanĝeti"],
  ["ekmanghetis", "ek-manĝ-et-is", "ekmanĝeti"],
  ["chashundetoj", "ĉas-hund-et-oj", "ĉashundeto"],
  ["flughavenacho", "flug-haven-aĉ-o", "flughavenaĉo"],
  ["katomanĝo", "kat-o-manĝ-o", "katomanĝo"],
  ["katet'", "kat-et-o", "kateto"],
  ["sanulo", "san-ul-o", "sanulo"],
])("splits the unlisted word %s as %s, a form of %s", async (text, segments, lemma) => {
  const analysis = await analyzeText(text);
  expect([formatSegments(analysis.parts), analysis.lemma]).toEqual([segments, lemma]);
});

test.each([
  ["a headword", "hundido"],
  ["a form of a headword", "hundidojn"],
  ["the start of a headword", "malsanule"],
  ["an unknown root", "malblorgo"],
  ["a stem without an ending", "katidet"],
  ["several words", "katido kateto"],
  ["four roots", "kathundmusŝipo"],
  ["eight parts in the stem", "malkatidinetegarejo"],
])("gives no analysis for %s", async (_case, text) => {
  expect(await analyzeText(text)).toBeNull();
});

test("gives no analysis in EN→EO mode", async () => {
  expect(await analyzeText("katido", "en_eo")).toBeNull();
});

test("gives no analysis for the H-system when conversion is off", async () => {
  expect(await analyzeText("shipeto", "merged", "off")).toBeNull();
});

describe("accidental splits", () => {
  let repositories;
  beforeAll(async () => {
    repositories = await createRepositoriesWith([["frukto", "banana"]], {
      weightByRoot: { ban: 100, fok: 1, kuz: 5, pilot: 1 },
    });
  });

  test.each([
    ["an English word", "banana"],
    ["a form of an English word", "bananas"],
    ["a short root with few words", "fokejo"],
    ["a compound with a short root of several words", "kuzobano"],
    ["a rare suffix on a root with few words", "pilotoza"],
    ["a rare linking vowel after a root with few words", "pilotabano"],
  ])("rejects %s", async (_case, text) => {
    expect((await searchText(repositories, text, "eo_en")).analysis).toBeNull();
  });

  test.each(["banejo", "banoza", "kuzejo", "pilotejo", "pilotobano"])(
    "accepts %s",
    async (text) => {
      expect((await searchText(repositories, text, "eo_en")).analysis.lemma).toBe(text);
    },
  );
});

test("explains each part", async () => {
  const { parts } = await analyzeText("katomanĝetojn");
  expect(parts.map(({ meaning }) => meaning)).toEqual([
    "cat",
    "joins the parts",
    "eat",
    "small",
    "noun, plural, direct object",
  ]);
});

test.each([
  ["hundidetojn", "dog + offspring + small"],
  ["aliri", "to + go"],
])("summarizes %s as %j", async (text, expected) => {
  expect(summarizeMeanings((await analyzeText(text)).parts)).toBe(expected);
});

test.each([
  ["longest stem first", "hundidetojn", ["hundido", "hundeto", "hundo"]],
  ["each root of a compound", "katomanĝo", ["kato", "manĝo"]],
  ["the same ending where it exists", "manĝetis", ["manĝi"]],
  ["another ending otherwise", "belulo", ["bela"]],
])("lists the closest entries with %s", async (_case, text, expected) => {
  const { closestEntries } = await analyzeText(text);
  expect(closestEntries.map(({ eo }) => eo)).toEqual(expected);
});

test("lists at most five closest entries", async () => {
  expect((await analyzeText("malsanulejhundido")).closestEntries).toHaveLength(5);
});
