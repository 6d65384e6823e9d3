import type { ReactNode } from "react";
import { ChipList } from "@/src/lib/components/controls/chip-list";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { selectSearchMode } from "@/src/lib/stores/search-store";

export function SearchChips({ queries }: { queries: readonly string[] }): ReactNode {
  const { openScreen } = useScreenNavigation();

  function openSearch(query: string): void {
    // `queries` mixes both languages, so a one-way mode would miss some.
    selectSearchMode("merged");
    openScreen({ pathname: "/search", params: { q: query } });
  }

  return <ChipList labels={queries} onPress={openSearch} />;
}
