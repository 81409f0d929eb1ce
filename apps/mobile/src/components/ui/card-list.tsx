import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Column } from "./layout";
import { ListActivity } from "./list-activity";

type Props<Item> = Omit<FlashListProps<Item>, "data" | "renderItem"> & {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  renderCard: (item: Item) => ReactNode;
  /** Scrolls with the cards, above the first one. */
  header?: ReactNode;
};

/** A virtualised column of cards. */
export function CardList<Item extends { id: string }>({ items, renderCard, header, ...props }: Props<Item>): ReactNode {
  return (
    <View style={styles.list}>
      <ListActivity>
        <FlashList
          // Lets the keyboard scroll cards that hold no control.
          tabIndex={0}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
          ListHeaderComponent={header ? <Column style={styles.item}>{header}</Column> : null}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          {...props}
        />
      </ListActivity>
    </View>
  );
}

const styles = StyleSheet.create({
  // The list extends into the screen's padding, so that it does not clip the cards' shadows.
  list: { flex: 1, marginHorizontal: -spacing.lg },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
