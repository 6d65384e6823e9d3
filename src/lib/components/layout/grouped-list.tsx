import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";
import { PAGE_SCROLL_PROPS } from "./screen";
import { SectionHeading } from "./section-heading";

export interface ListSection<Item> {
  title?: string;
  items: readonly Item[];
}

interface GroupedListProps<Item> {
  sections: readonly ListSection<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: unknown;
}

type Cell<Item> =
  | { type: "heading"; key: string; title: string }
  | { type: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

function listCells<Item>(
  { title, items }: ListSection<Item>,
  getItemKey: (item: Item) => string,
): Cell<Item>[] {
  const rows = items.map((item, index): Cell<Item> => ({
    type: "row",
    key: getItemKey(item),
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  if (title === undefined || rows.length === 0) return rows;
  return [{ type: "heading", key: title, title }, ...rows];
}

/** A virtualized list whose sections look like `RowGroup` cards. */
export function GroupedList<Item>(props: GroupedListProps<Item>): ReactNode {
  const { sections, getItemKey, renderItem, header, footer, scrollResetKey } = props;
  const { surface, divider } = usePalette();
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  const cells = useMemo(
    () => sections.flatMap((section) => listCells(section, getItemKey)),
    [sections, getItemKey],
  );
  const hasHeader = Boolean(header);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderCell = useCallback<ListRenderItem<Cell<Item>>>(
    ({ item: cell, index }) =>
      cell.type === "heading" ? (
        <SectionHeading title={cell.title} isFirst={index === 0 && !hasHeader} />
      ) : (
        <View
          style={[
            styles.row,
            { backgroundColor: surface, borderColor: cell.isLast ? surface : divider },
            cell.isFirst && styles.firstRow,
            cell.isLast && styles.lastRow,
          ]}
        >
          {renderItem(cell.item)}
        </View>
      ),
    [renderItem, surface, divider, hasHeader],
  );

  return (
    <FlashList
      {...PAGE_SCROLL_PROPS}
      ref={listRef}
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // The default holds the old first row in view, which hides rows added above it.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  // The last row has the border too, because FlashList ignores a height change of one point.
  row: { borderBottomWidth: 1 },
  firstRow: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    overflow: "hidden",
  },
  lastRow: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    overflow: "hidden",
  },
});
