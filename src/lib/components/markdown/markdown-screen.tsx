import type { ReactNode } from "react";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { MarkdownView } from "./markdown-view";

interface MarkdownScreenProps {
  title: string;
  markdown: string;
}

export function MarkdownScreen({ title, markdown }: MarkdownScreenProps): ReactNode {
  return (
    <StackScreen title={title}>
      <PageScrollView>
        <MarkdownView markdown={markdown} />
      </PageScrollView>
    </StackScreen>
  );
}
