import { memo, useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { formatCount } from "@/src/lib/components/format-count";
import { useAnnouncement } from "@/src/lib/components/hooks/use-announcement";
import { useOpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { RowGroup } from "@/src/lib/components/layout/card";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import type { SearchResponse } from "@/src/lib/search/search-entries";
import { parseQuery, type SearchRequest } from "@/src/lib/search/search-query";
import { FIRST_PAGE_RESULT_COUNT, MAX_RESULT_COUNT } from "@/src/lib/search/search-result";
import { AnalysisCard } from "./analysis-card";
import { ResultRow } from "./result-row";
import { useIncrementalRows } from "./use-incremental-rows";

export interface CompletedSearch {
  request: SearchRequest;
  response: SearchResponse;
}

interface ResultListProps extends CompletedSearch {
  /** Asks for the results of `request` after the first page. */
  onScrollStart: (request: SearchRequest) => void;
}

function describeResultCount(resultCount: number): string {
  return resultCount < FIRST_PAGE_RESULT_COUNT
    ? formatCount(resultCount, "result")
    : `${FIRST_PAGE_RESULT_COUNT} or more results`;
}

export const ResultList = memo(function ResultList({
  request,
  response: { results, analysis },
  onScrollStart,
}: ResultListProps): ReactNode {
  const openEntry = useOpenEntry(request.fieldText);
  const { rowCount, hasScrolled, scrollProps } = useIncrementalRows(
    `${request.mode} ${request.fieldText}`,
  );
  const shownResults = results.slice(0, rowCount);
  const englishReading = parseQuery(request).readings.find(({ language }) => language === "en");
  const englishQuery = englishReading?.spelling ?? "";
  useAnnouncement(describeResultCount(results.length), request.fieldText);
  useEffect(() => {
    if (hasScrolled) onScrollStart(request);
  }, [hasScrolled, onScrollStart, request]);

  return (
    <PageScrollView {...scrollProps}>
      {analysis && <AnalysisCard analysis={analysis} />}
      {analysis && <SectionHeading title="Found inside" />}
      <RowGroup>
        {shownResults.map((result, index) => (
          // With the index as its key, the next search updates a row instead of mounting one.
          <ResultRow key={index} result={result} englishQuery={englishQuery} onOpen={openEntry} />
        ))}
      </RowGroup>
      {shownResults.length === MAX_RESULT_COUNT && (
        <SecondaryText isCentered style={styles.limitNotice}>
          Showing the first {MAX_RESULT_COUNT} matches. Keep typing to narrow them down.
        </SecondaryText>
      )}
    </PageScrollView>
  );
});

const styles = StyleSheet.create({
  limitNotice: { paddingTop: 16 },
});
