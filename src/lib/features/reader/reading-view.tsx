import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SecondaryText } from "@/src/lib/components/app-text";
import { useOpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { PAGE_SCROLL_PROPS } from "@/src/lib/components/layout/screen";
import { MAX_INSPECTOR_HEIGHT_RATIO, Sheet } from "@/src/lib/components/overlays/sheet";
import { RADII } from "@/src/lib/theme/layout";
import { TEXT_STYLES } from "@/src/lib/theme/typography";
import { usePalette } from "@/src/lib/theme/use-palette";
import { ReaderBlock, type WordSelection } from "./reader-block";
import { FIRST_SCREEN_TEXT_LENGTH, splitIntoBlocks, type TextBlock } from "./text-blocks";
import { WordLookupView } from "./word-lookup-view";

export function ReadingView({ text }: { text: string }): ReactNode {
  const backgroundColor = usePalette().surface;
  const { openScreen } = useScreenNavigation();
  const [endOffset, setEndOffset] = useState(FIRST_SCREEN_TEXT_LENGTH);
  const blocks = useMemo(() => splitIntoBlocks(text, endOffset), [text, endOffset]);
  // The selection outlasts the sheet, so the highlight marks where the reader left off.
  const [selection, setSelection] = useState<WordSelection | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openEntry = useOpenEntry(selection?.token.text);
  const listRef = useRef<FlashListRef<TextBlock>>(null);
  const { height, fontScale } = useWindowDimensions();
  const maxSheetHeight = height * MAX_INSPECTOR_HEIGHT_RATIO;
  const maxUncoveredY = height - maxSheetHeight - TEXT_STYLES.reading.lineHeight * fontScale;

  const selectWord = useCallback(
    (newSelection: WordSelection, tapY: number) => {
      setSelection(newSelection);
      setIsSheetOpen(true);
      const list = listRef.current;
      if (list && tapY > maxUncoveredY) {
        const offset = list.getAbsoluteLastScrollOffset() + tapY - maxUncoveredY;
        list.scrollToOffset({ offset, animated: true });
      }
    },
    [maxUncoveredY],
  );

  return (
    <>
      <FlashList
        {...PAGE_SCROLL_PROPS}
        ref={listRef}
        data={blocks}
        onEndReached={() => setEndOffset(text.length)}
        onEndReachedThreshold={1}
        keyExtractor={({ start }) => String(start)}
        renderItem={({ item: block }) => (
          <View style={{ backgroundColor }}>
            <ReaderBlock
              block={block}
              selectedTokenIndex={
                selection?.blockStart === block.start ? selection.tokenIndex : null
              }
              onSelect={selectWord}
            />
          </View>
        )}
        ListHeaderComponent={<View style={[styles.cardTop, { backgroundColor }]} />}
        ListFooterComponent={
          <>
            <View style={[styles.cardBottom, { backgroundColor }]} />
            {/* The margin lets the end of the text scroll clear of the sheet. */}
            <SecondaryText style={[styles.hint, { marginBottom: maxSheetHeight }]}>
              Tap any word to look it up. Underlined words aren’t in the dictionary.
            </SecondaryText>
          </>
        }
      />
      {selection && isSheetOpen && (
        <Sheet
          title={selection.token.text}
          variant="inspector"
          onClose={() => setIsSheetOpen(false)}
        >
          <WordLookupView
            token={selection.token}
            onOpenEntry={(entryRef) => {
              setIsSheetOpen(false);
              openEntry(entryRef);
            }}
            onAddEntry={(headword) => {
              setIsSheetOpen(false);
              openScreen({ pathname: "/editor", params: { headword } });
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cardTop: {
    height: RADII.card,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  cardBottom: {
    height: RADII.card,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  hint: { paddingTop: 12, paddingHorizontal: 4 },
});
