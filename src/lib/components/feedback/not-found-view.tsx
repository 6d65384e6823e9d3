import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/src/lib/components/controls/button";
import { StatusView } from "./status-view";

export function NotFoundView({ title }: { title: string }): ReactNode {
  return (
    <StatusView
      icon="notFound"
      title={title}
      message="It may have been deleted, or the link may be wrong."
    >
      <Button label="Go to Search" onPress={() => router.dismissTo("/")} />
    </StatusView>
  );
}
