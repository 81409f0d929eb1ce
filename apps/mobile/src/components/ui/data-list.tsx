import type { ReactNode } from "react";
import { useScreenFrame } from "@/theme/screen-frame";
import { Card } from "./card";
import { CardList } from "./card-list";
import { DataTable, type DataTableProps } from "./data-table";
import { DeferredContent } from "./deferred-content";
import { ListRow, type ListRowContent } from "./list-row";

export type DataListProps<Item> = Omit<DataTableProps<Item>, "wrapRow" | "columns"> & {
  /** Not needed by a list that only appears in a side panel. */
  columns?: DataTableProps<Item>["columns"];
  getCardContent: (item: Item) => ListRowContent;
  emptyState: ReactNode;
};

/** A table on a wide screen and cards otherwise. The enclosing `Screen` needs `hasOwnScroll`. */
export function DataList<Item extends { id: string }>({
  columns,
  getCardContent,
  emptyState,
  ...props
}: DataListProps<Item>): ReactNode {
  const { isWide } = useScreenFrame();
  const { items, onPressItem, onEndReached } = props;

  if (items.length === 0) return emptyState;
  return (
    <DeferredContent>
      {isWide && columns ? (
        <DataTable {...props} columns={columns} />
      ) : (
        <CardList
          items={items}
          onEndReached={() => void onEndReached?.()}
          renderCard={(item) => (
            <Card isFlush>
              <ListRow {...getCardContent(item)} onPress={onPressItem && (() => onPressItem(item))} />
            </Card>
          )}
        />
      )}
    </DeferredContent>
  );
}
