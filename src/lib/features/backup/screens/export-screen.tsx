import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/controls/button";
import { InfoRow, LinkRow } from "@/src/lib/components/controls/list-rows";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { formatCount } from "@/src/lib/components/format-count";
import type { IconName } from "@/src/lib/components/icon";
import { Card, RowGroup } from "@/src/lib/components/layout/card";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";
import { ProgressDialog } from "./progress-dialog";
import { useExport } from "./use-export";

interface CsvExportRowProps {
  icon: IconName;
  label: string;
  wordCount: number;
  onPress: () => void;
}

function CsvExportRow({ wordCount, onPress, ...content }: CsvExportRowProps): ReactNode {
  if (wordCount === 0) return <InfoRow {...content} value="None yet" />;
  return <LinkRow {...content} value={formatCount(wordCount, "word")} onPress={onPress} />;
}

export function ExportScreen(): ReactNode {
  const { progress, exportFile } = useExport();
  const query = useDatabaseQuery({
    key: ["wordCounts"],
    dependsOn: ["customEntries", "favorites"],
    load: ({ userDataRepo }) => userDataRepo.countWords(),
  });

  return (
    <StackScreen title="Back up or export">
      <QueryView query={query}>
        {(counts) => (
          <PageScrollView>
            <SectionHeading title="Backup" isFirst />
            <Card style={styles.card}>
              <AppText>
                Vortero has no account, so your words are only on this device. Keep a backup
                somewhere else.
              </AppText>
              <SecondaryText>
                One file holds your custom entries, favorites, practice schedules, history and
                settings.
              </SecondaryText>
              <Button icon="export" label="Save a backup" onPress={() => exportFile("backup")} />
            </Card>
            <SectionHeading title="Export as CSV" />
            <RowGroup>
              <CsvExportRow
                icon="favoriteOutline"
                label="Favorites"
                wordCount={counts.favorites}
                onPress={() => exportFile("favorites")}
              />
              <CsvExportRow
                icon="customEntries"
                label="Custom entries"
                wordCount={counts.customEntries}
                onPress={() => exportFile("customEntries")}
              />
            </RowGroup>
            <SecondaryText style={styles.caption}>
              A CSV file is a word list for Anki or a spreadsheet. It has no practice schedules or
              history.
            </SecondaryText>
          </PageScrollView>
        )}
      </QueryView>
      {progress && <ProgressDialog {...progress} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  caption: { paddingTop: 8, paddingHorizontal: 4 },
});
