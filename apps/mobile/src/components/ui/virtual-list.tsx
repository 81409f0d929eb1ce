import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { Activity, useState, type ReactNode, type Ref } from "react";
import { View } from "react-native";

/** FlashList's default on iOS and Android. Its web default renders twice as far beyond the viewport. */
const DRAW_DISTANCE = 250;

/** Sets `data-virtual-list` on the web, for `listTabStops`. */
const MARKER_PROPS = { dataSet: { virtualList: true } };

export type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/**
 * A FlashList that is suspended while its screen has `display: none`, as covered screens have on the web.
 * The list would measure each row as 0 px high and therefore render all of them.
 */
export function VirtualList<Item extends { id: string }>(props: VirtualListProps<Item>): ReactNode {
  const [isHidden, setHidden] = useState(false);
  return (
    <>
      <View onLayout={({ nativeEvent }) => setHidden(nativeEvent.layout.width === 0)} />
      <Activity mode={isHidden ? "hidden" : "visible"}>
        <FlashList
          keyExtractor={(item) => item.id}
          drawDistance={DRAW_DISTANCE}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          {...MARKER_PROPS}
          {...props}
        />
      </Activity>
    </>
  );
}
