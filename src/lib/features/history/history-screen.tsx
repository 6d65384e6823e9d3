import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { SecondaryText } from "@/src/lib/components/app-text";
import { ClearAllButton } from "@/src/lib/components/controls/clear-all-button";
import { RemovableEntryRow } from "@/src/lib/components/entries/removable-entry-row";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { StatusView } from "@/src/lib/components/feedback/status-view";
import { useCurrentTime } from "@/src/lib/components/hooks/use-current-time";
import { useOpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { GroupedList } from "@/src/lib/components/layout/grouped-list";
import { TabScreen } from "@/src/lib/components/layout/tab-screen";
import { attachEntries, type WithEntry } from "@/src/lib/database/repositories";
import type { HistoryItem } from "@/src/lib/database/user-data/history-queries";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { clearRecentRoots } from "@/src/lib/stores/recent-roots";
import { useDatabaseQuery, useRepositories } from "@/src/lib/stores/repositories-context";
import { attemptAction, showSnackbar } from "@/src/lib/stores/snackbar-store";
import { MAX_BAR_FONT_SCALE } from "@/src/lib/theme/typography";
import { groupByDay } from "./day-sections";
import { HistoryOffNotice } from "./history-off-notice";

const FAILURE_TEXT = "Couldn’t update your history.";

function HistoryList({ items }: { items: readonly WithEntry<HistoryItem>[] }): ReactNode {
  const { userDataRepo } = useRepositories();
  const openEntry = useOpenEntry();
  const now = useCurrentTime();

  function removeItem({ entry, ...item }: WithEntry<HistoryItem>): Promise<boolean> {
    return attemptAction(FAILURE_TEXT, async () => {
      await userDataRepo.deleteHistoryItem(item.id);
      showSnackbar(`Removed “${entry.eo}”`, () => {
        void attemptAction(FAILURE_TEXT, () => userDataRepo.saveHistoryItems([item]));
      });
    });
  }

  function renderItem(item: WithEntry<HistoryItem>): ReactNode {
    const time = format(item.viewedAt, "H:mm");
    return (
      <RemovableEntryRow
        key={item.id}
        entry={item.entry}
        trailing={<SecondaryText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{time}</SecondaryText>}
        trailingLabel={time}
        onOpen={openEntry}
        onRemove={() => removeItem(item)}
      />
    );
  }

  if (items.length === 0) {
    return (
      <StatusView
        icon="history"
        title="No history yet"
        message="Words you open will appear here."
      />
    );
  }
  return (
    <GroupedList
      sections={groupByDay(items, now)}
      getItemKey={({ id }) => id}
      renderItem={renderItem}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { storage } = useAdapters();
  const { userDataRepo } = useRepositories();
  const query = useDatabaseQuery({
    key: ["history"],
    dependsOn: ["history", "customEntries"],
    load: async (repositories) => attachEntries(repositories, await userDataRepo.listHistory()),
  });

  function clearHistory(): Promise<boolean> {
    return attemptAction(FAILURE_TEXT, async () => {
      await clearRecentRoots(storage);
      await userDataRepo.clearHistory();
      showSnackbar("History cleared");
    });
  }

  const clearButton = (
    <ClearAllButton
      title="Clear all history?"
      message="Your favorites and custom entries stay. This can’t be undone."
      onConfirm={clearHistory}
    />
  );
  return (
    <TabScreen title="History" actions={Boolean(query.data?.length) && clearButton}>
      <HistoryOffNotice />
      <QueryView query={query}>{(items) => <HistoryList items={items} />}</QueryView>
    </TabScreen>
  );
}
