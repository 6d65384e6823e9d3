import { createDictionaryFile } from "@/scripts/dictionary/create-dictionary-file";
import { openRepositories } from "@/scripts/sqlite/open-repositories";
import { FIXTURE_SOURCE, getRootId } from "@/test/fixtures/dictionary-source";
import { sqlite } from "@/test/support/sqlite";
import { createCustomEntryRecord } from "@/test/support/test-repositories";
import { loadRootFamily } from "./root-family";

const RETIRED_ROOT = {
  id: 1000,
  root: "katid",
  weight: 1,
  meaning: "",
  replacementRootId: getRootId("kat"),
};

test.each([
  ["retired root", RETIRED_ROOT.id],
  ["replacement root", RETIRED_ROOT.replacementRootId],
])("the family of a %s has the custom entries of both, in Esperanto order", async (_, rootId) => {
  const source = { ...FIXTURE_SOURCE, roots: [...FIXTURE_SOURCE.roots, RETIRED_ROOT] };
  const { bytes } = await createDictionaryFile(sqlite, source);
  const repositories = await openRepositories(sqlite, bytes);
  await repositories.userDataRepo.saveCustomEntries([
    createCustomEntryRecord({ eo: "katido", rootId: RETIRED_ROOT.id }),
    createCustomEntryRecord({ eo: "ĉefkato", rootId: RETIRED_ROOT.replacementRootId }),
  ]);
  const { entries } = await loadRootFamily(repositories, rootId);
  expect(entries.map(({ eo }) => eo)).toEqual(["ĉefkato", "katido", "kato"]);
});
