// Checks the Guide's examples against the dictionary that ships.
import { openRepositories } from "@/scripts/sqlite/open-repositories";
import { createFieldInput } from "@/src/lib/esperanto/field-input";
import { searchEntries } from "@/src/lib/search/search-entries";
import { createTextConverter } from "@/src/lib/search/text-converter";
import { sqlite } from "@/test/support/sqlite";
import { loadExamples } from "./examples";
import { listExampleWords } from "./figures/example-words";
import { GUIDE_SECTIONS } from "./guide-sections";

const BLOCKS = GUIDE_SECTIONS.flatMap(({ pages }) => pages).flatMap(({ blocks }) => blocks);

let repositories;
beforeAll(async () => {
  repositories = await openRepositories(sqlite);
});

async function loadFigureExamples(figureType) {
  const words = BLOCKS.filter(({ type }) => type === figureType).flatMap(listExampleWords);
  expect(words).not.toEqual([]);
  return words.map(await loadExamples(repositories.dictionaryRepo, words));
}

async function searchText(text) {
  const convertText = createTextConverter(repositories, { conversion: "auto", context: "merged" });
  const request = { ...createFieldInput(text, convertText), mode: "merged", conversion: "auto" };
  return { ...request, ...(await searchEntries(repositories, request)) };
}

test.each(["entryList", "correlativeTable"])("has an entry for each %s word", async (type) => {
  const examples = await loadFigureExamples(type);
  expect(examples.filter(({ entry }) => !entry)).toEqual([]);
});

test.each(["wordCard", "entryList", "affixList"])("finds a root in each %s word", async (type) => {
  const examples = await loadFigureExamples(type);
  expect(
    examples.filter(({ morphemes }) => !morphemes.some(({ kind }) => kind === "root")),
  ).toEqual([]);
});

test.each(["hundidetojn", "anasidetoj", "katbildemulo"])(
  "builds the unlisted example %s from its parts",
  async (word) => {
    const { results, analysis } = await searchText(word);
    expect(results).toEqual([]);
    expect(analysis).not.toBeNull();
  },
);

test.each([
  ["cxefo", "ĉefo"],
  ["shipo", "ŝipo"],
  ["church", "church"],
  ["flughaveno", "flughaveno"],
])("shows the example query %s as %s", async (text, expectedText) => {
  expect((await searchText(text)).fieldText).toBe(expectedText);
});

test.each([
  ["manĝis", "manĝi"],
  ["mice", "muso"],
  ["cxefo", "ĉefo"],
  ["cielo", "ĉielo"],
  ["shipo", "ŝipo"],
  ["church", "preĝejo"],
  ["flughaveno", "flughaveno"],
])("for the example query %s, lists %s first", async (text, expectedHeadword) => {
  expect((await searchText(text)).results[0].entry.eo).toBe(expectedHeadword);
});
