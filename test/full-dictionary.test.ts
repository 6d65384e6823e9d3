import { readSourceEntries } from "@/scripts/dictionary/source-entries";
import { DATA_DIRECTORY } from "@/scripts/paths";
import { openRepositories } from "@/scripts/sqlite/open-repositories";
import { AFFIXES } from "@/src/lib/esperanto/affixes";
import { CORRELATIVE_BEGINNINGS, CORRELATIVE_ENDINGS } from "@/src/lib/esperanto/correlatives";
import { joinMorphemes } from "@/src/lib/esperanto/morpheme";
import { explainMorphemes } from "@/src/lib/search/morpheme-meanings";
import { sqlite } from "./support/sqlite";
import { formatSegments } from "./support/test-dictionary";

let dictionaryRepo;
let entries;
let entryByHeadword;
beforeAll(async () => {
  ({ dictionaryRepo } = await openRepositories(sqlite));
  entries = await dictionaryRepo.getEntries(readSourceEntries(DATA_DIRECTORY).map(({ id }) => id));
  entryByHeadword = new Map(entries.map((entry) => [entry.eo, entry]));
});

async function listFamilyHeadwords(headword) {
  const family = await dictionaryRepo.listRootFamily(entryByHeadword.get(headword).rootId);
  return family.map(({ eo }) => eo);
}

test("has more than 63,000 entries", () => {
  expect(entries.length).toBeGreaterThan(63_000);
});

test("leaves memeo for users to add", () => {
  expect(entryByHeadword.has("memeo")).toBe(false);
});

test("has all 45 correlatives as headwords", () => {
  const correlatives = CORRELATIVE_BEGINNINGS.flatMap((beginning) =>
    CORRELATIVE_ENDINGS.map((ending) => beginning.text + ending.text),
  );
  expect(correlatives.filter((word) => entryByHeadword.has(word))).toHaveLength(45);
});

test("the morphemes of every entry concatenate to its headword", () => {
  expect(entries.filter(({ eo, morphemes }) => joinMorphemes(morphemes) !== eo)).toEqual([]);
});

test("every part of every common word has a meaning", async () => {
  const unexplainedWords = [];
  for (const { eo, morphemes } of entries.filter(({ isCommon }) => isCommon)) {
    const parts = await explainMorphemes(dictionaryRepo, morphemes);
    if (parts.some(({ meaning }) => meaning === "")) unexplainedWords.push(eo);
  }
  expect(unexplainedWords).toEqual([]);
});

test.each(AFFIXES)("the example $example has the $kind $text", ({ example, kind, text }) => {
  expect(entryByHeadword.get(example)?.morphemes).toContainEqual(
    expect.objectContaining({ kind, text }),
  );
});

test.each([
  "mal-san-ul-ej-o",
  "ge-patr-oj",
  "vort-ar-o",
  "ĉiel-ark-o",
  "flug-haven-o",
  "fer-voj-o",
  "dorm-o-ĉambr-o",
  "ne-forges-ebl-a",
  "inter-naci-a",
  "dek-on-o",
  "unu-op-ul-o",
  "sent-em-a",
  "banan-o",
  "Pariz-o",
  "koleg-o",
  "rekomend-i",
])("splits %s", (expected) => {
  expect(formatSegments(entryByHeadword.get(expected.replaceAll("-", "")).morphemes)).toBe(
    expected,
  );
});

test.each([
  ["sana", ["sano", "malsana", "malsanulejo"]],
  ["ĉielo", ["ĉielarko"]],
  ["arko", ["ĉielarko"]],
])("the family of %s has %j", async (headword, expected) => {
  expect(await listFamilyHeadwords(headword)).toEqual(expect.arrayContaining(expected));
});

test.each([
  ["banano", "bani"],
  ["Parizo", "paro"],
  ["ĉemizo", "mi"],
  ["sukero", "suko"],
  ["planedo", "plano"],
  ["maŝino", "maŝo"],
  ["fromaĝo", "aĝo"],
  ["lavango", "lavi"],
  ["rapida", "rapo"],
  ["ĉar", "ĉaro"],
])("%s is not in the family of %s", async (headword, unrelatedHeadword) => {
  expect(entryByHeadword.has(headword)).toBe(true);
  const familyHeadwords = await listFamilyHeadwords(unrelatedHeadword);
  expect(familyHeadwords).toContain(unrelatedHeadword);
  expect(familyHeadwords).not.toContain(headword);
});

test.each([
  ["domo", "house"],
  ["manĝi", "to eat"],
  ["granda", "big"],
  ["tempo", "time"],
  ["paroli", "to speak"],
  ["rapida", "fast"],
])("the first sense of %s is %j", (headword, expected) => {
  expect(entryByHeadword.get(headword).en[0]).toBe(expected);
});

test.each([
  ["komenci", "transitive"],
  ["komenciĝi", "intransitive"],
  ["boli", "intransitive"],
  ["boligi", "transitive"],
])("%s is %s", (headword, expected) => {
  expect(entryByHeadword.get(headword).transitivity).toBe(expected);
});
