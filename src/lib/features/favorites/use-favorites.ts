import type { UseQueryResult } from "@tanstack/react-query";
import { attachEntries, type WithEntry } from "@/src/lib/database/repositories";
import type { Favorite } from "@/src/lib/database/user-data/favorite-queries";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";

export type FavoriteWithEntry = WithEntry<Favorite>;

export function useFavorites(): UseQueryResult<FavoriteWithEntry[]> {
  return useDatabaseQuery({
    key: ["favorites"],
    dependsOn: ["favorites", "customEntries"],
    load: async (repositories) =>
      attachEntries(repositories, await repositories.userDataRepo.listFavorites()),
  });
}
