import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RootFamilyScreen } from "@/src/lib/features/root-family/root-family-screen";

export default function RootFamilyRoute(): ReactNode {
  const { rootId } = useLocalSearchParams<{ rootId: string }>();
  return <RootFamilyScreen rootId={Number(rootId)} />;
}
