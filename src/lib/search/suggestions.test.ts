import { createRepositoriesWith, searchText } from "@/test/support/test-dictionary";
import { createCustomEntryRecord, createTestRepositories } from "@/test/support/test-repositories";

test.each([
  ["a substitution", "hundp", "hundo"],
  ["a wrong first letter", "qundido", "hundido"],
  ["an extra last letter", "hundidoq", "hundido"],
  ["a deletion", "lernjo", "lernejo"],
  ["an insertion", "huundo", "hundo"],
  ["a transposition", "hnudo", "hundo"],
  ["a typo and no diacritics", "cielarkp", "ĉielarko"],
  ["an English typo", "beutiful", "beautiful"],
  ["a missing space", "smalldog", "small dog"],
  ["two edits in a long word", "hospitle", "hospital"],
])("suggests the word for a query with %s", async (_case, text, expected) => {
  const { suggestions } = await searchText(await createTestRepositories(), text);
  expect(suggestions).toEqual([expected]);
});

test.each([
  ["a query with results", "sano", "merged"],
  ["a query of two characters", "mq", "merged"],
  ["two edits in a short word", "hunpp", "merged"],
  ["a well-formed word two edits from a headword", "hundidego", "merged"],
  ["gibberish", "qwrtzp", "merged"],
  ["a query that is close only to an affix", "1ej", "merged"],
  ["an English typo in EO→EN mode", "beutiful", "eo_en"],
  ["an Esperanto typo in EN→EO mode", "lernjo", "en_eo"],
  ["a query of 200 characters", "hundo".repeat(40), "merged"],
])("suggests nothing for %s", async (_case, text, mode) => {
  const { suggestions } = await searchText(await createTestRepositories(), text, mode);
  expect(suggestions).toEqual([]);
});

test("suggests the three most frequent words", async () => {
  const rows = ["bato", "dato", "kato", "pato", "rato"].map((headword) => [headword, "thing"]);
  const repositories = await createRepositoriesWith(rows, {
    frequentForms: ["rato", "kato", "pato"],
  });
  expect((await searchText(repositories, "qato")).suggestions).toEqual(["rato", "kato", "pato"]);
});

test("suggests a custom headword", async () => {
  const repositories = await createTestRepositories();
  await repositories.userDataRepo.saveCustomEntries([createCustomEntryRecord({ eo: "blogo" })]);
  expect((await searchText(repositories, "blgoo")).suggestions).toEqual(["blogo"]);
});
