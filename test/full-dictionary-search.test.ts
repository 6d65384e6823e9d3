import { openRepositories } from "@/scripts/sqlite/open-repositories";
import { summarizeMeanings } from "@/src/lib/search/morpheme-meanings";
import { sqlite } from "./support/sqlite";
import { formatSegments, searchHeadwords, searchText } from "./support/test-dictionary";

let repositories;
beforeAll(async () => {
  repositories = await openRepositories(sqlite);
});

test.each([
  ["cxefo", "ĉefo", "ĉefo"],
  ["CHEVALOJN", "ĈEVALOJN", "ĉevalo"],
  ["shanghighis", "ŝanĝiĝis", "ŝanĝiĝi"],
  ["chashundo", "ĉashundo", "ĉashundo"],
  ["chirkau", "ĉirkau", "ĉirkaŭ"],
  ["bushaltejoj", "bushaltejoj", "bushaltejo"],
  ["ghin", "ĝin", "ĝi"],
  ["cxi tiun", "ĉi tiun", "ĉi tiu"],
  ["sxip'", "ŝip'", "ŝipo"],
  ["'por'", "'por'", "por"],
])("typing %s shows %s and finds %s first", async (keys, expectedFieldText, expectedHeadword) => {
  const { fieldText, results } = await searchText(repositories, keys);
  expect([fieldText, results[0].entry.eo]).toEqual([expectedFieldText, expectedHeadword]);
});

test.each([
  "church",
  "she",
  "night",
  "china",
  "luxury",
  "auxiliary",
  "chefs",
  "fluxes",
  "laughed",
  "neighbours",
  "ploughed",
])("keeps the English word %s when it is typed key by key in Merged mode", async (word) => {
  expect((await searchText(repositories, word)).fieldText).toBe(word);
});

test.each([
  ["dog", "hundo"],
  ["water", "akvo"],
  ["to go", "iri"],
  ["mice", "muso"],
  ["taught", "instrui"],
  ["gave up", "rezigni"],
  ["colours", "koloro"],
  ["cheque", "ĉeko"],
  ["ice-cream", "glaciaĵo"],
  ["good morning", "Bonan matenon!"],
])("the first translation of %s is %s", async (text, expected) => {
  expect((await searchHeadwords(repositories, text))[0]).toBe(expected);
});

test("explains hundidetojn by its parts and closest entries", async () => {
  const { results, analysis } = await searchText(repositories, "hundidetojn");
  expect(results).toEqual([]);
  expect(summarizeMeanings(analysis.parts)).toBe("dog + offspring + small");
  expect(analysis.closestEntries.map(({ eo }) => eo)).toEqual(["hundido", "hundeto", "hundo"]);
});

test.each([
  ["katmangxajxujo", "kat-manĝ-aĵ-uj-o"],
  ["chashundetoj", "ĉas-hund-et-oj"],
  ["chirkaurigardeti", "ĉirkaŭ-rigard-et-i"],
  ["ovokuirilo", "ov-o-kuir-il-o"],
  ["bokuzino", "bo-kuz-in-o"],
  ["triopuloj", "tri-op-ul-oj"],
  ["servoponto", "serv-o-pont-o"],
])("splits the unlisted word %s as %s", async (text, expected) => {
  expect(formatSegments((await searchText(repositories, text)).analysis.parts)).toBe(expected);
});

describe.each(["merged", "eo_en"])("in mode %s", (mode) => {
  test.each(["asdfgo", "blorptas", "zzzzo", "remote", "dilemmas", "hundidet"])(
    "gives %s no analysis",
    async (text) => {
      expect((await searchText(repositories, text, mode)).analysis).toBeNull();
    },
  );
});

test.each([
  ["hunod", "hundo"],
  ["malsanuleojn", "malsanulejo"],
  ["recieve", "receive"],
  ["beutiful", "beautiful"],
])("the first suggestion for %s is %s", async (text, expected) => {
  expect((await searchText(repositories, text)).suggestions[0]).toBe(expected);
});
