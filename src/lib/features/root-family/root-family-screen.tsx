import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { EntryRow } from "@/src/lib/components/entries/entry-row";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { formatCount } from "@/src/lib/components/format-count";
import { useOpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { Icon } from "@/src/lib/components/icon";
import { GroupedList } from "@/src/lib/components/layout/grouped-list";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { HeadlineWord } from "@/src/lib/components/morphemes/morpheme-word";
import { PART_OF_SPEECH_LABELS, PARTS_OF_SPEECH } from "@/src/lib/esperanto/part-of-speech";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { recordRecentRoot } from "@/src/lib/stores/recent-roots";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";
import { useSettings } from "@/src/lib/stores/settings-store";
import { attemptAction } from "@/src/lib/stores/snackbar-store";
import { loadRootFamily, type RootFamily } from "./root-family";

function FamilyList({ root, entries }: RootFamily): ReactNode {
  const { storage } = useAdapters();
  const openEntry = useOpenEntry();
  useEffect(() => {
    if (!useSettings.getState().historyEnabled) return;
    void attemptAction("Couldn’t save this root to your history.", () =>
      recordRecentRoot(storage, root.id),
    );
  }, [storage, root.id]);

  const sections = PARTS_OF_SPEECH.map((pos) => ({
    title: PART_OF_SPEECH_LABELS[pos].plural,
    items: entries.filter((entry) => entry.pos === pos),
  }));
  return (
    <GroupedList
      sections={sections}
      getItemKey={({ entryRef }) => entryRef}
      renderItem={(entry) => (
        <EntryRow
          entry={entry}
          onOpen={openEntry}
          showsPartOfSpeech={false}
          trailing={<Icon name="disclosure" size={20} />}
        />
      )}
      header={
        <View style={styles.header}>
          <HeadlineWord role="heading" morphemes={[{ text: `${root.text}-`, kind: "root" }]} />
          <AppText>
            {root.meaning}
            <AppText color="secondaryText"> · {formatCount(entries.length, "word")}</AppText>
          </AppText>
        </View>
      }
    />
  );
}

export function RootFamilyScreen({ rootId }: { rootId: number }): ReactNode {
  const query = useDatabaseQuery({
    key: ["rootFamily", rootId],
    dependsOn: ["customEntries"],
    load: (repositories) => loadRootFamily(repositories, rootId),
  });
  return (
    <StackScreen title="Root family">
      <QueryView query={query} notFoundTitle="Root not found">
        {(family) => <FamilyList {...family} />}
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: 4 },
});
