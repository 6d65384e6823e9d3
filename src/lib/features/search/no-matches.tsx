import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { Badge } from "@/src/lib/components/badge";
import { Button } from "@/src/lib/components/controls/button";
import { ChipList } from "@/src/lib/components/controls/chip-list";
import { EntryRow } from "@/src/lib/components/entries/entry-row";
import { AddCustomEntryButton } from "@/src/lib/components/entries/add-custom-entry-button";
import { useAnnouncement } from "@/src/lib/components/hooks/use-announcement";
import { useOpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { RowGroup } from "@/src/lib/components/layout/card";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { cleanText, hasSeveralWords } from "@/src/lib/esperanto/normalization";
import type { SearchRequest } from "@/src/lib/search/search-query";
import { showReaderText } from "@/src/lib/stores/reader-store";
import { AnalysisCard } from "./analysis-card";
import type { CompletedSearch } from "./result-list";
import { useSearchText } from "./use-search-text";

function isSentence({ mode, fieldText }: SearchRequest): boolean {
  return mode !== "en_eo" && hasSeveralWords(fieldText);
}

function getAdvice({ request, response }: CompletedSearch): string {
  if (response.analysis) return "It isn’t in the dictionary, but its parts are.";
  if (isSentence(request)) return "For a sentence, the Reader explains each word.";
  if (request.mode !== "merged") {
    return "Check the spelling, or switch to Merged to search both languages.";
  }
  return "Check the spelling, or try a shorter word.";
}

export function NoMatches(search: CompletedSearch): ReactNode {
  const { fieldText, mode } = search.request;
  const { analysis, suggestions } = search.response;
  const { openScreen } = useScreenNavigation();
  const openEntry = useOpenEntry(fieldText);
  const searchText = useSearchText();
  useAnnouncement("No matches");

  const newText = analysis?.lemma ?? cleanText(fieldText);
  const editorParams = mode === "en_eo" ? { gloss: newText } : { headword: newText };

  function openReader(): void {
    showReaderText(fieldText);
    openScreen("/reader");
  }

  return (
    <PageScrollView>
      <View style={[styles.header, analysis && styles.headerAboveCard]}>
        <AppText role="heading" variant="barTitle">
          No matches
        </AppText>
        <SecondaryText>{getAdvice(search)}</SecondaryText>
      </View>
      {analysis && <AnalysisCard analysis={analysis} />}
      {suggestions.length > 0 && (
        <>
          <SectionHeading title="Did you mean" />
          <ChipList labels={suggestions} onPress={searchText} />
        </>
      )}
      {analysis && analysis.closestEntries.length > 0 && (
        <>
          <SectionHeading title="Closest entries" />
          <RowGroup>
            {analysis.closestEntries.map((entry) => (
              <EntryRow
                key={entry.entryRef}
                entry={entry}
                onOpen={openEntry}
                trailing={<Badge label="EO" />}
              />
            ))}
          </RowGroup>
        </>
      )}
      <View style={styles.actions}>
        {isSentence(search.request) && (
          <Button icon="reader" label="Read word by word" onPress={openReader} />
        )}
        <AddCustomEntryButton
          text={newText}
          onPress={() => openScreen({ pathname: "/editor", params: editorParams })}
        />
      </View>
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 4 },
  headerAboveCard: { paddingBottom: 12 },
  actions: { gap: 8, marginTop: 20 },
});
