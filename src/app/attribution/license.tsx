import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LicenseScreen } from "@/src/lib/features/attribution/license-screen";

export default function LicenseRoute(): ReactNode {
  const { packageName } = useLocalSearchParams<{ packageName: string }>();
  return <LicenseScreen packageName={packageName} />;
}
