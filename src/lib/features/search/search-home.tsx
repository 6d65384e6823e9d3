import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import uniqBy from "lodash/uniqBy";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { ChipList } from "@/src/lib/components/controls/chip-list";
import { Touchable } from "@/src/lib/components/controls/touchable";
import { EntryRow } from "@/src/lib/components/entries/entry-row";
import { WordCard } from "@/src/lib/components/entries/word-card";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { useCurrentTime } from "@/src/lib/components/hooks/use-current-time";
import { useOpenEntry, type OpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { RowGroup } from "@/src/lib/components/layout/card";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import type { Entry } from "@/src/lib/database/entry";
import { attachEntries, type Repositories } from "@/src/lib/database/repositories";
import { explainMorphemes, summarizeMeanings } from "@/src/lib/search/morpheme-meanings";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";
import { RADII } from "@/src/lib/theme/layout";
import { useSearchText } from "./use-search-text";

const RECENT_ENTRY_COUNT = 10;
const EXAMPLE_QUERIES = ["cxefo", "malsanulejo", "rainbow"];
/** Local midnight, so that a calendar date has the same word in every time zone. */
const DAY_ZERO = new Date(1970, 0, 1);

interface WordOfTheDay {
  entry: Entry;
  meaningSummary: string;
}

interface SearchHomeData {
  wordOfTheDay: WordOfTheDay | null;
  recentEntries: Entry[];
}

async function loadSearchHome(
  repositories: Repositories,
  dayNumber: number,
): Promise<SearchHomeData> {
  const { dictionaryRepo, userDataRepo } = repositories;
  const entry = await dictionaryRepo.getWordOfTheDay(dayNumber);
  const parts = await explainMorphemes(dictionaryRepo, entry?.morphemes ?? []);
  const items = await attachEntries(
    repositories,
    uniqBy(await userDataRepo.listHistory(), "entryRef"),
  );
  return {
    wordOfTheDay: entry && { entry, meaningSummary: summarizeMeanings(parts) },
    recentEntries: items.slice(0, RECENT_ENTRY_COUNT).map((item) => item.entry),
  };
}

function WordOfTheDayCard({
  entry,
  meaningSummary,
  onOpen,
}: WordOfTheDay & { onOpen: OpenEntry }): ReactNode {
  const meaning = entry.en[0] ?? "";
  return (
    <Touchable
      aria-label={`Word of the day: ${entry.eo}, ${meaning}, ${meaningSummary}`}
      onPress={() => onOpen(entry.entryRef)}
      style={styles.card}
    >
      <WordCard
        isInsideControl
        title="Word of the day"
        morphemes={entry.morphemes}
        meaning={meaning}
        detail={meaningSummary}
      />
    </Touchable>
  );
}

/** What Search shows while the field is empty. */
export function SearchHome(): ReactNode {
  const openEntry = useOpenEntry();
  const searchText = useSearchText();
  const dayNumber = differenceInCalendarDays(useCurrentTime(), DAY_ZERO);
  const query = useDatabaseQuery({
    key: ["searchHome", dayNumber],
    dependsOn: ["history", "customEntries"],
    load: (repositories) => loadSearchHome(repositories, dayNumber),
  });
  return (
    <QueryView query={query}>
      {({ wordOfTheDay, recentEntries }) => (
        <PageScrollView>
          {wordOfTheDay && <WordOfTheDayCard {...wordOfTheDay} onOpen={openEntry} />}
          {recentEntries.length > 0 ? (
            <>
              <SectionHeading title="Recent" />
              <RowGroup>
                {recentEntries.map((entry) => (
                  <EntryRow key={entry.entryRef} entry={entry} onOpen={openEntry} />
                ))}
              </RowGroup>
            </>
          ) : (
            <>
              <SectionHeading title="Try a search" />
              <ChipList labels={EXAMPLE_QUERIES} onPress={searchText} />
              <SecondaryText style={styles.hint}>
                Type a word in either language, in any form. No Esperanto keyboard? Type cx or ch
                for ĉ.
              </SecondaryText>
            </>
          )}
        </PageScrollView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  hint: { paddingTop: 16, paddingHorizontal: 4 },
});
