import type { ReactNode } from "react";
import { NotFoundView } from "@/src/lib/components/feedback/not-found-view";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";

export function NotFoundScreen(): ReactNode {
  return (
    <StackScreen>
      <NotFoundView title="Page not found" />
    </StackScreen>
  );
}
