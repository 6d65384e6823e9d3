import { getEntryRef } from "@/test/fixtures/dictionary-source";
import { createCustomEntryRecord, createTestRepositories } from "@/test/support/test-repositories";
import { toCustomEntryRef } from "./entry";
import { attachEntries, getEntry } from "./repositories";

test("attachEntries keeps order and repeated items, and skips unresolved references", async () => {
  const repositories = await createTestRepositories();
  const record = createCustomEntryRecord();
  await repositories.userDataRepo.saveCustomEntries([record]);
  const entryRefs = [
    getEntryRef("kato"),
    "d:9999",
    toCustomEntryRef(record.id),
    getEntryRef("la"),
    getEntryRef("kato"),
  ];
  const items = await attachEntries(
    repositories,
    entryRefs.map((entryRef) => ({ entryRef })),
  );
  expect(items.map(({ entry }) => entry.eo)).toEqual(["kato", "memeo", "la", "kato"]);
});

test.each([
  "d:9999",
  "d:",
  "d:-1",
  "d:1.0",
  "d:1 OR 1=1",
  `d:${"9".repeat(30)}`,
  "c:",
  "c:%",
  "1",
  "",
])("getEntry returns null for the reference %j", async (entryRef) => {
  expect(await getEntry(await createTestRepositories(), entryRef)).toBeNull();
});
