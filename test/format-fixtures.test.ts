import range from "lodash/range";
import { readFileSync } from "node:fs";
import { createWasmDriver, deserializeDatabase } from "@/scripts/sqlite/wasm-driver";
import { MIGRATIONS } from "@/src/lib/database/user-data/migrations";
import { createUserDataRepo } from "@/src/lib/database/user-data/user-data-repo";
import { openUserDatabase } from "@/src/lib/database/user-data/user-database";
import { BACKUP_FORMAT_VERSION } from "@/src/lib/features/backup/backup-schema";
import { createBackupFile } from "@/src/lib/features/backup/create-backup";
import { prepareImport } from "@/src/lib/features/backup/import-file";
import { createFieldInput } from "@/src/lib/esperanto/field-input";
import { searchEntries } from "@/src/lib/search/search-entries";
import { loadSettings, saveSettings, useSettings } from "@/src/lib/stores/settings-store";
import { EXPECTED_PREFERENCES, EXPECTED_USER_DATA } from "./fixtures/formats/expected-content";
import { importFile, toPickedFile } from "./fixtures/formats/sample-files";
import { sqlite } from "./support/sqlite";
import { createTestDevice } from "./support/test-device";
import { createTestRepositories } from "./support/test-repositories";

const SETTINGS_FORMAT_VERSIONS = [1];
const EXPECTED_SETTINGS = { ...EXPECTED_PREFERENCES, dataVersion: 123456 };

function readFixture(fileName) {
  return readFileSync(`test/fixtures/formats/${fileName}`);
}

function openDatabaseBytes(bytes) {
  const driver = createWasmDriver(deserializeDatabase(sqlite, bytes));
  return openUserDatabase({ openDatabase: async () => driver });
}

describe.each(range(1, MIGRATIONS.length + 1))("a user database of version %i", (version) => {
  let connection;
  beforeEach(async () => {
    connection = await openDatabaseBytes(readFixture(`user-${version}.db`));
  });

  test("opens with all of its content", async () => {
    expect(await createUserDataRepo(connection).readUserData()).toMatchObject(EXPECTED_USER_DATA);
  });

  test("migrates to the schema of a new database", async () => {
    const sql = "SELECT name, sql FROM sqlite_schema ORDER BY name";
    const newConnection = await openDatabaseBytes(new Uint8Array());
    expect(await connection.runStatement(sql)).toEqual(await newConnection.runStatement(sql));
  });

  test.each(["gugli", "gug", "ugl", "google"])("finds its custom entry by %s", async (text) => {
    const { dictionaryRepo } = await createTestRepositories();
    const { results } = await searchEntries(
      { dictionaryRepo, userDataRepo: createUserDataRepo(connection) },
      { ...createFieldInput(text, String), mode: "merged", conversion: "off" },
    );
    expect(results.map(({ entry }) => entry.eo)).toContain("gugli");
  });
});

describe.each(range(1, BACKUP_FORMAT_VERSION + 1))("a backup of version %i", (version) => {
  const name = `backup-${version}.json`;
  const file = toPickedFile({ name, text: readFixture(name) });

  test("restores all of its words", async () => {
    const repositories = await createTestRepositories();
    await importFile(repositories, file);
    expect(await repositories.userDataRepo.readUserData()).toMatchObject(EXPECTED_USER_DATA);
  });

  test("yields all of its settings", async () => {
    const { backup } = await prepareImport(await createTestRepositories(), file);
    expect(backup.settings).toEqual(EXPECTED_PREFERENCES);
  });
});

test.each(SETTINGS_FORMAT_VERSIONS)("settings of version %i load whole", async (version) => {
  const { adapters, storedItems } = await createTestDevice();
  storedItems.set("settings", String(readFixture(`settings-${version}.json`)));
  await loadSettings(adapters.storage);
  expect(useSettings.getState()).toEqual(EXPECTED_SETTINGS);
});

test("writes settings in the format of the latest fixture", async () => {
  const { adapters, storedItems } = await createTestDevice();
  await saveSettings(adapters.storage, EXPECTED_SETTINGS);
  const fixture = JSON.parse(readFixture(`settings-${SETTINGS_FORMAT_VERSIONS.at(-1)}.json`));
  expect(JSON.parse(storedItems.get("settings"))).toEqual(fixture);
});

test("writes a backup in the format of the latest fixture", async () => {
  const { userDataRepo } = await createTestRepositories();
  await userDataRepo.mergeUserData(() => ({ changes: EXPECTED_USER_DATA }));
  const fixture = JSON.parse(readFixture(`backup-${BACKUP_FORMAT_VERSION}.json`));
  const file = await createBackupFile(userDataRepo, EXPECTED_SETTINGS, new Date(fixture.createdAt));
  expect(JSON.parse(file.text)).toEqual(fixture);
});
