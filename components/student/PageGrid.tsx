import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";

import type { PageView } from "@/offline/views";
import { MAX_CONTENT_WIDTH } from "@/theme/layout";
import { findLatestPage, findSlotIndex, listPageSlots, type PageSlot } from "@/utils/pageSlots";

import { PageCell } from "./PageCell";

const GRID_PADDING = 16;
const CELL_HEIGHT_RATIO = 1.37;
const MIN_CELL_HEIGHT_RATIO = 0.95;
const TABLET_MIN_WIDTH = 600;

interface PageGridProps {
  pageCount: number;
  pages: PageView[];
  onOpenSlot(slot: PageSlot): void;
}

/** A short exam gets larger cells. */
function getColumnCount(slotCount: number, width: number): number {
  if (slotCount <= 2) return 2;
  if (width >= TABLET_MIN_WIDTH) return slotCount <= 12 ? 4 : 6;
  return slotCount <= 6 ? 3 : 4;
}

/** Shortens the rows if that fits all of them in `gridHeight`. Otherwise the grid scrolls. */
function getRowHeight(rowCount: number, cellWidth: number, gridHeight: number): number {
  const fullHeight = Math.round(cellWidth * CELL_HEIGHT_RATIO);
  const fittedHeight = Math.floor(gridHeight / rowCount);
  return fittedHeight < cellWidth * MIN_CELL_HEIGHT_RATIO
    ? fullHeight
    : Math.min(fittedHeight, fullHeight);
}

export function PageGrid({ pageCount, pages, onOpenSlot }: PageGridProps) {
  const { width } = useWindowDimensions();
  const slots = listPageSlots(pageCount, pages);
  const columnCount = getColumnCount(slots.length, width);
  const cellWidth = (Math.min(width, MAX_CONTENT_WIDTH) - 2 * GRID_PADDING) / columnCount;
  const [gridHeight, setGridHeight] = useState(0);
  const rowHeight = getRowHeight(Math.ceil(slots.length / columnCount), cellWidth, gridHeight);

  // In a long exam, keeps the cell that was just filled in view.
  const listRef = useRef<FlatList<PageSlot>>(null);
  const latestSlotIndex = findSlotIndex(slots, 1, findLatestPage(pages)?.id);
  const scrolledSlotIndex = useRef(latestSlotIndex);
  useFocusEffect(
    useCallback(() => {
      if (scrolledSlotIndex.current === latestSlotIndex) return;
      scrolledSlotIndex.current = latestSlotIndex;
      const rowIndex = Math.floor(latestSlotIndex / columnCount);
      listRef.current?.scrollToIndex({ index: rowIndex, viewPosition: 0.5, animated: false });
    }, [columnCount, latestSlotIndex]),
  );

  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      ref={listRef}
      data={slots}
      numColumns={columnCount}
      initialNumToRender={4}
      windowSize={5}
      onLayout={({ nativeEvent }) => setGridHeight(nativeEvent.layout.height)}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING }}
      columnWrapperStyle={{ justifyContent: slots.length < columnCount ? "center" : "flex-start" }}
      renderItem={({ item }) => (
        <View className="p-1" style={{ width: `${100 / columnCount}%`, height: rowHeight }}>
          <PageCell slot={item} onPress={() => onOpenSlot(item)} />
        </View>
      )}
    />
  );
}
