import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { Badge } from "@/src/lib/components/badge";
import { InfoRow } from "@/src/lib/components/controls/list-rows";
import { FieldMessage } from "@/src/lib/components/feedback/field-message";
import { useAnnouncement } from "@/src/lib/components/hooks/use-announcement";
import { RowGroup } from "@/src/lib/components/layout/card";
import { GroupedList } from "@/src/lib/components/layout/grouped-list";
import { MorphemeWord } from "@/src/lib/components/morphemes/morpheme-word";
import { PART_OF_SPEECH_LABELS } from "@/src/lib/esperanto/part-of-speech";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import type { PreviewContent, PreviewEntry, PreviewRow } from "./preview-content";

function EntrySummary({ entry }: { entry: PreviewEntry }): ReactNode {
  return (
    <View style={styles.texts}>
      <View style={styles.headwordLine}>
        <MorphemeWord morphemes={entry.morphemes} />
        <SecondaryText variant="partOfSpeech">
          {PART_OF_SPEECH_LABELS[entry.pos].abbreviation}
        </SecondaryText>
      </View>
      <SecondaryText>{entry.en.join("; ")}</SecondaryText>
      {entry.note !== null && <SecondaryText numberOfLines={3}>Note: {entry.note}</SecondaryText>}
    </View>
  );
}

function renderRow(row: PreviewRow): ReactNode {
  switch (row.kind) {
    case "count":
      return (
        <InfoRow
          label={row.label}
          value={row.count.toLocaleString("en-US")}
          description={row.description}
        />
      );
    case "entry":
      return (
        <View accessible style={styles.row}>
          <View style={styles.columns}>
            <EntrySummary entry={row.entry} />
            {row.lineLabel !== undefined && <Badge tone="neutral" label={row.lineLabel} />}
          </View>
          {row.remark !== undefined && (
            <AppText variant="secondary" color="favorite">
              {row.remark}
            </AppText>
          )}
        </View>
      );
    case "rejected":
      return (
        <View accessible style={styles.row}>
          <View style={styles.columns}>
            <AppText numberOfLines={2} style={styles.texts}>
              {row.text}
            </AppText>
            <Badge tone="neutral" label={row.lineLabel} />
          </View>
          <AppText variant="secondary" color="error">
            {row.reason}
          </AppText>
        </View>
      );
  }
}

function getRowKey({ key }: PreviewRow): string {
  return key;
}

interface PreviewListProps {
  fileName: string;
  content: PreviewContent;
}

export function PreviewList({ fileName, content }: PreviewListProps): ReactNode {
  useAnnouncement(content.summary);
  return (
    <GroupedList
      sections={content.sections}
      getItemKey={getRowKey}
      renderItem={renderRow}
      scrollResetKey={content}
      header={
        // Lets a hardware keyboard scroll the list, whose rows are not controls.
        <View tabIndex={0}>
          <RowGroup>
            <InfoRow icon="file" label={fileName} description={content.summary} />
          </RowGroup>
          {content.notices.map((notice) => (
            <FieldMessage key={notice} severity="warning" text={notice} />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingHorizontal: PAGE_MARGIN, paddingVertical: 10 },
  columns: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  texts: { flex: 1, gap: 3 },
  headwordLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
});
