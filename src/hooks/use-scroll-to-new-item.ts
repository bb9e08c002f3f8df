import { useIsFocused } from "@react-navigation/native";
import { type RefObject, useEffect, useRef } from "react";
import type { FlatList } from "react-native";

/** Past any content. `scrollToEnd` would stop short of a row that is not measured yet. */
const END_OFFSET = 100_000;

/** Scrolls to the end of a focused list whose `itemCount` has grown. Null means not loaded. */
export function useScrollToNewItem(
  listRef: RefObject<Pick<FlatList, "scrollToOffset"> | null>,
  itemCount: number | null
): void {
  const isFocused = useIsFocused();
  const previousCountRef = useRef(itemCount);

  useEffect(() => {
    if (!isFocused || itemCount === null) return;
    if (itemCount > (previousCountRef.current ?? itemCount)) {
      listRef.current?.scrollToOffset({ offset: END_OFFSET, animated: false });
    }
    previousCountRef.current = itemCount;
  }, [isFocused, itemCount, listRef]);
}
