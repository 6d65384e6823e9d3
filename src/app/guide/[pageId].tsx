import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GuidePageScreen } from "@/src/lib/features/guide/guide-page-screen";

export default function GuidePageRoute(): ReactNode {
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  return <GuidePageScreen pageId={pageId} />;
}
