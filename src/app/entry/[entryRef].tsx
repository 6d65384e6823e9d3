import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { WordDetailScreen } from "@/src/lib/features/word-detail/word-detail-screen";

export default function WordDetailRoute(): ReactNode {
  const { entryRef } = useLocalSearchParams<{ entryRef: string }>();
  return <WordDetailScreen entryRef={entryRef} />;
}
