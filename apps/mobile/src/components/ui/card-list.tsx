import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Column } from "./layout";
import { VirtualList, type VirtualListProps } from "./virtual-list";

type Props<Item> = Omit<VirtualListProps<Item>, "data" | "renderItem"> & {
  items: readonly Item[];
  renderCard: (item: Item) => ReactNode;
  /** Scrolls with the cards, above the first one. */
  header?: ReactNode;
};

/** A virtualised column of cards. */
export function CardList<Item extends { id: string }>({ items, renderCard, header, ...props }: Props<Item>): ReactNode {
  return (
    <View style={styles.list}>
      <VirtualList
        // Lets the keyboard scroll cards that hold no control.
        tabIndex={0}
        data={items}
        renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
        ListHeaderComponent={header ? <Column style={styles.item}>{header}</Column> : null}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list extends into the screen's padding, so that it does not clip the cards' shadows.
  list: { flex: 1, marginHorizontal: -spacing.lg },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
