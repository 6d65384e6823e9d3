import { TIERS } from "@/src/lib/database/search-index/partial-query";
import {
  createRepositoriesWith,
  searchHeadwords,
  searchText,
} from "@/test/support/test-dictionary";
import { createCustomEntryRecord } from "@/test/support/test-repositories";

const ROWS_BY_DESCENDING_TIER = [
  ["koro", "heart"],
  ["karto", "map"],
  ["pentrado", "fine art"],
  ["lerta", "artful"],
  ["artiko", "joint"],
  ["metiaĵo", "art"],
];

function createTierRepositories() {
  return createRepositoriesWith(ROWS_BY_DESCENDING_TIER, { frequentForms: ["koro", "lerta"] });
}

function createNumberedRows(rowCount, getGlosses) {
  return Array.from({ length: rowCount }, (_, index) => [`vorto${index}`, getGlosses(index)]);
}

test("interleaves both languages by tier", async () => {
  const { results } = await searchText(await createTierRepositories(), "art");
  expect(results.map(({ entry, tier }) => [entry.eo, tier])).toEqual([
    ["metiaĵo", TIERS.exact],
    ["lerta", TIERS.prefix],
    ["artiko", TIERS.prefix],
    ["pentrado", TIERS.wordStart],
    ["koro", TIERS.substring],
    ["karto", TIERS.substring],
  ]);
});

test("a query of one character matches prefixes only", async () => {
  const repositories = await createTierRepositories();
  expect(await searchHeadwords(repositories, "a")).toEqual(["lerta", "artiko", "metiaĵo"]);
});

test("a custom entry ranks first in its tier and after better tiers", async () => {
  const repositories = await createTierRepositories();
  await repositories.userDataRepo.saveCustomEntries([
    createCustomEntryRecord({ eo: "artmemeego" }),
  ]);
  const headwords = await searchHeadwords(repositories, "art");
  expect(headwords.slice(0, 3)).toEqual(["metiaĵo", "artmemeego", "lerta"]);
});

test.each(["to go", "go (on foot)", "to go (on foot)", "Go!"])(
  '"go" matches the gloss %j exactly',
  async (gloss) => {
    const { results } = await searchText(await createRepositoriesWith([["iri", gloss]]), "go");
    expect(results.map(({ tier }) => tier)).toEqual([TIERS.exact]);
  },
);

test.each([
  ["a plain spelling as typed", "sako", ["sako", "bag"], ["ŝako", "chess"]],
  ["an accented spelling as typed", "ŝako", ["ŝako", "chess"], ["sako", "bag"]],
  ["a prefix as typed", "sak", ["saketo", "pouch"], ["ŝako", "chess"]],
  ["an accented prefix over a folded gloss", "ŝa", ["ŝafaro", "flock"], ["diri", "to say"]],
  ["a lemma as typed", "ŝakojn", ["ŝako", "chess"], ["sako", "bag"]],
  ["a literal headword over a lemma", "amanto", ["amanto", "lover"], ["ami", "to love"]],
  ["a literal gloss over a base word", "saw", ["segilo", "saw"], ["vidi", "to see"]],
  ["a lemma over a prefix match", "amas", ["ami", "to love"], ["amaso", "crowd"]],
  ['an exact verb after "to"', "to love", ["ami", "to love"], ["amo", "love"]],
  ['a partial verb after "to"', "to lov", ["ami", "to love"], ["amo", "love"]],
  ["a name for a capitalized query", "Marso", ["Marso", "Mars"], ["marso", "march"]],
  ["a word over an affix", "ek", ["ek", "go"], ["ek-", "(sudden action)"]],
  ["an affix typed with its hyphen", "ek-", ["ek-", "(sudden action)"], ["ek", "go"]],
])("ranks %s before a more frequent entry", async (_case, text, firstRow, secondRow) => {
  const repositories = await createRepositoriesWith([secondRow, firstRow], {
    frequentForms: [secondRow[0]],
  });
  expect(await searchHeadwords(repositories, text)).toEqual([firstRow[0], secondRow[0]]);
});

test.each([
  ["the shorter headword", "dom", ["domo", "house"], ["domego", "mansion"]],
  ["the earlier gloss", "house", ["domo", "house"], ["gento", "tribe | house"]],
  ["the unqualified gloss", "house", ["loĝejo", "house"], ["gento", "house (dynasty)"]],
  ["the common noun for a lowercase query", "abelo", ["abelo", "bee"], ["Abelo", "Abel"]],
])("ranks %s first among equally frequent entries", async (_case, text, firstRow, secondRow) => {
  const repositories = await createRepositoriesWith([secondRow, firstRow]);
  expect(await searchHeadwords(repositories, text)).toEqual([firstRow[0], secondRow[0]]);
});

test("lists an entry once, with its best match", async () => {
  const repositories = await createRepositoriesWith([["hotelo", "small hotel | hotel"]]);
  const { results } = await searchText(repositories, "hotel");
  expect(results).toMatchObject([{ tier: TIERS.exact, senseIndex: 1 }]);
});

test.each([
  ["exact", "word"],
  ["prefix", "vort"],
  ["substring", "ort"],
])("ranks %s matches by frequency before the limit of 100", async (_tier, text) => {
  const rows = [...createNumberedRows(150, () => "word"), ["vortfarado", "word"]];
  const repositories = await createRepositoriesWith(rows, { frequentForms: ["vortfaradon"] });
  const headwords = await searchHeadwords(repositories, text);
  expect(headwords).toHaveLength(100);
  expect(headwords[0]).toBe("vortfarado");
});

test("returns 100 entries when each has several matching glosses", async () => {
  const rows = createNumberedRows(120, () => "wordy | wording | wordless | wordplay");
  const repositories = await createRepositoriesWith(rows, {
    frequentForms: rows.map(([headword]) => headword),
  });
  expect(new Set(await searchHeadwords(repositories, "wor")).size).toBe(100);
});
