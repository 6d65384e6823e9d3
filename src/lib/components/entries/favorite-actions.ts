import type { Entry } from "@/src/lib/database/entry";
import type { Favorite } from "@/src/lib/database/user-data/favorite-queries";
import type { UserDataRepo } from "@/src/lib/database/user-data/user-data-repo";
import { attemptAction, showSnackbar } from "@/src/lib/stores/snackbar-store";

const FAILURE_TEXT = "Couldn’t update your favorites.";

/** Removes `favorite` and offers Undo, which also restores its practice schedule. */
export function removeFavorite(
  userDataRepo: UserDataRepo,
  favorite: Favorite,
  entry: Entry,
): Promise<boolean> {
  return attemptAction(FAILURE_TEXT, async () => {
    await userDataRepo.deleteFavorite(favorite.entryRef);
    showSnackbar(`Removed “${entry.eo}”`, () => {
      void attemptAction(FAILURE_TEXT, () => userDataRepo.saveFavorites([favorite]));
    });
  });
}

export function toggleFavorite(userDataRepo: UserDataRepo, entry: Entry): Promise<boolean> {
  const { entryRef } = entry;
  return attemptAction(FAILURE_TEXT, async () => {
    const favorite = await userDataRepo.getFavorite(entryRef);
    if (favorite) await removeFavorite(userDataRepo, favorite, entry);
    else {
      await userDataRepo.saveFavorites([
        { entryRef, addedAt: new Date().toISOString(), schedule: null },
      ]);
    }
  });
}
