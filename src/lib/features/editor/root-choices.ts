import uniqBy from "lodash/uniqBy";
import type { Root } from "@/src/lib/database/entry";
import type { Repositories } from "@/src/lib/database/repositories";
import { listRootTexts } from "@/src/lib/esperanto/morpheme";
import { listWords } from "@/src/lib/esperanto/normalization";
import { tokenizeText } from "@/src/lib/esperanto/tokenizer";
import { searchEntries } from "@/src/lib/search/search-entries";
import type { SearchRequest } from "@/src/lib/search/search-query";

export interface RootSection {
  title: string;
  roots: Root[];
}

/** The picker's list is not virtualized. */
const MAX_MATCHING_ROOT_COUNT = 30;
/** Leaves room above the keyboard for the roots that match by meaning. */
const MAX_PREFIX_MATCH_COUNT = 6;

/** Finds the roots that start with the query, then the roots of the words that it matches. */
export async function searchRoots(
  repositories: Repositories,
  request: SearchRequest,
): Promise<RootSection[]> {
  const { results } = await searchEntries(repositories, request);
  const { dictionaryRepo } = repositories;
  const [prefix] = listWords(request.fieldText.toLowerCase());
  const rootByText = await dictionaryRepo.getRootsByText([
    ...(prefix ? await dictionaryRepo.listRootTextsByPrefix(prefix, MAX_PREFIX_MATCH_COUNT) : []),
    ...results
      .map(({ entry }) => listRootTexts(entry.morphemes))
      // The other roots of a compound or phrase are unrelated to the query.
      .filter((rootTexts) => rootTexts.length === 1)
      .flat(),
  ]);
  return [
    {
      title: "Matches",
      roots: uniqBy([...rootByText.values()], "id").slice(0, MAX_MATCHING_ROOT_COUNT),
    },
  ];
}

/** Lists what the picker offers before a search. Each root appears once. */
export async function proposeRoots(
  { dictionaryRepo }: Repositories,
  options: { headword: string; selectedRootId: number | null; recentRootIds: readonly number[] },
): Promise<RootSection[]> {
  const { headword, selectedRootId, recentRootIds } = options;
  const recentRoots = uniqBy(await dictionaryRepo.getRoots(recentRootIds), "id");
  const morphemes = tokenizeText(headword, await dictionaryRepo.loadRootTable([headword]));
  const suggestedRoots = [
    ...(await dictionaryRepo.getRoots([selectedRootId])),
    ...(await dictionaryRepo.getRootsByText(listRootTexts(morphemes))).values(),
  ].filter(({ id }) => !recentRoots.some((root) => root.id === id));
  return [
    { title: "Recently opened", roots: recentRoots },
    { title: "Suggested", roots: uniqBy(suggestedRoots, "id") },
  ];
}
