import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ConjugationScreen } from "@/src/lib/features/conjugation/conjugation-screen";

export default function ConjugationRoute(): ReactNode {
  const { entryRef } = useLocalSearchParams<{ entryRef: string }>();
  return <ConjugationScreen entryRef={entryRef} />;
}
