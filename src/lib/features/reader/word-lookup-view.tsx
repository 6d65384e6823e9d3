import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText, StrongText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/controls/button";
import { AddCustomEntryButton } from "@/src/lib/components/entries/add-custom-entry-button";
import { EntryRow, type EntryRowProps } from "@/src/lib/components/entries/entry-row";
import { FavoriteButton } from "@/src/lib/components/entries/favorite-button";
import { MeaningSummary } from "@/src/lib/components/entries/meaning-summary";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import type { OpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { HeadlineWord } from "@/src/lib/components/morphemes/morpheme-word";
import { inflectMorphemes } from "@/src/lib/esperanto/inflection";
import type { MorphemePart } from "@/src/lib/esperanto/morpheme";
import { PART_OF_SPEECH_LABELS } from "@/src/lib/esperanto/part-of-speech";
import { summarizeMeanings } from "@/src/lib/search/morpheme-meanings";
import type { WordLookup } from "@/src/lib/search/search-entries";
import { describeInflection } from "@/src/lib/search/search-result";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { WORD_SIZES } from "@/src/lib/theme/typography";
import { lookUpToken } from "./reader-lookup";
import type { TextToken } from "./text-blocks";

interface WordSummaryProps {
  morphemes: readonly MorphemePart[];
  grammar: ReactNode;
  /** Beside the word. */
  action?: ReactNode;
  button: ReactNode;
  children: ReactNode;
}

function WordSummary({
  morphemes,
  grammar,
  action,
  button,
  children,
}: WordSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <View style={styles.titleLine}>
        <View style={styles.word}>
          <HeadlineWord role="heading" morphemes={morphemes} fontSize={WORD_SIZES.card} />
        </View>
        {action}
      </View>
      <SecondaryText>{grammar}</SecondaryText>
      {children}
      <View style={styles.button}>{button}</View>
    </View>
  );
}

function RelatedEntries({
  title,
  rows,
}: {
  title: string;
  rows: readonly EntryRowProps[];
}): ReactNode {
  if (rows.length === 0) return null;
  return (
    <>
      <View style={styles.heading}>
        <SectionHeading title={title} />
      </View>
      {rows.map((row) => (
        <EntryRow key={row.entry.entryRef} {...row} />
      ))}
    </>
  );
}

interface WordLookupViewProps {
  token: TextToken;
  onOpenEntry: OpenEntry;
  onAddEntry: (headword: string) => void;
}

function LookupContent({
  token,
  results,
  analysis,
  onOpenEntry,
  onAddEntry,
}: WordLookupViewProps & WordLookup): ReactNode {
  const [bestResult, ...otherResults] = results;
  if (bestResult) {
    const { entry, inflection } = bestResult;
    const morphemes = inflection
      ? inflectMorphemes(entry.morphemes, inflection.rule)
      : entry.morphemes;
    const grammar = inflection ? (
      <>
        {inflection.rule.description} of <StrongText>{entry.eo}</StrongText>
      </>
    ) : (
      PART_OF_SPEECH_LABELS[entry.pos].name
    );
    const otherRows = otherResults.map((result) => ({
      entry: result.entry,
      reason: describeInflection(result),
      onOpen: onOpenEntry,
    }));
    return (
      <>
        <WordSummary
          morphemes={morphemes}
          grammar={grammar}
          action={<FavoriteButton entry={entry} />}
          button={
            <Button
              variant="tonal"
              label="Open entry"
              onPress={() => onOpenEntry(entry.entryRef)}
            />
          }
        >
          <AppText variant="large">{entry.en.join(", ")}</AppText>
          <MeaningSummary morphemes={morphemes} />
        </WordSummary>
        <RelatedEntries title="Other readings" rows={otherRows} />
      </>
    );
  }

  const headword = analysis?.lemma ?? token.text.replace(/['’]$/, "");
  const addButton = <AddCustomEntryButton text={headword} onPress={() => onAddEntry(headword)} />;
  if (!analysis) {
    return (
      <WordSummary
        morphemes={[{ text: headword, kind: "other" }]}
        grammar="Not in the dictionary"
        button={addButton}
      >
        <AppText>It may be a name, a foreign word or a typo.</AppText>
      </WordSummary>
    );
  }
  return (
    <>
      <WordSummary morphemes={analysis.parts} grammar={analysis.ending.meaning} button={addButton}>
        <AppText variant="large">{summarizeMeanings(analysis.parts)}</AppText>
        <SecondaryText>It isn’t in the dictionary, but its parts are.</SecondaryText>
      </WordSummary>
      <RelatedEntries
        title="Closest entries"
        rows={analysis.closestEntries.map((entry) => ({ entry, onOpen: onOpenEntry }))}
      />
    </>
  );
}

/** The content of the sheet that a tap on a word opens. */
export function WordLookupView(props: WordLookupViewProps): ReactNode {
  const query = useDatabaseQuery({
    key: ["wordLookup", props.token],
    dependsOn: ["customEntries"],
    load: (repositories) => lookUpToken(repositories, props.token),
  });
  return (
    <QueryView query={query}>{(lookup) => <LookupContent {...props} {...lookup} />}</QueryView>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingHorizontal: PAGE_MARGIN },
  // The right margin leaves room for the sheet's close button.
  titleLine: { flexDirection: "row", alignItems: "flex-start", marginRight: 36, marginBottom: 2 },
  word: { flex: 1 },
  button: { marginTop: 8 },
  heading: { paddingHorizontal: PAGE_MARGIN - 4 },
});
