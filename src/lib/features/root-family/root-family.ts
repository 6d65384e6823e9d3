import sortBy from "lodash/sortBy";
import type { CustomEntry, Entry, Root } from "@/src/lib/database/entry";
import type { Repositories } from "@/src/lib/database/repositories";
import { toAlphabeticalKey } from "@/src/lib/esperanto/alphabet";

export interface RootFamily {
  root: Root;
  /** Linked custom entries, then dictionary entries with the most common first. */
  entries: Entry[];
}

/** Lists the custom entries linked to `rootId` or to a root that was merged into it. */
export async function listLinkedCustomEntries(
  { dictionaryRepo, userDataRepo }: Repositories,
  rootId: number,
): Promise<CustomEntry[]> {
  const rootIds = [rootId, ...(await dictionaryRepo.listRetiredRootIds(rootId))];
  return sortBy(await userDataRepo.listCustomEntriesByRoot(rootIds), ({ eo }) =>
    toAlphabeticalKey(eo),
  );
}

export async function loadRootFamily(
  repositories: Repositories,
  rootId: number,
): Promise<RootFamily | null> {
  const [root] = await repositories.dictionaryRepo.getRoots([rootId]);
  if (!root) return null;
  const customEntries = await listLinkedCustomEntries(repositories, root.id);
  return {
    root,
    entries: [...customEntries, ...(await repositories.dictionaryRepo.listRootFamily(root.id))],
  };
}
