import { readFileSync, truncateSync, writeFileSync } from "node:fs";
import { createSqlConnection } from "@/src/lib/database/sql-connection";
import { getUserVersion } from "@/src/lib/database/sql-statements";
import { MIGRATIONS } from "@/src/lib/database/user-data/migrations";
import {
  migrateDatabase,
  USER_DATABASE_FILE_NAME,
} from "@/src/lib/database/user-data/user-database";
import { sqlite } from "@/test/support/sqlite";
import { getFixtureDictionary } from "@/test/support/test-repositories";
import { installWithUserData, launchDatabases, readUserData } from "./installation";
import { createNodeDatabaseFiles } from "./node-database-files";

const SQLITE_HEADER_SIZE = 100;

let files;
let filePath;
let savedUserData;
beforeEach(async () => {
  files = createNodeDatabaseFiles(await getFixtureDictionary());
  filePath = files.getPath(USER_DATABASE_FILE_NAME);
  savedUserData = await installWithUserData(files);
});
afterEach(() => files.deleteDirectory());

/** Migrates the file as a later release would. Returns its `user_version`. */
async function applyNewMigrations(...migrations) {
  const connection = createSqlConnection(await files.openDatabase(USER_DATABASE_FILE_NAME));
  try {
    await migrateDatabase(connection, [...MIGRATIONS, ...migrations]);
    return await getUserVersion(connection);
  } finally {
    await connection.close();
  }
}

test.each([
  ["is no database", "userDataUnreadable", () => writeFileSync(filePath, "text".repeat(1000))],
  ["is truncated", "userDataUnreadable", () => truncateSync(filePath, 10_000)],
  [
    "has a corrupt schema",
    "userDataUnreadable",
    () => writeFileSync(filePath, readFileSync(filePath).fill(0xff, SQLITE_HEADER_SIZE, 1000)),
  ],
  ["is from a newer version", "userDataNewer", () => applyNewMigrations("CREATE TABLE tag (name)")],
])(
  "a user database that %s fails startup as %s and is kept",
  async (_state, failure, changeFile) => {
    await changeFile();
    const expectedBytes = readFileSync(filePath);
    await expect(launchDatabases(files)).rejects.toMatchObject({ failure });
    expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
    expect(files.openConnectionCount).toBe(0);
  },
);

test("applies only the pending migrations, in order", async () => {
  const version = await applyNewMigrations("CREATE TABLE tag (name)", "ALTER TABLE tag ADD color");
  expect(version).toBe(MIGRATIONS.length + 2);
});

test("a migration that fills the disk leaves the earlier version and all data", async () => {
  files.maxPageCount = 1;
  const migration = "DELETE FROM favorite; CREATE TABLE tag AS SELECT zeroblob(100000) AS name";
  await expect(applyNewMigrations(migration)).rejects.toMatchObject({
    resultCode: sqlite.capi.SQLITE_FULL,
  });
  expect(await readUserData(await launchDatabases(files))).toEqual(savedUserData);
});

test("a first launch that fills the disk reports storageFull and succeeds on retry", async () => {
  await files.deleteFile(USER_DATABASE_FILE_NAME);
  files.maxPageCount = 8;
  await expect(launchDatabases(files)).rejects.toMatchObject({ failure: "storageFull" });
  files.maxPageCount = null;
  expect((await installWithUserData(files)).customEntries).toEqual(savedUserData.customEntries);
});
