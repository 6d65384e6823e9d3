import type { ReactNode } from "react";
import { IconButton } from "@/src/lib/components/controls/icon-button";
import { FavoriteButton } from "@/src/lib/components/entries/favorite-button";
import { useExclusiveAction } from "@/src/lib/components/hooks/use-exclusive-action";
import type { Entry } from "@/src/lib/database/entry";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { attemptAction, showSnackbar } from "@/src/lib/stores/snackbar-store";

/** The top bar's actions: copy, share and favorite. */
export function WordActions({ entry }: { entry: Entry }): ReactNode {
  const { sharing } = useAdapters();
  const text = `${entry.eo}: ${entry.en.join("; ")}`;
  const copyEntry = useExclusiveAction(() =>
    attemptAction("Couldn’t copy this word.", async () => {
      await sharing.writeClipboard(text);
      showSnackbar(`Copied “${entry.eo}”`);
    }),
  );
  const shareEntry = useExclusiveAction(() =>
    attemptAction("Couldn’t share this word.", () => sharing.shareText(text)),
  );
  return (
    <>
      <IconButton icon="copy" label="Copy" onPress={copyEntry} />
      <IconButton icon="share" label="Share" onPress={shareEntry} />
      <FavoriteButton entry={entry} />
    </>
  );
}
