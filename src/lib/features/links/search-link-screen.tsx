import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { LoadingView } from "@/src/lib/components/feedback/loading-view";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { useSearchText } from "@/src/lib/features/search/use-search-text";

/** Handles `vortero://search?q=…`: puts `query` into Search and goes there. */
export function SearchLinkScreen({ query }: { query: string }): ReactNode {
  const searchText = useSearchText();
  useEffect(() => {
    searchText(query);
    router.dismissTo("/");
  }, [query, searchText]);
  return (
    <StackScreen>
      <LoadingView />
    </StackScreen>
  );
}
