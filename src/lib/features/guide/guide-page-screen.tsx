import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { NotFoundScreen } from "@/src/lib/components/feedback/not-found-screen";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { BLOCK_GAP, MarkdownView } from "@/src/lib/components/markdown/markdown-view";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";
import { loadExamples } from "./examples";
import { listExampleWords } from "./figures/example-words";
import { FigureView } from "./figures/figure-view";
import type { GuidePage } from "./guide-page";
import { findGuidePage } from "./guide-sections";

function GuidePageView({ page: { title, blocks } }: { page: GuidePage }): ReactNode {
  const words = blocks.filter((block) => typeof block !== "string").flatMap(listExampleWords);
  const query = useDatabaseQuery({
    key: ["guideExamples", words],
    dependsOn: [],
    load: ({ dictionaryRepo }) => loadExamples(dictionaryRepo, words),
  });
  return (
    <StackScreen title={title}>
      <QueryView query={query}>
        {(getExample) => (
          <PageScrollView contentContainerStyle={styles.content}>
            {blocks.map((block, index) =>
              typeof block === "string" ? (
                <MarkdownView key={index} markdown={block} />
              ) : (
                <FigureView key={index} figure={block} getExample={getExample} />
              ),
            )}
          </PageScrollView>
        )}
      </QueryView>
    </StackScreen>
  );
}

export function GuidePageScreen({ pageId }: { pageId: string }): ReactNode {
  const page = findGuidePage(pageId);
  return page ? <GuidePageView page={page} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  content: { gap: BLOCK_GAP },
});
