import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { colors, sizes, spacing } from "@/theme/tokens";
import { Card } from "./card";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { VirtualList } from "./virtual-list";

export type TableColumn<Item> = {
  title: string;
  /** A string is shown as text. */
  renderCell: (item: Item) => ReactNode;
  /** Share of the table's width; 1 by default. */
  flex?: number;
  isNumeric?: boolean;
};

export type DataTableProps<Item> = {
  items: readonly Item[];
  columns: readonly TableColumn<Item>[];
  onPressItem?: (item: Item) => void;
  onEndReached?: () => unknown;
  /** Wraps each row, for example in a drop target. */
  wrapRow?: (item: Item, row: ReactNode) => ReactNode;
};

function getCellStyle({ flex = 1, isNumeric }: { flex?: number; isNumeric?: boolean }): ViewStyle {
  return { flex, alignItems: isNumeric ? "flex-end" : "flex-start" };
}

export function DataTable<Item extends { id: string }>({
  items,
  columns,
  onPressItem,
  onEndReached,
  wrapRow = (_, row) => row,
}: DataTableProps<Item>): ReactNode {
  const RowContainer = onPressItem ? Touchable : View;

  function renderRow(item: Item): ReactNode {
    return (
      <RowContainer onPress={onPressItem && (() => onPressItem(item))} style={styles.row}>
        {columns.map((column, index) => {
          const content = column.renderCell(item);
          return (
            <View key={column.title} style={getCellStyle(column)}>
              {typeof content === "string" ? (
                <Text variant={index === 0 ? "strong" : "body"} numberOfLines={2}>
                  {content}
                </Text>
              ) : (
                content
              )}
            </View>
          );
        })}
      </RowContainer>
    );
  }

  return (
    <Card isFlush style={styles.table}>
      <View style={[styles.row, styles.header]}>
        {columns.map((column) => (
          <View key={column.title} style={getCellStyle(column)}>
            <Text variant="captionStrong">{column.title}</Text>
          </View>
        ))}
      </View>
      <VirtualList
        tabIndex={onPressItem ? undefined : 0}
        data={items}
        renderItem={({ item }) => <>{wrapRow(item, renderRow(item))}</>}
        onEndReached={() => void onEndReached?.()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, marginBottom: spacing.xxl },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
    // On top, because FlashList lets a row overlap the last pixel of the one before it.
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  header: { minHeight: sizes.compactRow, backgroundColor: colors.tint },
});
