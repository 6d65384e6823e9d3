import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SearchLinkScreen } from "@/src/lib/features/links/search-link-screen";

export default function SearchLinkRoute(): ReactNode {
  const { q: query = "" } = useLocalSearchParams();
  return <SearchLinkScreen query={String(query)} />;
}
