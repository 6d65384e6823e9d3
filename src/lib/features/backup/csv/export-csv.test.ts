import { createDictionaryFile } from "@/scripts/dictionary/create-dictionary-file";
import { openRepositories } from "@/scripts/sqlite/open-repositories";
import { FIXTURE_SOURCE, getEntryRef, getRootId } from "@/test/fixtures/dictionary-source";
import { createFavorite, importFile, toPickedFile } from "@/test/fixtures/formats/sample-files";
import { sqlite } from "@/test/support/sqlite";
import { createCustomEntryRecord, createTestRepositories } from "@/test/support/test-repositories";
import { exportCustomEntries, exportFavorites } from "./export-csv";

const NOW = new Date("2026-03-04T23:00:00");

let repositories;
beforeEach(async () => {
  repositories = await createTestRepositories();
});

async function exportRow(fields) {
  await repositories.userDataRepo.saveCustomEntries([createCustomEntryRecord(fields)]);
  return (await exportCustomEntries(repositories, NOW)).text.split("\r\n")[1];
}

async function exportHeadwords(headwords) {
  const favorites = headwords.map((headword) => createFavorite(getEntryRef(headword)));
  await repositories.userDataRepo.saveFavorites(favorites);
  return exportFavorites(repositories, NOW);
}

test("names the file by the local date", async () => {
  expect((await exportHeadwords(["ĉefo"])).name).toBe("vortero-favorites-2026-03-04.csv");
});

test("writes CSV with a byte order mark, a header and CRLF", async () => {
  expect(await exportHeadwords(["ĉefo"])).toMatchObject({
    mimeType: "text/csv",
    text: "\ufeffEsperanto,English,Part of speech,Root,Note\r\nĉefo,boss; chief; leader,noun,ĉef,\r\n",
  });
});

test.each(["=1+1", "+1", "-1", "@home"])("escapes the cell %s with an apostrophe", async (text) => {
  expect(await exportRow({ en: [text], note: `${text}\nmore` })).toBe(
    `memeo,"'${text}",noun,,"'${text}\nmore"`,
  );
});

test("writes the replacement of a retired root", async () => {
  const roots = [
    ...FIXTURE_SOURCE.roots,
    { id: 900, root: "hundid", weight: 1, meaning: "", replacementRootId: getRootId("hund") },
  ];
  const { bytes } = await createDictionaryFile(sqlite, { ...FIXTURE_SOURCE, roots });
  repositories = await openRepositories(sqlite, bytes);
  expect(await exportRow({ rootId: 900 })).toBe("memeo,meme,noun,hund,");
});

test("writes favorites that import as custom entries", async () => {
  const file = toPickedFile(await exportHeadwords(["manĝi", "-ej-"]));
  expect((await importFile(repositories, file)).customEntries).toMatchObject([
    { eo: "manĝi", en: ["to eat", "to feed"], pos: "verb", rootId: getRootId("manĝ") },
    { eo: "-ej-", pos: "other" },
  ]);
});
