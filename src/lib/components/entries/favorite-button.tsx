import type { ReactNode } from "react";
import { IconButton } from "@/src/lib/components/controls/icon-button";
import { useExclusiveAction } from "@/src/lib/components/hooks/use-exclusive-action";
import type { Entry } from "@/src/lib/database/entry";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { useDatabaseQuery, useRepositories } from "@/src/lib/stores/repositories-context";
import { toggleFavorite } from "./favorite-actions";

export function FavoriteButton({ entry }: { entry: Entry }): ReactNode {
  const adapters = useAdapters();
  const { userDataRepo } = useRepositories();
  const { data: favorite } = useDatabaseQuery({
    key: ["favorite", entry.entryRef],
    dependsOn: ["favorites"],
    load: () => userDataRepo.getFavorite(entry.entryRef),
  });
  const handlePress = useExclusiveAction(() => {
    adapters.triggerHaptic();
    return toggleFavorite(userDataRepo, entry);
  });

  return favorite ? (
    <IconButton
      icon="favorite"
      color="favorite"
      label="Remove from favorites"
      onPress={handlePress}
    />
  ) : (
    <IconButton icon="favoriteOutline" label="Add to favorites" onPress={handlePress} />
  );
}
