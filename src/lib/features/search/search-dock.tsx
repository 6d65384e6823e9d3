import { useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SearchField } from "@/src/lib/components/controls/search-field";
import { SegmentedControl } from "@/src/lib/components/controls/segmented-control";
import { applyFieldEdit } from "@/src/lib/esperanto/field-input";
import { SEARCH_MODE_LABELS, SEARCH_MODES, type SearchMode } from "@/src/lib/search/search-query";
import {
  editSearchInput,
  selectSearchMode,
  useSearchMode,
  useSearchStore,
} from "@/src/lib/stores/search-store";
import { useTextConverter } from "@/src/lib/stores/use-text-converter";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { useSearchText } from "./use-search-text";

const PLACEHOLDERS: Record<SearchMode, string> = {
  merged: "Esperanto or English",
  eo_en: "Esperanto word",
  en_eo: "English word",
};

/** The only component that a keystroke re-renders. */
function QueryField({ mode }: { mode: SearchMode }): ReactNode {
  const fieldText = useSearchStore((state) => state.input.fieldText);
  const convertText = useTextConverter(mode);
  return (
    <SearchField
      label="Search the dictionary"
      placeholder={PLACEHOLDERS[mode]}
      text={fieldText}
      onChangeText={(text) =>
        editSearchInput(applyFieldEdit(useSearchStore.getState().input, text, convertText))
      }
    />
  );
}

export function SearchDock(): ReactNode {
  const mode = useSearchMode();
  const searchText = useSearchText();
  // `searchText` changes with the mode and the conversion setting, which both affect the field.
  useLayoutEffect(() => searchText(useSearchStore.getState().input.typedText), [searchText]);

  return (
    <View style={styles.dock}>
      <QueryField mode={mode} />
      <SegmentedControl
        label="Search mode"
        values={SEARCH_MODES}
        getValueLabel={(value) => SEARCH_MODE_LABELS[value]}
        selectedValue={mode}
        onSelect={selectSearchMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { gap: 4, paddingHorizontal: PAGE_MARGIN, paddingTop: 8, paddingBottom: 4 },
});
