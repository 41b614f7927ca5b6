import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type RefObject } from "react";

/** For a list whose rows follow a search field. */
export const SEARCH_LIST_PROPS = {
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
  // By default FlashList would scroll to wherever a row of the preceding results has moved.
  maintainVisibleContentPosition: { disabled: true },
} as const;

/** Returns the ref of a list that returns to its top when `resetKey` changes. */
export function useScrollReset<Item>(resetKey: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
