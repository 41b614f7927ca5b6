import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SEARCH_LIST_PROPS, useScrollReset } from "./listBehavior";

interface SheetListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this value changes. */
  scrollResetKey: string;
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

/** The virtualised list of a tall sheet. */
export function SheetList<Item>({ scrollResetKey, ...props }: SheetListProps<Item>): ReactElement {
  return (
    <FlashList
      ref={useScrollReset<Item>(scrollResetKey)}
      renderScrollComponent={useBottomSheetScrollableCreator()}
      ItemSeparatorComponent={RowGap}
      {...SEARCH_LIST_PROPS}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rowGap: { height: 8 },
});
