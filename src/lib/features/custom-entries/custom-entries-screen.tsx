import type { ReactNode } from "react";
import { Button } from "@/src/lib/components/controls/button";
import { IconButton } from "@/src/lib/components/controls/icon-button";
import { EntryRow } from "@/src/lib/components/entries/entry-row";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { StatusView } from "@/src/lib/components/feedback/status-view";
import { formatCount } from "@/src/lib/components/format-count";
import { useOpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { GroupedList } from "@/src/lib/components/layout/grouped-list";
import { TabScreen } from "@/src/lib/components/layout/tab-screen";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";

export function CustomEntriesScreen(): ReactNode {
  const { openScreen } = useScreenNavigation();
  const openEntry = useOpenEntry();
  const query = useDatabaseQuery({
    key: ["customEntries"],
    dependsOn: ["customEntries"],
    load: ({ userDataRepo }) => userDataRepo.listCustomEntries(),
  });

  return (
    <TabScreen
      title="Custom entries"
      actions={<IconButton icon="add" label="New entry" onPress={() => openScreen("/editor")} />}
    >
      <QueryView query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <StatusView
              icon="customEntries"
              title="Add your own words"
              message="Slang, new words, anything the dictionary lacks. They show up in search and can join a root family."
            >
              <Button icon="add" label="Add a word" onPress={() => openScreen("/editor")} />
            </StatusView>
          ) : (
            <GroupedList
              sections={[{ title: formatCount(entries.length, "word"), items: entries }]}
              getItemKey={({ entryRef }) => entryRef}
              renderItem={(entry) => <EntryRow entry={entry} onOpen={openEntry} />}
              scrollResetKey={entries[0]?.id}
            />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
