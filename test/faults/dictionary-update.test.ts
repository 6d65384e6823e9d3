import { createDictionaryFile } from "@/scripts/dictionary/create-dictionary-file";
import { getDictionaryFileName } from "@/src/lib/database/dictionary/dictionary-file";
import { attachEntries } from "@/src/lib/database/repositories";
import { USER_DATABASE_FILE_NAME } from "@/src/lib/database/user-data/user-database";
import { FIXTURE_SOURCE, getEntryRef, getRootId } from "@/test/fixtures/dictionary-source";
import { sqlite } from "@/test/support/sqlite";
import { searchHeadwords } from "@/test/support/test-dictionary";
import { createCustomEntryRecord } from "@/test/support/test-repositories";
import { createFavorite, launchDatabases } from "./installation";
import { createNodeDatabaseFiles } from "./node-database-files";

const MERGED_ROOT = { id: 1000, root: "lernej", weight: 1, meaning: "", replacementRootId: null };
const WITHDRAWN_HEADWORD = "lukso";
const HEADWORDS = FIXTURE_SOURCE.entries.map(({ headword }) => headword);

const OLD_SOURCE = { ...FIXTURE_SOURCE, roots: [...FIXTURE_SOURCE.roots, MERGED_ROOT] };
const NEW_SOURCE = {
  ...FIXTURE_SOURCE,
  entries: [
    ...FIXTURE_SOURCE.entries.filter(({ headword }) => headword !== WITHDRAWN_HEADWORD),
    { id: 1000, headword: "abako", glosses: ["abacus"] },
  ],
  roots: [...FIXTURE_SOURCE.roots, { ...MERGED_ROOT, replacementRootId: getRootId("lern") }],
  frequentForms: ["abako", "kato"],
};

let files;
let databases;
beforeAll(async () => {
  files = createNodeDatabaseFiles(await createDictionaryFile(sqlite, OLD_SOURCE));
  const oldDatabases = await launchDatabases(files, { extractedDataVersion: 0 });
  await oldDatabases.userDataRepo.saveFavorites(HEADWORDS.map(getEntryRef).map(createFavorite));
  await oldDatabases.userDataRepo.saveCustomEntries([
    createCustomEntryRecord({ eo: "kataĉo", rootId: getRootId("kat") }),
    createCustomEntryRecord({ eo: "lernejaĉo", rootId: MERGED_ROOT.id }),
  ]);
  await oldDatabases.close();

  const extractedDataVersion = files.bundledDataVersion;
  files.bundledDictionary = await createDictionaryFile(sqlite, NEW_SOURCE);
  databases = await launchDatabases(files, { extractedDataVersion });
});
afterAll(() => files.deleteDirectory());

test("an update deletes the older copy", async () => {
  expect(await files.listFileNames()).toEqual([
    getDictionaryFileName(files.bundledDataVersion),
    USER_DATABASE_FILE_NAME,
  ]);
});

test("an added entry is found", async () => {
  expect(await searchHeadwords(databases, "abacus")).toEqual(["abako"]);
});

test("every favorite of a remaining entry means the same word", async () => {
  const favorites = await attachEntries(databases, await databases.userDataRepo.listFavorites());
  const remainingHeadwords = HEADWORDS.filter((headword) => headword !== WITHDRAWN_HEADWORD);
  expect(new Map(favorites.map(({ entryRef, entry }) => [entryRef, entry.eo]))).toEqual(
    new Map(remainingHeadwords.map((headword) => [getEntryRef(headword), headword])),
  );
});

test("the favorite of a withdrawn entry stays in storage", async () => {
  const entryRef = getEntryRef(WITHDRAWN_HEADWORD);
  expect(await databases.userDataRepo.getFavorite(entryRef)).toEqual(createFavorite(entryRef));
});

test("a root link resolves to the same root, or to the root that it was merged into", async () => {
  const entries = await databases.userDataRepo.listCustomEntries();
  const roots = await databases.dictionaryRepo.getRoots(entries.map(({ rootId }) => rootId));
  expect(roots.map(({ text }) => text)).toEqual(["kat", "lern"]);
});

test("the remaining root has the dictionary and custom entries of the merged root", async () => {
  const { dictionaryRepo, userDataRepo } = databases;
  const retiredRootIds = await dictionaryRepo.listRetiredRootIds(getRootId("lern"));
  const family = [
    ...(await dictionaryRepo.listRootFamily(getRootId("lern"))),
    ...(await userDataRepo.listCustomEntriesByRoot(retiredRootIds)),
  ];
  expect(family.map(({ eo }) => eo)).toEqual(["lerni", "lernejo", "lernejaĉo"]);
});
