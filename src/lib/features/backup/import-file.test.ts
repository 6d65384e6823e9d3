import times from "lodash/times";
import { DEFAULT_SETTINGS } from "@/src/lib/stores/settings";
import {
  createBackupSample,
  createCsvSample,
  createHeadword,
  EMPTY_USER_DATA,
  importFile,
} from "@/test/fixtures/formats/sample-files";
import { createCustomEntryRecord, createTestRepositories } from "@/test/support/test-repositories";
import { createBackupFile } from "./create-backup";
import { commitImport, prepareImport } from "./import-file";

const MEGABYTE = 1024 * 1024;
/** More than one batch. */
const ENTRIES = times(600, (index) => createCustomEntryRecord({ eo: createHeadword(index) }));
const CSV_FILE = createCsvSample(ENTRIES.map(({ eo }) => `${eo},meme`).join("\n"));

let repositories;
beforeEach(async () => {
  repositories = await createTestRepositories();
});

test.each([
  ["words.csv", 20 * MEGABYTE + 1],
  ["backup.json", 80 * MEGABYTE + 1],
])("refuses %s of %i bytes without reading it", async (name, byteCount) => {
  const file = { name, byteCount, readBytes: jest.fn() };
  const title = "This file is too large";
  await expect(prepareImport(repositories, file)).rejects.toMatchObject({ title });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("refuses an oversized file whose reported size is 0", async () => {
  const file = { ...createCsvSample(new Uint8Array(20 * MEGABYTE + 1)), byteCount: 0 };
  const title = "This file is too large";
  await expect(prepareImport(repositories, file)).rejects.toMatchObject({ title });
});

test.each([
  ["backup.json", 80 * MEGABYTE],
  ["BACKUP.JSON (1)", 80 * MEGABYTE],
  ["document", 20 * MEGABYTE],
])("reads a backup named %s of %i bytes", async (name, byteCount) => {
  const file = { ...createBackupSample(), name, byteCount };
  expect((await prepareImport(repositories, file)).kind).toBe("backup");
});

test("creates no backup that is too large to restore", async () => {
  const customEntries = Array(40_000).fill(createCustomEntryRecord({ note: "ĉ".repeat(1000) }));
  const userDataRepo = { readUserData: async () => ({ ...EMPTY_USER_DATA, customEntries }) };
  await expect(createBackupFile(userDataRepo, DEFAULT_SETTINGS, new Date())).rejects.toThrow(
    "up to 80 MB",
  );
});

test.each([
  ["Latin-3", Buffer.from("\xe6efo,boss", "latin1")],
  ["UTF-16", Buffer.from("\ufeffĉefo,boss", "utf16le")],
  ["UTF-16 without a byte order mark", Buffer.from("ĉefo,boss", "utf16le")],
])("says how to save a file that is in %s", async (_, bytes) => {
  await expect(prepareImport(repositories, createCsvSample(bytes))).rejects.toThrow("CSV UTF-8");
});

test("lists the rows that repeat a stored entry or an earlier row", async () => {
  await repositories.userDataRepo.saveCustomEntries([createCustomEntryRecord()]);
  const file = createCsvSample("Memeo,joke\nĉefo,boss\ncxefo,chief");
  expect((await prepareImport(repositories, file)).plan).toMatchObject({
    newEntries: [{ eo: "ĉefo", en: ["boss"] }],
    duplicates: [
      { entry: { eo: "Memeo" }, earlierLine: undefined },
      { entry: { eo: "ĉefo" }, earlierLine: 2 },
    ],
  });
});

test.each([
  ["CSV file", createCsvSample("memeo,meme")],
  ["backup", createBackupSample({ customEntries: [createCustomEntryRecord()] })],
])("does not add a word of a %s that was saved after the preview", async (_, file) => {
  const prepared = await prepareImport(repositories, file);
  await repositories.userDataRepo.saveCustomEntries([createCustomEntryRecord()]);
  expect(await commitImport(repositories, prepared)).toEqual(EMPTY_USER_DATA);
});

test("restores entries that swap headwords across batches", async () => {
  await repositories.userDataRepo.saveCustomEntries(ENTRIES);
  const customEntries = ENTRIES.map((entry, index) => ({
    ...entry,
    eo: ENTRIES.at(-1 - index).eo,
    updatedAt: "2026-06-01T00:00:00.000Z",
  }));
  await importFile(repositories, createBackupSample({ customEntries }));
  const [firstEntry] = await repositories.userDataRepo.getCustomEntries([ENTRIES[0].id]);
  expect(firstEntry.eo).toBe(ENTRIES.at(-1).eo);
});

test("reports progress after each batch", async () => {
  const reportProgress = jest.fn();
  await prepareImport(repositories, CSV_FILE, reportProgress);
  expect(reportProgress.mock.calls).toEqual([[500 / 600], [1]]);
});
