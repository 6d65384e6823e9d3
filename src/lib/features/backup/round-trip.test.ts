import * as fc from "fast-check";
import pick from "lodash/pick";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { getDuplicateKey } from "@/src/lib/database/user-data/custom-entry-queries";
import { CONVERSION_SETTINGS } from "@/src/lib/esperanto/conversion";
import { PARTS_OF_SPEECH } from "@/src/lib/esperanto/part-of-speech";
import {
  customEntrySchema,
  toFormValues,
} from "@/src/lib/features/custom-entries/custom-entry-schema";
import { applyGrade, GRADES } from "@/src/lib/features/practice/scheduler";
import { SEARCH_MODES } from "@/src/lib/search/search-query";
import { DEFAULT_SETTINGS, THEME_SETTINGS } from "@/src/lib/stores/settings";
import { FIXTURE_SOURCE } from "@/test/fixtures/dictionary-source";
import {
  createBackupSample,
  EMPTY_USER_DATA,
  importFile,
  toPickedFile,
} from "@/test/fixtures/formats/sample-files";
import { createCustomEntryRecord, createTestRepositories } from "@/test/support/test-repositories";
import { createBackupFile } from "./create-backup";
import { exportCustomEntries } from "./csv/export-csv";
import { commitImport, prepareImport } from "./import-file";
import { planSettings } from "./restore/plan-settings";

const RUN_OPTIONS = { seed: 1, numRuns: 100 };
const NOW = new Date("2026-03-04T15:00:00Z");
/** Few ids, so that two data sets overlap. */
const IDS = [..."abcdef"];

function generateText(units, maxLength) {
  return fc.string({ unit: fc.constantFrom(...units), maxLength });
}

const freeText = generateText([..."aĈ;,\"'=+-@\\ \t\r\n\0\u2028\ufeff🙂", "ux", '", "'], 8);
const timestamp = fc
  .date({ min: new Date("2020-01-01"), max: NOW, noInvalidDate: true })
  .map((date) => date.toISOString());
const entryRef = fc.constantFrom("d:1", "d:17", "d:999999", ...IDS.map((id) => `c:${id}`));

const schedule = fc
  .array(fc.constantFrom(...GRADES))
  .map((grades) =>
    grades.reduce((last, grade) => applyGrade(last, grade, new Date(last?.dueAt ?? NOW)), null),
  );

function generateEntries(eo, pos) {
  const input = fc
    .record({
      eo,
      pos,
      en: fc.array(freeText, { minLength: 1, maxLength: 14, size: "max" }),
      rootId: fc.option(fc.constantFrom(...FIXTURE_SOURCE.roots.map(({ id }) => id))),
      note: freeText,
    })
    .map((fields) => customEntrySchema.safeParse(toFormValues(fields)).data)
    .filter(Boolean);
  const record = fc
    .tuple(input, fc.constantFrom(...IDS), timestamp, timestamp)
    .map(([fields, id, createdAt, updatedAt]) =>
      createCustomEntryRecord({ ...fields, id, createdAt, updatedAt }),
    );
  return fc
    .array(record, { minLength: 1 })
    .map((records) => uniqBy(uniqBy(records, "id"), getDuplicateKey));
}

function generateUserData(customEntries) {
  const favorite = fc.record({ entryRef, addedAt: timestamp, schedule });
  const id = fc.constantFrom(...IDS);
  const historyItem = fc.record({ id, entryRef, query: freeText, viewedAt: timestamp });
  return fc.record({
    customEntries,
    favorites: fc.uniqueArray(favorite, { selector: (item) => item.entryRef }),
    history: fc.uniqueArray(historyItem, { selector: (item) => item.id }),
  });
}

const variedEntries = generateEntries(
  generateText([..."aoĉŜŭ -", "hund", "ej", "gh"], 6),
  fc.constantFrom(...PARTS_OF_SPEECH),
);
const overlappingUserData = generateUserData(
  generateEntries(fc.constantFrom("memeo", "Memeo", "ŝerco", "bildo", "teo"), fc.constant("noun")),
);
const preferences = fc.record({
  theme: fc.constantFrom(...THEME_SETTINGS),
  defaultMode: fc.constantFrom(...SEARCH_MODES),
  conversion: fc.constantFrom(...CONVERSION_SETTINGS),
  morphemeColors: fc.boolean(),
  historyEnabled: fc.boolean(),
});

async function createRepositoriesWith(userData) {
  const repositories = await createTestRepositories();
  await repositories.userDataRepo.mergeUserData(() => ({ changes: userData }));
  return repositories;
}

test("backup then restore is the identity", async () => {
  async function checkIdentity(userData, settings) {
    const { userDataRepo } = await createRepositoriesWith(userData);
    const file = toPickedFile(await createBackupFile(userDataRepo, settings, NOW));
    const target = await createTestRepositories();
    const prepared = await prepareImport(target, file);
    await commitImport(target, prepared);

    expect(await target.userDataRepo.readUserData()).toEqual(await userDataRepo.readUserData());
    const settingChanges = planSettings(DEFAULT_SETTINGS, prepared.backup.settings);
    expect({ ...DEFAULT_SETTINGS, ...settingChanges }).toEqual({ ...settings, dataVersion: 0 });
  }
  const property = fc.asyncProperty(generateUserData(variedEntries), preferences, checkIdentity);
  await fc.assert(property, RUN_OPTIONS);
});

test("restoring a second time changes nothing, whatever was stored", async () => {
  async function checkIdempotence(storedData, backupData) {
    const repositories = await createRepositoriesWith(storedData);
    const file = createBackupSample(backupData);
    await importFile(repositories, file);
    expect(await importFile(repositories, file)).toEqual(EMPTY_USER_DATA);
  }
  const property = fc.asyncProperty(overlappingUserData, overlappingUserData, checkIdempotence);
  await fc.assert(property, RUN_OPTIONS);
});

test("a CSV export of custom entries imports back unchanged", async () => {
  function listInputs(entries) {
    const fieldNames = ["eo", "en", "pos", "rootId", "note"];
    return sortBy(entries, getDuplicateKey).map((entry) => pick(entry, fieldNames));
  }
  async function checkRoundTrip(customEntries) {
    const source = await createRepositoriesWith({ ...EMPTY_USER_DATA, customEntries });
    const target = await createTestRepositories();
    await importFile(target, toPickedFile(await exportCustomEntries(source, NOW)));
    const importedEntries = await target.userDataRepo.listCustomEntries();
    expect(listInputs(importedEntries)).toEqual(listInputs(customEntries));
  }
  await fc.assert(fc.asyncProperty(variedEntries, checkRoundTrip), RUN_OPTIONS);
});
