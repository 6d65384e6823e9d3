import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { LoadingView } from "@/src/lib/components/feedback/loading-view";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { hasSeveralWords } from "@/src/lib/esperanto/normalization";
import { useSearchText } from "@/src/lib/features/search/use-search-text";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { showReaderText } from "@/src/lib/stores/reader-store";

/** Sends text that another app shared to Search if it is one word, and otherwise to the Reader. */
export function SharedTextScreen(): ReactNode {
  const { sharing } = useAdapters();
  const searchText = useSearchText();
  useEffect(() => {
    const text = sharing.takeIncomingText().trim();
    if (hasSeveralWords(text)) {
      showReaderText(text);
      router.dismissTo("/reader");
    } else {
      searchText(text);
      router.dismissTo("/");
    }
  }, [sharing, searchText]);
  return (
    <StackScreen>
      <LoadingView />
    </StackScreen>
  );
}
