import { prepareImport } from "@/src/lib/features/backup/import-file";
import {
  createBackupSample,
  createFavorite,
  createHistoryItem,
  toPickedFile,
} from "@/test/fixtures/formats/sample-files";
import { createCustomEntryRecord, createTestRepositories } from "@/test/support/test-repositories";

async function readSample(fields) {
  return (await prepareImport(await createTestRepositories(), createBackupSample(fields))).backup;
}

const ENTRY = createCustomEntryRecord();

test.each([
  ["", "This isn’t a Vortero backup"],
  ["null", "This isn’t a Vortero backup"],
  ["[]", "This isn’t a Vortero backup"],
  ['["vortero-backup"]', "This isn’t a Vortero backup"],
  ['{"format":"other","formatVersion":9}', "This isn’t a Vortero backup"],
  ['{"format":"vortero-backup","formatVersion":1,"cust', "This backup is damaged"],
  ['{"format":"vortero-backup","formatVersion":999}', "This backup is from a newer version"],
])("refuses %j with “%s”", async (text, title) => {
  const file = toPickedFile({ name: "backup.json", text });
  await expect(prepareImport(await createTestRepositories(), file)).rejects.toMatchObject({
    title,
  });
});

test.each([
  ["“favorites”", { favorites: undefined }],
  ["custom entry 1.", { customEntries: [null] }],
  ["custom entry 1. Add at least one meaning.", { customEntries: [{ ...ENTRY, en: [] }] }],
  ["custom entry 1 (id)", { customEntries: [{ ...ENTRY, id: "a/b" }] }],
  [
    "custom entry 1 (updatedAt)",
    { customEntries: [{ ...ENTRY, updatedAt: "2026-02-30T00:00:00Z" }] },
  ],
  ["custom entry 2. It appears twice.", { customEntries: [ENTRY, { ...ENTRY, eo: "ŝerco" }] }],
  ["custom entry 2. It appears twice.", { customEntries: [ENTRY, { ...ENTRY, id: "b" }] }],
  ["favorite 2. It appears twice.", { favorites: [createFavorite("d:1"), createFavorite("d:1")] }],
  ["favorite 1 (entryRef)", { favorites: [createFavorite("hundo")] }],
  ["favorite 1 (schedule.stability)", { favorites: [createFavorite("d:1", { stability: 0 })] }],
  ["favorite 1 (schedule.difficulty)", { favorites: [createFavorite("d:1", { difficulty: 0.5 })] }],
  [
    "history item 2. It appears twice.",
    { history: [createHistoryItem("h", "d:1"), createHistoryItem("h", "d:2")] },
  ],
])("names the damaged part: %s", async (expectedText, fields) => {
  await expect(readSample(fields)).rejects.toThrow(`Vortero can’t read ${expectedText}`);
});

test("converts a time with an offset to UTC with milliseconds", async () => {
  const history = [createHistoryItem("h", "d:1", "2026-02-01T01:00:00+02:00")];
  expect((await readSample({ history })).history[0].viewedAt).toBe("2026-01-31T23:00:00.000Z");
});

test("computes morphemes instead of reading them from the file", async () => {
  const { customEntries } = await readSample({ customEntries: [{ ...ENTRY, eo: "hundejo" }] });
  expect(customEntries[0].morphemes.map(({ text }) => text)).toEqual(["hund", "ej", "o"]);
});

test("gives an invalid setting its default and keeps the others", async () => {
  const { settings } = await readSample({ settings: { theme: "sepia", conversion: "x" } });
  expect(settings).toMatchObject({ theme: "system", conversion: "x" });
});
