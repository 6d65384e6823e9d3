import debounce from "lodash/debounce";
import { create } from "zustand";
import { EMPTY_FIELD_INPUT, type FieldInput } from "@/src/lib/esperanto/field-input";
import type { SearchMode } from "@/src/lib/search/search-query";
import { useSettings } from "./settings-store";

export const SEARCH_DEBOUNCE_MS = 120;

interface SearchState {
  /** What the field shows. Changes on every keystroke. */
  input: FieldInput;
  /** What the results show. */
  debouncedInput: FieldInput;
  /** Null until the user picks a mode; the default mode applies until then. */
  selectedMode: SearchMode | null;
}

export const useSearchStore = create<SearchState>(() => ({
  input: EMPTY_FIELD_INPUT,
  debouncedInput: EMPTY_FIELD_INPUT,
  selectedMode: null,
}));

const scheduleSearch = debounce(() => {
  useSearchStore.setState(({ input }) => ({ debouncedInput: input }));
}, SEARCH_DEBOUNCE_MS);

/** Shows `input` in the field at once, and searches for it after the debounce. */
export function editSearchInput(input: FieldInput): void {
  useSearchStore.setState({ input });
  scheduleSearch();
}

/** Shows `input` in the field and searches for it at once. */
export function submitSearchInput(input: FieldInput): void {
  scheduleSearch.cancel();
  useSearchStore.setState({ input, debouncedInput: input });
}

export function selectSearchMode(selectedMode: SearchMode | null): void {
  useSearchStore.setState({ selectedMode });
}

export function useSearchMode(): SearchMode {
  const defaultMode = useSettings((settings) => settings.defaultMode);
  return useSearchStore((state) => state.selectedMode) ?? defaultMode;
}
