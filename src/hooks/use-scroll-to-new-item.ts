import { useIsFocused } from "@react-navigation/native";
import { type RefObject, useEffect, useRef } from "react";
import type { FlatList } from "react-native";

// The end is past any content: `scrollToEnd` stops short of a row that is not measured yet.
const EDGE_OFFSETS = { start: 0, end: 100_000 };

/** Scrolls to `edge` of a focused list whose `itemCount` has grown. Null means not loaded. */
export function useScrollToNewItem(
  listRef: RefObject<Pick<FlatList, "scrollToOffset"> | null>,
  itemCount: number | null,
  edge: keyof typeof EDGE_OFFSETS
): void {
  const isFocused = useIsFocused();
  const previousCountRef = useRef(itemCount);

  useEffect(() => {
    if (!isFocused || itemCount === null) return;
    if (itemCount > (previousCountRef.current ?? itemCount)) {
      listRef.current?.scrollToOffset({
        offset: EDGE_OFFSETS[edge],
        animated: false,
      });
    }
    previousCountRef.current = itemCount;
  }, [edge, isFocused, itemCount, listRef]);
}
