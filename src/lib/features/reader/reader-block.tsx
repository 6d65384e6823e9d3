import { memo, useMemo, type ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { useDatabaseQuery, useRepositories } from "@/src/lib/stores/repositories-context";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";
import { findUnknownTokens, tokenizeBlock } from "./reader-lookup";
import type { TextBlock, TextToken } from "./text-blocks";

/** Lets the text paint before its words are looked up. */
const MARK_DELAY_MS = 100;

export interface WordSelection {
  blockStart: number;
  tokenIndex: number;
  token: TextToken;
}

interface ReaderBlockProps {
  block: TextBlock;
  selectedTokenIndex: number | null;
  /** `tapY` is the distance of the tap from the top of the window. */
  onSelect: (selection: WordSelection, tapY: number) => void;
}

export const ReaderBlock = memo(function ReaderBlock({
  block,
  selectedTokenIndex,
  onSelect,
}: ReaderBlockProps): ReactNode {
  const palette = usePalette();
  const repositories = useRepositories();
  const tokens = useMemo(() => tokenizeBlock(repositories, block.text), [repositories, block.text]);
  const { data: unknownIndexes } = useDatabaseQuery({
    key: ["unknownTokens", block.text],
    dependsOn: ["customEntries"],
    async load() {
      await new Promise((resolve) => setTimeout(resolve, MARK_DELAY_MS));
      return findUnknownTokens(repositories, tokens);
    },
  });

  function renderWord(token: TextToken, tokenIndex: number): ReactNode {
    const isUnknown = unknownIndexes?.has(tokenIndex);
    return (
      <Text
        key={tokenIndex}
        // Screen readers reach text nested in other text only if it is a link.
        role="link"
        aria-label={isUnknown ? `${token.text}, unknown word` : undefined}
        onPress={({ nativeEvent }) =>
          onSelect({ blockStart: block.start, tokenIndex, token }, nativeEvent.pageY)
        }
        style={[
          isUnknown && styles.unknownWord,
          tokenIndex === selectedTokenIndex && {
            color: palette.accent,
            backgroundColor: palette.accentSurface,
          },
        ]}
      >
        {token.text}
      </Text>
    );
  }

  return (
    <AppText variant="reading" style={[styles.block, block.startsParagraph && styles.paragraph]}>
      {tokens.map((token, tokenIndex) =>
        token.isWord ? renderWord(token, tokenIndex) : token.text,
      )}
    </AppText>
  );
});

const styles = StyleSheet.create({
  block: { paddingHorizontal: PAGE_MARGIN },
  paragraph: { paddingTop: 16 },
  // Android draws every underline solid.
  unknownWord: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
});
