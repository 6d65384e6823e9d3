import { Fragment, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { RadioRow } from "@/src/lib/components/controls/list-rows";
import { SearchField } from "@/src/lib/components/controls/search-field";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { MorphemeWord } from "@/src/lib/components/morphemes/morpheme-word";
import { applyFieldEdit, EMPTY_FIELD_INPUT } from "@/src/lib/esperanto/field-input";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { listRecentRootIds } from "@/src/lib/stores/recent-roots";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";
import { useSettings } from "@/src/lib/stores/settings-store";
import { useTextConverter } from "@/src/lib/stores/use-text-converter";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { proposeRoots, searchRoots } from "./root-choices";

interface RootPickerProps {
  headword: string;
  selectedRootId: number | null;
  onSelect: (rootId: number | null) => void;
}

export function RootPicker({ headword, selectedRootId, onSelect }: RootPickerProps): ReactNode {
  const { storage } = useAdapters();
  const conversion = useSettings((settings) => settings.conversion);
  const convertText = useTextConverter("merged");
  const [input, setInput] = useState(EMPTY_FIELD_INPUT);
  const isSearching = input.fieldText.trim() !== "";
  const query = useDatabaseQuery({
    key: ["rootChoices", input, conversion, headword, selectedRootId],
    dependsOn: [],
    keepsPreviousData: true,
    async load(repositories) {
      const sections = isSearching
        ? await searchRoots(repositories, { ...input, mode: "merged", conversion })
        : await proposeRoots(repositories, {
            headword,
            selectedRootId,
            recentRootIds: await listRecentRootIds(storage),
          });
      return sections.filter(({ roots }) => roots.length > 0);
    },
  });

  return (
    <>
      <View style={styles.field}>
        <SearchField
          label="Search roots"
          placeholder="Root or English meaning"
          text={input.fieldText}
          onChangeText={(text) => setInput(applyFieldEdit(input, text, convertText))}
        />
      </View>
      <QueryView query={query}>
        {(sections) => (
          <View role="radiogroup" aria-label="Root family">
            {!isSearching && (
              <RadioRow
                label="None"
                isChecked={selectedRootId === null}
                onPress={() => onSelect(null)}
              />
            )}
            {sections.map(({ title, roots }) => (
              <Fragment key={title}>
                <View style={styles.heading}>
                  <SectionHeading title={title} isFirst />
                </View>
                {roots.map(({ id, text, meaning }) => (
                  <RadioRow
                    key={id}
                    label={`${text}-`}
                    labelView={
                      <MorphemeWord role="none" morphemes={[{ text: `${text}-`, kind: "root" }]} />
                    }
                    description={meaning}
                    isChecked={id === selectedRootId}
                    onPress={() => onSelect(id)}
                  />
                ))}
              </Fragment>
            ))}
            {sections.length === 0 && (
              <SecondaryText style={styles.hint}>
                {isSearching
                  ? "No root matches. Try a shorter spelling or an English word."
                  : "Search for a root, such as san or “healthy”, to add your word to its family."}
              </SecondaryText>
            )}
          </View>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 4 },
  heading: { paddingHorizontal: PAGE_MARGIN - 4, paddingTop: 8 },
  hint: { padding: PAGE_MARGIN },
});
