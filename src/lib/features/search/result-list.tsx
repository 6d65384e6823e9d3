import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { formatCount } from "@/src/lib/components/format-count";
import { useAnnouncement } from "@/src/lib/components/hooks/use-announcement";
import { useOpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { GroupedList } from "@/src/lib/components/layout/grouped-list";
import type { SearchResponse } from "@/src/lib/search/search-entries";
import { MAX_RESULT_COUNT } from "@/src/lib/search/search-result";
import { parseQuery, type SearchRequest } from "@/src/lib/search/search-query";
import { ResultRow } from "./result-row";
import { AnalysisCard } from "./word-card";

export interface CompletedSearch {
  request: SearchRequest;
  response: SearchResponse;
}

export function ResultList({
  request,
  response: { results, analysis },
}: CompletedSearch): ReactNode {
  const openEntry = useOpenEntry(request.fieldText);
  const englishReading = parseQuery(request).readings.find(({ language }) => language === "en");
  useAnnouncement(formatCount(results.length, "result"));

  const limitNotice = (
    <SecondaryText isCentered style={styles.limitNotice}>
      Showing the first {MAX_RESULT_COUNT} matches. Keep typing to narrow them down.
    </SecondaryText>
  );
  return (
    <GroupedList
      sections={[{ title: analysis ? "Found inside" : undefined, items: results }]}
      getItemKey={({ entry }) => entry.entryRef}
      renderItem={(result) => (
        <ResultRow
          result={result}
          englishSpelling={englishReading?.spelling ?? ""}
          onOpen={openEntry}
        />
      )}
      header={analysis && <AnalysisCard analysis={analysis} />}
      footer={results.length === MAX_RESULT_COUNT ? limitNotice : null}
      scrollResetKey={`${request.mode} ${request.fieldText}`}
    />
  );
}

const styles = StyleSheet.create({
  limitNotice: { paddingTop: 16 },
});
