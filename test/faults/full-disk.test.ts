import { isStorageFullError } from "@/src/lib/database/storage-errors";
import { getEntryRef } from "@/test/fixtures/dictionary-source";
import { createCustomEntryRecord, getFixtureDictionary } from "@/test/support/test-repositories";
import {
  createFavorite,
  installWithUserData,
  launchDatabases,
  readUserData,
  SAVE_TIME,
  SAVED_RECORD,
} from "./installation";
import { createNodeDatabaseFiles } from "./node-database-files";

/** Longer than a page, so that storing it must grow the file. */
const LONG_TEXT = "meme ".repeat(4000);

const GROWING_WRITES = [
  [
    "adding custom entries",
    (repo) =>
      repo.saveCustomEntries([
        createCustomEntryRecord({ eo: "memea" }),
        createCustomEntryRecord({ eo: "memei", en: [LONG_TEXT] }),
      ]),
  ],
  [
    "editing a custom entry",
    (repo) => repo.saveCustomEntries([{ ...SAVED_RECORD, note: LONG_TEXT }]),
  ],
  [
    "adding favorites",
    (repo) => repo.saveFavorites(Array.from({ length: 500 }, (_, id) => createFavorite(`d:${id}`))),
  ],
  ["saving a schedule", (repo) => repo.saveSchedule(getEntryRef("hundo"), { state: LONG_TEXT })],
  ["recording a view", (repo) => repo.recordView(getEntryRef("kato"), LONG_TEXT, SAVE_TIME)],
  [
    "replacing a history item",
    (repo) => repo.saveHistoryItems([{ ...savedUserData.history[0], query: LONG_TEXT }]),
  ],
];

const DELETIONS = [
  ["deleting a custom entry", (repo) => repo.deleteCustomEntry(SAVED_RECORD.id)],
  ["deleting a favorite", (repo) => repo.deleteFavorite(getEntryRef("hundo"))],
  ["clearing favorites", (repo) => repo.clearFavorites()],
  ["deleting a history item", (repo) => repo.deleteHistoryItem(savedUserData.history[0].id)],
  ["clearing history", (repo) => repo.clearHistory()],
];

let files;
let savedUserData;
beforeEach(async () => {
  files = createNodeDatabaseFiles(await getFixtureDictionary());
  savedUserData = await installWithUserData(files);
});
afterEach(() => files.deleteDirectory());

describe.each([
  ["the file is at max_page_count", { maxPageCount: 1 }, GROWING_WRITES],
  // A deletion needs space only for the journal, which max_page_count does not limit.
  ["COMMIT reports a full disk", { commitError: new Error("database or disk is full") }, DELETIONS],
])("when %s", (_condition, faults, writes) => {
  test.each(writes)("%s reports full storage and changes nothing", async (_name, runWrite) => {
    Object.assign(files, faults);
    const databases = await launchDatabases(files);
    const listener = jest.fn();
    databases.userDataRepo.subscribeToChanges(listener);

    expect(await runWrite(databases.userDataRepo).catch(isStorageFullError)).toBe(true);

    expect(listener).not.toHaveBeenCalled();
    expect(await readUserData(databases)).toEqual(savedUserData);
    await databases.close();
    expect(await readUserData(await launchDatabases(files))).toEqual(savedUserData);
  });
});

test("a write that fits succeeds on the same connection after one that did not", async () => {
  files.maxPageCount = 1;
  const { userDataRepo } = await launchDatabases(files);
  const outcomes = await Promise.allSettled([
    userDataRepo.saveCustomEntries([{ ...SAVED_RECORD, note: LONG_TEXT }]),
    userDataRepo.saveCustomEntries([{ ...SAVED_RECORD, note: "Short" }]),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  expect((await readUserData(await launchDatabases(files))).customEntries).toMatchObject([
    { note: "Short" },
  ]);
});
