import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText, StrongText } from "@/src/lib/components/app-text";
import { Badge } from "@/src/lib/components/badge";
import { QueryView } from "@/src/lib/components/feedback/query-view";
import { Card } from "@/src/lib/components/layout/card";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { HeadlineWord } from "@/src/lib/components/morphemes/morpheme-word";
import type { Entry, EntryRef } from "@/src/lib/database/entry";
import { getEntry } from "@/src/lib/database/repositories";
import type { Transitivity } from "@/src/lib/esperanto/conjugation";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";
import { ParticipleTable } from "./participle-table";
import { VerbFormTable } from "./verb-form-table";

/** Enough to identify the verb. Word Detail lists every sense. */
const SHOWN_SENSE_COUNT = 3;

const TRANSITIVITY_LABELS: Record<Transitivity, string> = {
  transitive: "takes an object",
  intransitive: "takes no object",
  both: "with or without an object",
};

const EXPLANATIONS = [
  ["Present, past and future", "are the same for every person: mi legas, ili legas."],
  ["The conditional", "says what would happen: mi legus, “I would read”."],
  ["The volitive", "is a command or wish: legu! “read!”, ni legu, “let’s read”."],
  [
    "Active participles",
    "describe the one who acts: leganta, “reading”; leginto, “one who has read”; legonte, “when about to read”.",
  ],
  [
    "Passive participles",
    "describe what the action is done to: legata, “being read”; legita, “already read”; legota, “about to be read”.",
  ],
];

function VerbTables({ verb }: { verb: Entry }): ReactNode {
  return (
    <PageScrollView>
      <View style={styles.header}>
        <HeadlineWord role="heading" morphemes={verb.morphemes} />
        <View style={styles.facts}>
          <AppText color="secondaryText" style={styles.senses}>
            {verb.en.slice(0, SHOWN_SENSE_COUNT).join(", ")}
          </AppText>
          {verb.transitivity && <Badge label={TRANSITIVITY_LABELS[verb.transitivity]} />}
        </View>
      </View>
      <VerbFormTable verb={verb} />
      <SectionHeading title="Active participles" />
      <ParticipleTable verb={verb} voice="active" />
      <SectionHeading title="Passive participles" />
      {verb.transitivity === "intransitive" && (
        <SecondaryText style={styles.note}>
          This verb takes no direct object, so its passive forms aren’t normally used.
        </SecondaryText>
      )}
      <ParticipleTable verb={verb} voice="passive" />
      <SectionHeading title="What the forms mean" />
      <Card style={styles.explanations}>
        {EXPLANATIONS.map(([subject, explanation]) => (
          <SecondaryText key={subject}>
            <StrongText>{subject}</StrongText> {explanation}
          </SecondaryText>
        ))}
      </Card>
    </PageScrollView>
  );
}

export function ConjugationScreen({ entryRef }: { entryRef: EntryRef }): ReactNode {
  const query = useDatabaseQuery({
    key: ["verb", entryRef],
    dependsOn: ["customEntries"],
    async load(repositories) {
      const entry = await getEntry(repositories, entryRef);
      return entry?.isVerb ? entry : null;
    },
  });
  return (
    <StackScreen title="Conjugation">
      <QueryView query={query} notFoundTitle="Verb not found">
        {(verb) => <VerbTables verb={verb} />}
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: 4, paddingBottom: 16 },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12, rowGap: 4 },
  senses: { flexShrink: 1 },
  note: { paddingHorizontal: 4, paddingBottom: 8 },
  explanations: { gap: 8 },
});
