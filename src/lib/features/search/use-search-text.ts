import { useCallback } from "react";
import { createFieldInput } from "@/src/lib/esperanto/field-input";
import { MAX_QUERY_LENGTH } from "@/src/lib/search/search-query";
import { submitSearchInput, useSearchMode } from "@/src/lib/stores/search-store";
import { useTextConverter } from "@/src/lib/stores/use-text-converter";

/** Returns a function that replaces the field's text, as a paste would, and searches at once. */
export function useSearchText(): (text: string) => void {
  const convertText = useTextConverter(useSearchMode());
  return useCallback(
    (text) => submitSearchInput(createFieldInput(text.slice(0, MAX_QUERY_LENGTH), convertText)),
    [convertText],
  );
}
