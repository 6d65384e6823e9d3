import type { ReactNode } from "react";
import { ClearAllButton } from "@/src/lib/components/controls/clear-all-button";
import { removeFavorite } from "@/src/lib/components/entries/favorite-actions";
import { RemovableEntryRow } from "@/src/lib/components/entries/removable-entry-row";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { StatusView } from "@/src/lib/components/feedback/status-view";
import { formatCount } from "@/src/lib/components/format-count";
import { useOpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { GroupedList } from "@/src/lib/components/layout/grouped-list";
import { TabScreen } from "@/src/lib/components/layout/tab-screen";
import { useRepositories } from "@/src/lib/stores/repositories-context";
import { attemptAction, showSnackbar } from "@/src/lib/stores/snackbar-store";
import { PracticeBanner } from "./practice-banner";
import { useFavorites, type FavoriteWithEntry } from "./use-favorites";

function FavoriteList({ favorites }: { favorites: readonly FavoriteWithEntry[] }): ReactNode {
  const { userDataRepo } = useRepositories();
  const openEntry = useOpenEntry();
  if (favorites.length === 0) {
    return (
      <StatusView
        icon="favoriteOutline"
        title="No favorites yet"
        message="Tap the star on any word to save it here."
      />
    );
  }
  return (
    <GroupedList
      header={<PracticeBanner favorites={favorites} />}
      sections={[{ title: formatCount(favorites.length, "word"), items: favorites }]}
      getItemKey={({ entryRef }) => entryRef}
      renderItem={({ entry, ...favorite }) => (
        <RemovableEntryRow
          key={entry.entryRef}
          entry={entry}
          onOpen={openEntry}
          onRemove={() => removeFavorite(userDataRepo, favorite, entry)}
        />
      )}
    />
  );
}

export function FavoritesScreen(): ReactNode {
  const { userDataRepo } = useRepositories();
  const query = useFavorites();
  const favoriteCount = query.data?.length ?? 0;

  function clearFavorites(): Promise<boolean> {
    return attemptAction("Couldn’t clear your favorites.", async () => {
      await userDataRepo.clearFavorites();
      showSnackbar("Favorites cleared");
    });
  }

  const clearButton = (
    <ClearAllButton
      title="Clear all favorites?"
      message={`This removes ${formatCount(favoriteCount, "word")} and your practice progress. It can’t be undone.`}
      onConfirm={clearFavorites}
    />
  );
  return (
    <TabScreen title="Favorites" actions={favoriteCount > 0 && clearButton}>
      <QueryView query={query}>{(favorites) => <FavoriteList favorites={favorites} />}</QueryView>
    </TabScreen>
  );
}
