import { openRepositories } from "@/scripts/sqlite/open-repositories";
import { getEntry } from "@/src/lib/database/repositories";
import { FIXTURE_SOURCE, getEntryRef } from "@/test/fixtures/dictionary-source";
import { sqlite } from "@/test/support/sqlite";
import { createRepositoriesWith, searchHeadwords } from "@/test/support/test-dictionary";
import { createTestRepositories, getFixtureDictionary } from "@/test/support/test-repositories";
import { createDictionaryFile } from "./create-dictionary-file";

test("builds equal bytes from an equal source", async () => {
  const { bytes } = await createDictionaryFile(sqlite, FIXTURE_SOURCE);
  expect(Buffer.compare(bytes, (await getFixtureDictionary()).bytes)).toBe(0);
});

test("derives another dataVersion when one gloss changes", async () => {
  const [firstEntry, ...otherEntries] = FIXTURE_SOURCE.entries;
  const entries = [{ ...firstEntry, glosses: ["the (article)"] }, ...otherEntries];
  const { dataVersion } = await createDictionaryFile(sqlite, { ...FIXTURE_SOURCE, entries });
  expect(dataVersion).not.toBe((await getFixtureDictionary()).dataVersion);
});

test.each([
  ["iri", { isVerb: true, transitivity: "intransitive" }],
  ["sanigi", { isVerb: true, transitivity: "transitive" }],
  ["resaniĝi", { isVerb: true, transitivity: "intransitive" }],
  ["preĝi", { isVerb: true, transitivity: null }],
  ["mi", { isVerb: false, transitivity: null }],
  ["esti", { isCommon: true }],
  ["lukso", { isCommon: false }],
  ["-ej-", { pos: "other", rootId: null }],
])("stores %s with %j", async (headword, expected) => {
  expect(await getEntry(await createTestRepositories(), getEntryRef(headword))).toMatchObject(
    expected,
  );
});

test.each([
  ["its base word without the usage hint", "boj", "bark"],
  ["a compound when it has no base word", "flug", "as in flughaveno"],
  ["the meaning column when that is set", "kat", "feline"],
])("names a root after %s", async (_case, text, expected) => {
  const roots = FIXTURE_SOURCE.roots.map((row) =>
    row.root === "kat" ? { ...row, meaning: "feline" } : row,
  );
  const { bytes } = await createDictionaryFile(sqlite, { ...FIXTURE_SOURCE, roots });
  const { dictionaryRepo } = await openRepositories(sqlite, bytes);
  expect((await dictionaryRepo.getRootsByText([text])).get(text).meaning).toBe(expected);
});

describe("ranks of equal glosses", () => {
  const entries = [
    { id: 1, headword: "hejmo", glosses: ["home", "house"], mainSenseCount: 1 },
    { id: 2, headword: "domo", glosses: ["house"], mainSenseCount: 1 },
  ];
  const source = { entries, frequentForms: ["hejmo", "domo"] };

  test("a main sense precedes a secondary sense of a more frequent word", async () => {
    const repositories = await createRepositoriesWith([], source);
    expect(await searchHeadwords(repositories, "house")).toEqual(["domo", "hejmo"]);
  });

  test("a first translation precedes a main sense", async () => {
    const firstEntryIdByEnglish = new Map([["house", 1]]);
    const repositories = await createRepositoriesWith([], { ...source, firstEntryIdByEnglish });
    expect(await searchHeadwords(repositories, "house")).toEqual(["hejmo", "domo"]);
  });
});
