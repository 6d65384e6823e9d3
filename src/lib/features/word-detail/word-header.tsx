import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SecondaryText, StrongText } from "@/src/lib/components/app-text";
import { Badge } from "@/src/lib/components/badge";
import { HeadlineWord } from "@/src/lib/components/morphemes/morpheme-word";
import type { Entry } from "@/src/lib/database/entry";
import { PART_OF_SPEECH_LABELS } from "@/src/lib/esperanto/part-of-speech";
import { getPronunciation, type Pronunciation } from "@/src/lib/esperanto/pronunciation";
import { isAffixHeadword } from "@/src/lib/esperanto/tokenizer";

function Syllables({ words }: Pick<Pronunciation, "words">): ReactNode {
  const label = words
    .flat()
    .map(({ text, isStressed }) => (isStressed ? `stressed ${text}` : text))
    .join(", ");
  return (
    <SecondaryText role="group" aria-label={`Syllables: ${label}`} style={styles.fact}>
      {words.map((syllables, wordIndex) => (
        <Fragment key={wordIndex}>
          {wordIndex > 0 && " "}
          {syllables.map(({ text, isStressed }, index) => (
            <Fragment key={index}>
              {index > 0 && "·"}
              {isStressed ? <StrongText>{text}</StrongText> : text}
            </Fragment>
          ))}
        </Fragment>
      ))}
    </SecondaryText>
  );
}

export function WordHeader({ entry }: { entry: Entry }): ReactNode {
  const pronunciation = getPronunciation(entry.eo);
  return (
    <View style={styles.header}>
      <HeadlineWord role="heading" morphemes={entry.morphemes} />
      <View style={styles.facts}>
        <SecondaryText variant="partOfSpeech">
          {isAffixHeadword(entry.eo) ? "affix" : PART_OF_SPEECH_LABELS[entry.pos].name}
        </SecondaryText>
        {pronunciation && <Syllables words={pronunciation.words} />}
        {pronunciation && (
          <SecondaryText aria-hidden style={styles.fact}>
            /{pronunciation.ipa}/
          </SecondaryText>
        )}
        {entry.isCustom ? <Badge label="custom" /> : entry.isCommon && <Badge label="common" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: 4, paddingBottom: 16 },
  fact: { maxWidth: "100%" },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12, rowGap: 4 },
});
