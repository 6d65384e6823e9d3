import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { LinkRow } from "@/src/lib/components/controls/list-rows";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { formatCount } from "@/src/lib/components/format-count";
import { useOpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { Card, RowGroup } from "@/src/lib/components/layout/card";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import type { CustomEntry, EntryRef } from "@/src/lib/database/entry";
import { useDatabaseQuery, useRepositories } from "@/src/lib/stores/repositories-context";
import { attemptAction, showSnackbar } from "@/src/lib/stores/snackbar-store";
import { CustomEntryActions } from "./custom-entry-actions";
import { SenseList } from "./sense-list";
import { WordActions } from "./word-actions";
import { loadWordDetail, type WordDetail } from "./word-detail";
import { WordHeader } from "./word-header";
import { WordParts } from "./word-parts";

interface WordContentProps extends WordDetail {
  onDelete: (entry: CustomEntry) => Promise<void>;
}

function WordContent({ entry, parts, familyRoots, onDelete }: WordContentProps): ReactNode {
  const { openScreen } = useScreenNavigation();
  const openEntry = useOpenEntry();

  function openRoot(rootId: number): void {
    openScreen({ pathname: "/root/[rootId]", params: { rootId } });
  }

  function openConjugation(): void {
    openScreen({ pathname: "/conjugation/[entryRef]", params: { entryRef: entry.entryRef } });
  }

  return (
    <PageScrollView>
      <WordHeader entry={entry} />
      <SenseList senses={entry.en} />
      <RowGroup style={styles.links}>
        {familyRoots.map((root) => (
          <LinkRow
            key={root.id}
            icon="rootFamily"
            label={`Root family (${formatCount(root.entryCount, "word")})`}
            value={`${root.text}-`}
            onPress={() => openRoot(root.id)}
          />
        ))}
        {entry.isVerb && (
          <LinkRow icon="conjugation" label="Conjugation" onPress={openConjugation} />
        )}
      </RowGroup>
      {entry.isCustom && entry.note !== null && (
        <>
          <SectionHeading title="Note" />
          <Card>
            <AppText selectable>{entry.note}</AppText>
          </Card>
        </>
      )}
      <WordParts parts={parts} onOpenRoot={openRoot} onOpenEntry={openEntry} />
      {entry.isCustom && <CustomEntryActions entry={entry} onDelete={onDelete} />}
    </PageScrollView>
  );
}

export function WordDetailScreen({ entryRef }: { entryRef: EntryRef }): ReactNode {
  const { userDataRepo } = useRepositories();
  const { goBack } = useScreenNavigation();
  // Keeps "Word not found" from showing while the screen of a deleted entry slides away.
  const [isDeleted, setIsDeleted] = useState(false);
  const query = useDatabaseQuery({
    key: ["wordDetail", entryRef],
    dependsOn: ["customEntries"],
    load: (repositories) => loadWordDetail(repositories, entryRef),
  });

  async function deleteEntry({ id, eo }: CustomEntry): Promise<void> {
    const didDelete = await attemptAction("Couldn’t delete this entry.", () =>
      userDataRepo.deleteCustomEntry(id),
    );
    if (!didDelete) return;
    setIsDeleted(true);
    showSnackbar(`Deleted “${eo}”`);
    goBack();
  }

  return (
    <StackScreen actions={query.data && <WordActions entry={query.data.entry} />}>
      {!isDeleted && (
        <QueryView query={query} notFoundTitle="Word not found">
          {(detail) => <WordContent {...detail} onDelete={deleteEntry} />}
        </QueryView>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: 12 },
});
