import type { ReactNode } from "react";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { NotFoundView } from "./not-found-view";

export function NotFoundScreen(): ReactNode {
  return (
    <StackScreen>
      <NotFoundView title="Page not found" />
    </StackScreen>
  );
}
