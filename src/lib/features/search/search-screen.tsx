import isEqual from "lodash/isEqual";
import { useState, type ReactNode } from "react";
import { IconButton } from "@/src/lib/components/controls/icon-button";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { TabScreen } from "@/src/lib/components/layout/tab-screen";
import { MorphemeWord } from "@/src/lib/components/morphemes/morpheme-word";
import type { MorphemePart } from "@/src/lib/esperanto/morpheme";
import { searchEntries } from "@/src/lib/search/search-entries";
import type { SearchRequest } from "@/src/lib/search/search-query";
import { FIRST_PAGE_RESULT_COUNT, MAX_RESULT_COUNT } from "@/src/lib/search/search-result";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";
import { useSearchMode, useSearchStore } from "@/src/lib/stores/search-store";
import { useSettings } from "@/src/lib/stores/settings-store";
import { WORD_SIZES } from "@/src/lib/theme/typography";
import { NoMatches } from "./no-matches";
import { ResultList } from "./result-list";
import { SearchDock } from "./search-dock";
import { SearchHome } from "./search-home";

const APP_NAME_MORPHEMES: readonly MorphemePart[] = [
  { text: "Vort", kind: "root" },
  { text: "er", kind: "suffix" },
  { text: "o", kind: "ending" },
];

function SearchContent(): ReactNode {
  const input = useSearchStore((state) => state.debouncedInput);
  const mode = useSearchMode();
  const conversion = useSettings((settings) => settings.conversion);
  const request = { ...input, mode, conversion };
  const [scrolledRequest, setScrolledRequest] = useState<SearchRequest | null>(null);
  const resultLimit = isEqual(request, scrolledRequest)
    ? MAX_RESULT_COUNT
    : FIRST_PAGE_RESULT_COUNT;
  // Replies are stored by key, so a late reply never replaces a newer one.
  const query = useDatabaseQuery({
    key: ["search", request, resultLimit],
    dependsOn: ["customEntries"],
    keepsPreviousData: true,
    load: async (repositories) => ({
      request,
      response: await searchEntries(repositories, request, resultLimit),
    }),
  });
  return (
    <QueryView query={query}>
      {(search) => {
        if (search.request.fieldText.trim() === "") return <SearchHome />;
        return search.response.results.length > 0 ? (
          <ResultList {...search} onScrollStart={setScrolledRequest} />
        ) : (
          <NoMatches {...search} />
        );
      }}
    </QueryView>
  );
}

export function SearchScreen(): ReactNode {
  const { openScreen } = useScreenNavigation();
  return (
    <TabScreen
      avoidsKeyboard
      title={
        <MorphemeWord
          role="heading"
          morphemes={APP_NAME_MORPHEMES}
          fontSize={WORD_SIZES.title}
          maxFontSizeMultiplier={1}
        />
      }
      actions={
        <>
          <IconButton icon="reader" label="Reader" onPress={() => openScreen("/reader")} />
          <IconButton icon="help" label="Guide" onPress={() => openScreen("/guide")} />
        </>
      }
      footer={<SearchDock />}
    >
      <SearchContent />
    </TabScreen>
  );
}
