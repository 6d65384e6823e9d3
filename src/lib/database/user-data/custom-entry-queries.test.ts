import { toCustomEntryRef } from "@/src/lib/database/entry";
import { searchHeadwords } from "@/test/support/test-dictionary";
import { createCustomEntryRecord, createTestRepositories } from "@/test/support/test-repositories";

let repositories;
let userDataRepo;
beforeEach(async () => {
  repositories = await createTestRepositories();
  ({ userDataRepo } = repositories);
});

async function saveEntry(fields) {
  const record = createCustomEntryRecord(fields);
  await userDataRepo.saveCustomEntries([record]);
  return record;
}

async function listHeadwords() {
  return (await userDataRepo.listCustomEntries()).map(({ eo }) => eo);
}

test("returns a saved entry with its derived fields", async () => {
  const record = await saveEntry({
    eo: "Ŝipigi",
    en: ["to ship", "to load"],
    rootId: 7,
    note: "Slang",
  });
  expect(await userDataRepo.getCustomEntries([record.id, "unknown"])).toEqual([
    {
      ...record,
      isCustom: true,
      entryRef: `c:${record.id}`,
      eoNorm: "sipigi",
      isVerb: true,
      transitivity: "transitive",
    },
  ]);
});

test.each(["'); DROP TABLE custom_entry; --", "100% _ \\ *", '["a" | "b"]', "$key ?1", "😀"])(
  "stores %j unchanged as a gloss and as a note",
  async (text) => {
    await saveEntry({ en: [text], note: text });
    expect(await userDataRepo.listCustomEntries()).toMatchObject([{ en: [text], note: text }]);
  },
);

test("lists the newest entry first", async () => {
  await saveEntry({ eo: "meza", createdAt: "2026-02-01T00:00:00.000Z" });
  await saveEntry({ eo: "nova", createdAt: "2026-03-01T00:00:00.000Z" });
  await saveEntry({ eo: "malnova", createdAt: "2026-01-01T00:00:00.000Z" });
  expect(await listHeadwords()).toEqual(["nova", "meza", "malnova"]);
});

test("lists the entries that are linked to any of the given roots", async () => {
  await saveEntry({ eo: "unua", rootId: 1 });
  await saveEntry({ eo: "dua", rootId: 2 });
  await saveEntry({ eo: "tria", rootId: 3 });
  expect(await userDataRepo.listCustomEntriesByRoot([1, 3])).toMatchObject([
    { eo: "unua" },
    { eo: "tria" },
  ]);
});

test("an edit replaces the entry and its search terms", async () => {
  const { id } = await saveEntry();
  await saveEntry({ id, eo: "blogo", en: ["weblog"] });
  expect(await listHeadwords()).toEqual(["blogo"]);
  expect(await searchHeadwords(repositories, "mem")).toEqual([]);
  expect(await searchHeadwords(repositories, "ebl")).toEqual(["blogo"]);
});

test.each([
  ["ŝerco", "noun", true],
  ["ŜERCO", "noun", true],
  ["s\u0302erco", "noun", true],
  ["ŝerco", "interj", false],
  ["serco", "noun", false],
])("%s (%s) duplicates the noun ŝerco: %s", async (eo, pos, expected) => {
  await saveEntry({ eo: "ŝerco" });
  expect((await userDataRepo.findDuplicate({ eo, pos })) !== null).toBe(expected);
});

test("rejects the whole batch when one record is a duplicate", async () => {
  await saveEntry();
  const records = ["blogo", "Memeo"].map((eo) => createCustomEntryRecord({ eo }));
  await expect(userDataRepo.saveCustomEntries(records)).rejects.toMatchObject({
    message: expect.stringContaining("duplicateKey"),
  });
  expect(await listHeadwords()).toEqual(["memeo"]);
});

test("keeps an entry whose edit would duplicate another", async () => {
  await saveEntry();
  const { id } = await saveEntry({ eo: "blogo" });
  await expect(saveEntry({ id })).rejects.toMatchObject({
    message: expect.stringContaining("duplicateKey"),
  });
  expect(await searchHeadwords(repositories, "blogo")).toEqual(["blogo"]);
});

test("deleting an entry removes only its search terms, favorite and history items", async () => {
  const records = [await saveEntry(), await saveEntry({ eo: "memeaĵo" })];
  const [deletedRef, keptRef] = records.map(({ id }) => toCustomEntryRef(id));
  for (const entryRef of [deletedRef, keptRef]) {
    await userDataRepo.saveFavorites([
      { entryRef, addedAt: "2026-01-01T00:00:00.000Z", schedule: null },
    ]);
    await userDataRepo.recordView(entryRef, "", new Date("2026-01-01"));
  }
  await userDataRepo.recordView(deletedRef, "", new Date("2026-01-02"));

  await userDataRepo.deleteCustomEntry(records[0].id);

  expect(await searchHeadwords(repositories, "meme")).toEqual(["memeaĵo"]);
  expect(await userDataRepo.listFavorites()).toMatchObject([{ entryRef: keptRef }]);
  expect(await userDataRepo.listHistory()).toMatchObject([{ entryRef: keptRef }]);
});

test("notifies a listener of committed writes until it unsubscribes", async () => {
  const listener = jest.fn();
  const unsubscribe = userDataRepo.subscribeToChanges(listener);
  const { id } = await saveEntry();
  await Promise.allSettled([saveEntry()]);
  await userDataRepo.deleteCustomEntry(id);
  unsubscribe();
  await saveEntry();
  expect(listener.mock.calls).toEqual([
    [["customEntries"]],
    [["customEntries", "favorites", "history"]],
  ]);
});
