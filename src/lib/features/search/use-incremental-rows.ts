import { useEffect, useRef, useState, type RefObject } from "react";
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from "react-native";

/** The height of an entry row at the default font size. */
const ROW_HEIGHT = 70;
/** The least that the top bar, the dock and the tab bar take from the window. */
const BARS_HEIGHT = 220;
/** Scrolling adds this many rows at a time, when half as many are left. */
const ROW_BATCH_SIZE = 20;

interface IncrementalRows {
  rowCount: number;
  hasScrolled: boolean;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/**
 * Says how many rows to render: one screen until the user scrolls, which keeps the work per
 * keystroke far below a virtualized list's. A new `resetKey` starts at the top again.
 */
export function useIncrementalRows(resetKey: string): IncrementalRows {
  const { height, fontScale } = useWindowDimensions();
  const rowHeight = ROW_HEIGHT * Math.min(fontScale, 1);
  const ref = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  const [scrolling, setScrolling] = useState({ resetKey, batchCount: 0 });
  const batchCount = scrolling.resetKey === resetKey ? scrolling.batchCount : 0;

  useEffect(() => {
    if (isScrolled.current) ref.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);

  const onScroll: ScrollViewProps["onScroll"] = ({ nativeEvent: { contentOffset } }) => {
    isScrolled.current = contentOffset.y > 0;
    const neededBatchCount = 1 + Math.round(contentOffset.y / (rowHeight * ROW_BATCH_SIZE));
    if (isScrolled.current && neededBatchCount > batchCount) {
      setScrolling({ resetKey, batchCount: neededBatchCount });
    }
  };

  return {
    rowCount: Math.ceil((height - BARS_HEIGHT) / rowHeight) + batchCount * ROW_BATCH_SIZE,
    hasScrolled: batchCount > 0,
    scrollProps: { ref, onScroll, scrollEventThrottle: 50 },
  };
}
