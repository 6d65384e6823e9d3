import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/layout/card";

/** Usage hints in parentheses are grey, unless they are the whole sense. */
function Sense({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="large" selectable style={styles.sense}>
      {text.split(/(\([^)]*\))/).map((part, index) =>
        part.startsWith("(") && part !== text ? (
          <AppText key={index} variant="large" color="secondaryText">
            {part}
          </AppText>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

export function SenseList({ senses }: { senses: readonly string[] }): ReactNode {
  return (
    <Card style={styles.list}>
      {senses.map((sense, index) => (
        <View key={index} accessible style={styles.row}>
          <SecondaryText style={styles.number}>{index + 1}</SecondaryText>
          <Sense text={sense} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  row: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  number: { minWidth: 18, fontVariant: ["tabular-nums"] },
  sense: { flex: 1 },
});
