import { getEntry } from "@/src/lib/database/repositories";
import { getEntryRef, getRootId } from "@/test/fixtures/dictionary-source";
import { createRepositoriesWith } from "@/test/support/test-dictionary";
import { createTestRepositories } from "@/test/support/test-repositories";

test("loads every field of an entry, with the last root of a compound as its rootId", async () => {
  const entryRef = getEntryRef("ĉielarko");
  expect(await getEntry(await createTestRepositories(), entryRef)).toEqual({
    isCustom: false,
    id: 39,
    entryRef,
    eo: "ĉielarko",
    eoNorm: "cielarko",
    en: ["rainbow"],
    pos: "noun",
    rootId: getRootId("ark"),
    morphemes: [
      { text: "ĉiel", kind: "root", start: 0, end: 4 },
      { text: "ark", kind: "root", start: 4, end: 7 },
      { text: "o", kind: "ending", start: 7, end: 8 },
    ],
    isVerb: false,
    isCommon: true,
    transitivity: null,
  });
});

test.each([
  ["ĉiel", ["ĉielarko", "ĉielo"]],
  ["ark", ["ĉielarko", "arko"]],
  ["am", ["amo", "ami", "aminda"]],
])("lists the family of %s, most common first", async (root, expected) => {
  const { dictionaryRepo } = await createTestRepositories();
  expect((await dictionaryRepo.listRootFamily(getRootId(root))).map(({ eo }) => eo)).toEqual(
    expected,
  );
});

test("getRoots keeps the order of ids and skips unknown ones", async () => {
  const { dictionaryRepo } = await createTestRepositories();
  expect(await dictionaryRepo.getRoots([getRootId("lern"), null, 9999, getRootId("am")])).toEqual([
    { id: getRootId("lern"), text: "lern", meaning: "learn", entryCount: 2 },
    { id: getRootId("am"), text: "am", meaning: "love", entryCount: 3 },
  ]);
});

test("loadRootTable loads only the roots and exceptions that the texts need", async () => {
  const { dictionaryRepo } = await createRepositoriesWith([], {
    weightByRoot: { sent: 5, tem: 7, hund: 9 },
    exceptionByStem: new Map([
      ["sentem", ["sent", "em"]],
      ["hundid", ["hund", "id"]],
    ]),
  });
  expect(await dictionaryRepo.loadRootTable(["Sentemaj"])).toEqual({
    weightByRoot: new Map([
      ["sent", 5],
      ["tem", 7],
    ]),
    exceptionByStem: new Map([["sentem", ["sent", "em"]]]),
  });
});

test("cycles through the common, inoffensive words of three morphemes by day", async () => {
  const frequentForms = ["hundido", "hundejo", "hundo", "hundaĉo", "mortigi", "bojanta"];
  const rows = [...frequentForms, "hundino"].map((headword) => [headword, "gloss"]);
  const { dictionaryRepo } = await createRepositoriesWith(rows, {
    weightByRoot: { boj: 1, hund: 1, mort: 1 },
    frequentForms,
    wordOfTheDayExclusions: new Set(["hundaĉo", "mort"]),
  });
  const entries = await Promise.all([20_000, 20_001, 20_002].map(dictionaryRepo.getWordOfTheDay));
  const [first, second, third] = entries.map(({ eo }) => eo);
  expect([first, second].sort()).toEqual(["hundejo", "hundido"]);
  expect(third).toBe(first);
});
