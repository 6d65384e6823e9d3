import { openRepositories } from "@/scripts/sqlite/open-repositories";
import { searchEntries } from "@/src/lib/search/search-entries";
import { FIRST_PAGE_RESULT_COUNT } from "@/src/lib/search/search-result";
import { sqlite } from "@/test/support/sqlite";
import { createCustomEntryRecord } from "@/test/support/test-repositories";

let repositories;

beforeAll(async () => {
  repositories = await openRepositories(sqlite);
  await repositories.userDataRepo.saveCustomEntries([
    createCustomEntryRecord({ eo: "ŝatpersono", en: ["person to go to"] }),
  ]);
});

test.each(["s", "ŝa", "zz", "per", "pers", "to go", "ation"])(
  "the first page for %s is the start of the full list",
  async (text) => {
    const request = { typedText: text, fieldText: text, mode: "merged", conversion: "auto" };
    const firstPage = await searchEntries(repositories, request, FIRST_PAGE_RESULT_COUNT);
    const fullList = await searchEntries(repositories, request);
    expect(fullList.results.length).toBeGreaterThan(FIRST_PAGE_RESULT_COUNT);
    expect(firstPage.results).toEqual(fullList.results.slice(0, FIRST_PAGE_RESULT_COUNT));
  },
);
