import times from "lodash/times";
import { statSync } from "node:fs";
import { isStorageFullError } from "@/src/lib/database/storage-errors";
import { USER_DATABASE_FILE_NAME } from "@/src/lib/database/user-data/user-database";
import {
  installWithUserData,
  launchDatabases,
  readUserData,
  SAVED_RECORD,
} from "@/test/faults/installation";
import { createNodeDatabaseFiles } from "@/test/faults/node-database-files";
import {
  createBackupSample,
  createCsvSample,
  createFavorite,
  createHeadword,
  createHistoryItem,
  importFile,
} from "@/test/fixtures/formats/sample-files";
import { sqlite } from "@/test/support/sqlite";
import { createCustomEntryRecord, getFixtureDictionary } from "@/test/support/test-repositories";

const PAGE_SIZE = new sqlite.oo1.DB().selectValue("PRAGMA page_size");
/** More than one batch. */
const ENTRIES = times(600, (index) => createCustomEntryRecord({ eo: createHeadword(index) }));
const CSV_FILE = createCsvSample(ENTRIES.map(({ eo }) => `${eo},meme`).join("\n"));
const BACKUP_FILE = createBackupSample({
  customEntries: [{ ...SAVED_RECORD, en: ["joke"], updatedAt: "2026-06-01T00:00:00Z" }, ...ENTRIES],
  favorites: ENTRIES.map(({ id }) => createFavorite(`c:${id}`, {})),
  history: ENTRIES.map(({ id }) => createHistoryItem(id, `c:${id}`)),
});

/** Returns the size of the user database, in pages, before and after `file` is imported. */
async function measurePageCounts(file) {
  const files = createNodeDatabaseFiles(await getFixtureDictionary());
  const getPageCount = () => statSync(files.getPath(USER_DATABASE_FILE_NAME)).size / PAGE_SIZE;
  await installWithUserData(files);
  const initial = getPageCount();
  await importFile(await launchDatabases(files), file);
  const required = getPageCount();
  files.deleteDirectory();
  return { initial, required };
}

describe.each([
  ["a CSV import", CSV_FILE],
  ["a restore", BACKUP_FILE],
])("%s", (_, file) => {
  let pageCounts;
  let files;
  let savedUserData;
  beforeAll(async () => {
    pageCounts = await measurePageCounts(file);
  });
  beforeEach(async () => {
    files = createNodeDatabaseFiles(await getFixtureDictionary());
    savedUserData = await installWithUserData(files);
  });
  afterEach(() => files.deleteDirectory());

  test.each([
    ["at the first page", ({ initial }) => initial],
    ["halfway", ({ initial, required }) => Math.floor((initial + required) / 2)],
    ["at the last page", ({ required }) => required - 1],
  ])("writes nothing when the disk fills %s", async (_, getMaxPageCount) => {
    files.maxPageCount = getMaxPageCount(pageCounts);
    const databases = await launchDatabases(files);
    expect(await importFile(databases, file).catch(isStorageFullError)).toBe(true);
    expect(await readUserData(databases)).toEqual(savedUserData);
    await databases.close();
    expect(await readUserData(await launchDatabases(files))).toEqual(savedUserData);
  });

  test("succeeds with exactly the space that it needs", async () => {
    files.maxPageCount = pageCounts.required;
    const databases = await launchDatabases(files);
    await importFile(databases, file);
    expect(await databases.userDataRepo.listCustomEntries()).toHaveLength(ENTRIES.length + 1);
  });
});
